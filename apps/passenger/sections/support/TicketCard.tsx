// A ticket in her list, and the line that heads it everywhere.
import type { Ticket } from '@ohtli/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Panel } from '../../components/Panel';
import { Pill } from '../../components/Pill';
import { Tap } from '../../components/Tap';
import { Txt } from '../../components/Txt';
import { useScreens } from '../../hooks/useScreens';
import { serverNow } from '../../store/connection';
import { phoneTimeText } from '../../utils/city-time';

const PILLS = {
  open: { look: 'waiting', icon: 'time' },
  answered: { look: 'good', icon: 'chatbubble' },
  closed: { look: 'plain', icon: 'checkmark-circle' },
} as const;

export function TicketHeadline({
  ticket: { topic, status },
}: {
  ticket: Ticket;
}) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2">
      <Txt kind="strong" className="flex-1">
        {t(`support.topics.${topic}`)}
      </Txt>
      <Pill label={t(`support.status.${status}`)} {...PILLS[status]} />
    </View>
  );
}

export function TicketCard({ ticket }: { ticket: Ticket }) {
  const { t } = useTranslation();
  const screens = useScreens();
  const { id: ticketId, number, message, updatedAt } = ticket;
  return (
    <Tap onPress={() => screens.navigate('Ticket', { ticketId })}>
      <Panel>
        <TicketHeadline ticket={ticket} />
        <Txt numberOfLines={2}>{message}</Txt>
        <Txt kind="secondary">
          {t('support.ticket', { number })} ·{' '}
          {phoneTimeText(updatedAt, serverNow())}
        </Txt>
      </Panel>
    </Tap>
  );
}
