// Everything that she has yet to pay. Most of the time that is nothing.
import { useQuery } from '@tanstack/react-query';
import { duesQuery } from '../../api/payments';
import { serverNow } from '../../store/connection';
import { dayAndClockText } from '../../utils/city-time';
import { DueCard } from './DueCard';

export function HerDues() {
  const { data: dues = [] } = useQuery(duesQuery);
  return dues.map((due) => (
    <DueCard
      key={due.tripId}
      due={due}
      when={dayAndClockText(due.createdAt, due.utcOffsetMin, serverNow())}
    />
  ));
}
