// Her tickets, and the way to open another.
import { useInfiniteQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ticketsQuery } from '../api/support';
import { ActionButton } from '../components/ActionButton';
import { CardList } from '../components/CardList';
import { Signpost } from '../components/Signpost';
import { Page } from '../layout/Page';
import { TicketCard } from '../sections/support/TicketCard';
import type { ScreenProps } from '../types/routes';

export function SupportScreen({ navigation }: ScreenProps<'Support'>) {
  const { t } = useTranslation();
  return (
    <Page
      back
      title={t('support.title')}
      scroll={false}
      actions={
        <ActionButton
          icon="create-outline"
          label={t('support.write')}
          onPress={() => navigation.navigate('NewTicket')}
        />
      }
    >
      <CardList
        query={useInfiniteQuery(ticketsQuery)}
        card={(ticket) => <TicketCard ticket={ticket} />}
        empty={
          <Signpost
            icon="chatbubbles-outline"
            title={t('support.empty')}
            text={t('support.emptyHint')}
          />
        }
      />
    </Page>
  );
}
