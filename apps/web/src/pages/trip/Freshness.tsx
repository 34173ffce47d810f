// How old the car's position is. A car that seems still may only be silent.
import { secondsBetween, WAITS, type SharedTrip } from '@ohtli/contract';
import { useServerTime } from '../../hooks/useServerTime';
import { ageText, WORDS } from './words';

interface Props {
  trip: SharedTrip;
  unreachable?: boolean;
}

const PILL =
  'flex items-center gap-1.5 rounded-full px-3 py-1 text-caption font-bold tabular-nums';

export function Freshness({ trip: { position, endedAt }, unreachable }: Props) {
  const now = useServerTime();
  if (!position && !unreachable) return null;

  const age = position && ` · ${ageText(position.at, now)}`;
  const isRecent =
    position && secondsBetween(position.at, now) <= WAITS.silenceWhileFree;
  if (isRecent && !endedAt && !unreachable) {
    return (
      <p className={`${PILL} bg-badge text-action`}>
        <span className="size-2 rounded-full bg-brand motion-safe:animate-pulse" />
        {WORDS.live}
        {age}
      </p>
    );
  }
  const isExpected = endedAt && !unreachable;
  return (
    <p className={`${PILL} ${isExpected ? 'bg-well' : 'bg-warning-tint'}`}>
      {unreachable ? WORDS.reconnecting : WORDS.lastSignal}
      {age}
    </p>
  );
}
