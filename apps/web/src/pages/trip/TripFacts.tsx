// What is known of her, fact by fact. The driver's word and hers are never merged.
import type { SharedTrip } from '@ohtli/contract';
import {
  chatbubbleEllipses,
  checkmarkCircle,
  flag,
  navigate,
  shieldCheckmark,
  time,
  warning,
} from 'ionicons/icons';
import { Glyph } from '../../components/Glyph';
import { nameIn, timeText, WORDS } from './words';

const TONES = {
  plain: 'bg-well text-muted',
  good: 'bg-tint text-action',
  pending: 'bg-warning-tint text-ink',
  danger: 'bg-danger-tint text-danger',
};

interface FactProps {
  icon: string;
  tone: keyof typeof TONES;
  at?: string;
  children: string;
}

export const Fact = ({ icon, tone, at, children }: FactProps) => (
  <p
    className={`flex items-center gap-3 rounded-control px-4 py-3 text-secondary ${TONES[tone]}`}
  >
    <Glyph icon={icon} />
    <span className="min-w-0 flex-1 font-medium text-ink">{children}</span>
    {at && (
      <time dateTime={at} className="shrink-0 text-caption text-muted">
        {timeText(at)}
      </time>
    )}
  </p>
);

export function TripFacts({ trip }: { trip: SharedTrip }) {
  const { emergencyAt, checkInAt, allWellAt, arrivedSafelyAt, endedAt } = trip;
  const name = nameIn(trip);
  const completedAt = trip.status === 'completed' && endedAt;
  return (
    <div aria-live="polite" className="flex flex-col gap-2 empty:-mt-4">
      {emergencyAt && (
        <Fact icon={warning} tone="danger" at={emergencyAt}>
          {WORDS.pressedEmergency}
        </Fact>
      )}
      {trip.operatorAlerted && (
        <Fact icon={shieldCheckmark} tone="plain">
          {WORDS.operatorAlerted}
        </Fact>
      )}
      {trip.passengerPosition && (
        <Fact icon={navigate} tone="plain" at={trip.passengerPosition.at}>
          {WORDS.herPhone}
        </Fact>
      )}
      {checkInAt && (
        <Fact icon={chatbubbleEllipses} tone="pending" at={checkInAt}>
          {WORDS.asked}
        </Fact>
      )}
      {allWellAt && !checkInAt && !arrivedSafelyAt && !emergencyAt && (
        <Fact icon={chatbubbleEllipses} tone="good" at={allWellAt}>
          {WORDS.allWell}
        </Fact>
      )}
      {completedAt && (
        <Fact icon={flag} tone="plain" at={completedAt}>
          {WORDS.driverEnded}
        </Fact>
      )}
      {arrivedSafelyAt && (
        <Fact icon={checkmarkCircle} tone="good" at={arrivedSafelyAt}>
          {WORDS.confirmed(name)}
        </Fact>
      )}
      {completedAt && !arrivedSafelyAt && !trip.parcel && (
        <Fact icon={time} tone={trip.arrivalOverdue ? 'pending' : 'plain'}>
          {(trip.arrivalOverdue ? WORDS.stillWaiting : WORDS.notConfirmed)(
            name
          )}
        </Fact>
      )}
    </div>
  );
}
