// What she and support have said in a ticket.
import type { TicketReply, TicketThread } from '@ohtli/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MenuRow } from '../../components/Menu';
import { Panel } from '../../components/Panel';
import { Txt } from '../../components/Txt';
import { useScreens } from '../../hooks/useScreens';
import { serverNow } from '../../store/connection';
import { phoneTimeText } from '../../utils/city-time';
import { TicketHeadline } from './TicketCard';

const BUBBLES = {
  passenger: 'self-end rounded-br-sm border-brand/30 bg-tint',
  operator: 'self-start rounded-bl-sm border-line bg-card',
};

function Bubble({ author, message, createdAt }: TicketReply) {
  const { t } = useTranslation();
  return (
    <View
      className={`max-w-[88%] gap-1 rounded-choice border px-4 py-3 ${BUBBLES[author]}`}
    >
      <Txt kind="caption" tone="muted">
        {t(`support.author.${author}`)} ·{' '}
        {phoneTimeText(createdAt, serverNow())}
      </Txt>
      <Txt selectable>{message}</Txt>
    </View>
  );
}

export function Conversation({ thread }: { thread: TicketThread }) {
  const { t } = useTranslation();
  const screens = useScreens();
  const { tripId, status, replies } = thread;
  return (
    <>
      <Panel>
        <TicketHeadline ticket={thread} />
        {tripId !== null && (
          <MenuRow
            icon="car-outline"
            title={t('support.seeTrip')}
            onPress={() => screens.navigate('TripDetail', { tripId })}
          />
        )}
      </Panel>
      <Bubble {...thread} author="passenger" />
      {replies.map((reply) => (
        <Bubble key={reply.id} {...reply} />
      ))}
      <Txt kind="secondary" aria-live="polite" className="text-center">
        {t(`support.next.${status}`)}
      </Txt>
    </>
  );
}
