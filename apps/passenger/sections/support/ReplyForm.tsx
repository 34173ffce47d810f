// Her next message in a ticket.
import { replyDetails } from '@ohtli/contract';
import { useTranslation } from 'react-i18next';
import { replyToTicket } from '../../api/support';
import { DiscardGuard } from '../../components/DiscardGuard';
import { Field } from '../../components/Field';
import { SubmitButton } from '../../components/SubmitButton';
import { useCheckedForm } from '../../hooks/useCheckedForm';

// It sits under the conversation, which a long reply must not push off screen.
const FIELD_SIZE = { maxHeight: 120 };

export function ReplyForm({ ticketId: id }: { ticketId: string }) {
  const { t } = useTranslation();
  const form = useCheckedForm(
    replyDetails,
    { message: '' },
    async (reply): Promise<void> => {
      await replyToTicket({ id, ...reply });
      form.resetField('message');
    }
  );
  return (
    <>
      <Field
        control={form.control}
        name="message"
        label={t('support.reply')}
        multiline
        style={FIELD_SIZE}
      />
      <SubmitButton label={t('support.send')} form={form} />
      <DiscardGuard form={form} />
    </>
  );
}
