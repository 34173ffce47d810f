// A trip as whoever holds its link sees it: a map, and a sheet that reads well
// without the map.
import { useEffect, useReducer } from 'react';
import { Masthead } from '../../components/Masthead';
import { DriverRow } from './DriverRow';
import { followTrip } from './follow-trip';
import { Freshness } from './Freshness';
import { Headline, HeadlineSkeleton } from './Headline';
import { MapPane } from './MapPane';
import { NoTrip } from './NoTrip';
import { TripFacts } from './TripFacts';
import { withNews } from './watch-state';
import { WatcherActions } from './WatcherActions';

export function SharedTripPage() {
  const [{ trip, closure, unreachable }, tell] = useReducer(withNews, {});
  useEffect(() => (closure ? undefined : followTrip(tell)), [closure]);

  if (closure) return <NoTrip why={closure} />;
  if (!trip && unreachable) return <NoTrip why="unreachable" />;
  return (
    <div className="flex min-h-dvh flex-col md:h-dvh">
      <Masthead>
        {trip && <Freshness trip={trip} unreachable={unreachable} />}
      </Masthead>
      <main className="flex flex-1 flex-col-reverse md:min-h-0 md:flex-row">
        <div className="z-10 -mt-6 flex flex-col gap-4 rounded-t-sheet bg-card p-5 shadow-soft md:mt-0 md:w-[26rem] md:overflow-y-auto md:rounded-none md:p-6">
          {trip ? (
            <>
              <Headline trip={trip} />
              <DriverRow trip={trip} />
              <TripFacts trip={trip} />
              {!trip.parcel && <WatcherActions trip={trip} tell={tell} />}
            </>
          ) : (
            <HeadlineSkeleton />
          )}
        </div>
        <MapPane trip={trip} />
      </main>
    </div>
  );
}
