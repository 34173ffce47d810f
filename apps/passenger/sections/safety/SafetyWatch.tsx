// Lies over every screen. It asks her check-ins, keeps on the phone what
// Emergency will need, and sends an alert and her position until they arrive.
import type { Trip } from '@ohtli/contract';
import {
  focusManager,
  usePrefetchQuery,
  useQuery,
} from '@tanstack/react-query';
import { contactsQuery } from '../../api/account';
import { sendHerPosition, sendUnsentAlerts } from '../../api/emergency';
import { safetyQuery } from '../../api/safety';
import { standbyLinkQuery } from '../../api/share-links';
import { useGuardedTrips } from '../../hooks/useGuardedTrips';
import { useRepeating } from '../../hooks/useRepeating';
import { useTrip } from '../../hooks/useTrip';
import { useIsAlertUnsent, useUnsentAlerts } from '../../store/unsent-alerts';
import { CheckInCard } from './CheckInCard';

const RESEND_EVERY_MS = 3000;
const POSITION_EVERY_MS = 5000;

function TripGuard({ trip }: { trip: Trip }) {
  const { id, checkIn, checkInAt, emergencyAt } = trip;
  const unsent = useIsAlertUnsent(id);
  useTrip(id);
  usePrefetchQuery(contactsQuery);
  usePrefetchQuery(safetyQuery);
  useQuery({
    ...standbyLinkQuery(id),
    enabled: !!trip.driver && !trip.endedAt,
  });
  useRepeating(!!emergencyAt, POSITION_EVERY_MS, () => {
    // In the background her position goes stale, and must not pass for new.
    if (focusManager.isFocused()) sendHerPosition(id);
  });

  if (!checkIn || emergencyAt || unsent) return null;
  return <CheckInCard key={checkInAt} tripId={id} reason={checkIn} />;
}

export function SafetyWatch() {
  const anyUnsent = useUnsentAlerts((alerts) => Object.keys(alerts).length > 0);
  useRepeating(anyUnsent, RESEND_EVERY_MS, sendUnsentAlerts);
  return useGuardedTrips().map((trip) => (
    <TripGuard key={trip.id} trip={trip} />
  ));
}
