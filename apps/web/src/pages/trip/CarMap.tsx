// The car on what is left of its route, and her phone during an emergency.
import { RoutePath, type SharedTrip } from '@ohtli/contract';
import { WebMap } from '@ohtli/web-map';
import { useMemo, useState } from 'react';
import { useDarkScheme } from '../../hooks/useDarkScheme';

/** The sheet's rounded top lies over the map. */
const INSETS = { top: 0, bottom: 24 };
// The camera fits again about every 200 m, unless the watcher has moved it.
const CELLS_PER_DEGREE = 500;

export default function CarMap({ trip }: { trip: SharedTrip }) {
  const { route, position, passengerPosition, status, driver } = trip;
  const path = useMemo(
    () => (route ? new RoutePath(route) : undefined),
    [route]
  );
  const ahead = useMemo(
    () => (position ? path?.ahead(position) : undefined),
    [path, position]
  );
  const people = [position, passengerPosition].filter((spot) => spot !== null);
  const stop = ahead?.at(-1);

  const [heldCells, setHeldCells] = useState<string>();
  const cells = people
    .flatMap(({ lat, lng }) => [lat, lng])
    .map((degrees) => Math.round(degrees * CELLS_PER_DEGREE))
    .join();

  return (
    <WebMap
      serverUrl=""
      scheme={useDarkScheme() ? 'dark' : 'light'}
      frame={[...people, ...(ahead ?? [])]}
      frameKey={`${status} ${people.length} ${heldCells ?? cells}`}
      onMoved={() => setHeldCells(heldCells ?? cells)}
      insets={INSETS}
      route={ahead}
      pickup={status === 'in_progress' ? undefined : stop}
      dropoff={status === 'in_progress' ? stop : undefined}
      me={passengerPosition ?? undefined}
      cars={position && driver ? [{ ...position, key: driver.plate }] : []}
    />
  );
}
