// She writes to support.
import { ticketDetails } from '@ohtli/contract';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { createTicket } from '../api/support';
import { DiscardGuard } from '../components/DiscardGuard';
import { Field } from '../components/Field';
import { SubmitButton } from '../components/SubmitButton';
import { useCheckedForm } from '../hooks/useCheckedForm';
import { Page } from '../layout/Page';
import { TopicChoice } from '../sections/support/TopicChoice';
import { TripChoice } from '../sections/support/TripChoice';
import type { ScreenProps } from '../types/routes';
import { toastDone } from '../utils/toast';

export function NewTicketScreen({
  route,
  navigation,
}: ScreenProps<'NewTicket'>) {
  const { t } = useTranslation();
  const [trip, setTrip] = useState(route.params?.trip);
  const form = useCheckedForm(
    ticketDetails,
    { topic: route.params && 'trip', message: '' },
    async (details) => {
      const { id } = await createTicket({ ...details, tripId: trip?.id });
      toastDone(t('support.sent'));
      navigation.replace('Ticket', { ticketId: id });
    }
  );
  const topic = useController({ control: form.control, name: 'topic' });

  return (
    <Page
      back
      title={t('support.write')}
      actions={<SubmitButton label={t('support.send')} form={form} />}
    >
      <TopicChoice
        value={topic.field.value}
        missing={topic.fieldState.invalid}
        onChange={topic.field.onChange}
      />
      <Field
        control={form.control}
        name="message"
        label={t('support.message')}
        placeholder={t('support.messagePrompt')}
        multiline
        numberOfLines={5}
      />
      <TripChoice value={trip} onChange={setTrip} />
      <DiscardGuard form={form} />
    </Page>
  );
}
