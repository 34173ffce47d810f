// A trip's money: what is left to pay, its receipt, and its timeline.
import { methodThatPaid, type TripSummary } from '@ohtli/contract';
import { Loaded } from '../../components/Loaded';
import { Skeleton } from '../../components/Skeleton';
import { useTripMoney } from '../../hooks/useTripMoney';
import { useIsOffline } from '../../store/connection';
import { DueCard } from './DueCard';
import { MoneyTimeline } from './MoneyTimeline';
import { TripReceipt } from './TripReceipt';

export function TripMoney({ trip }: { trip: TripSummary }) {
  const money = useTripMoney(trip);
  const { due, timeline = [] } = money.data ?? {};
  // The screen already says that she is offline.
  const unknowable = useIsOffline() && !money.data;
  return (
    <>
      {due && <DueCard due={due} />}
      <TripReceipt trip={trip} method={methodThatPaid(trip, timeline)} />
      {!unknowable && (
        <Loaded query={money} skeleton={<Skeleton count={1} height={140} />}>
          {() => (
            <MoneyTimeline
              timeline={timeline}
              utcOffsetMin={trip.utcOffsetMin}
            />
          )}
        </Loaded>
      )}
    </>
  );
}

/** Only what is left to pay, for a screen that shows the fare by itself. */
export function TripDue({ trip }: { trip: TripSummary }) {
  const due = useTripMoney(trip).data?.due;
  return due && <DueCard due={due} />;
}
