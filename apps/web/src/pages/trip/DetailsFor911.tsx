// What a dispatcher will ask for: plate, vehicle and last street.
import {
  coordinatesText,
  type LastStreet,
  type LatLng,
  type SharedTrip,
} from '@ohtli/contract';
import { useEffect, useState } from 'react';
import { useServerTime } from '../../hooks/useServerTime';
import { fetchLastStreet } from './link';
import { ageText, WORDS } from './words';

const STREET_EVERY_MS = 15_000;

/** Undefined while it is first looked for. A failure keeps the one before. */
function useLastStreet() {
  const [last, setLast] = useState<LastStreet | null>();
  useEffect(() => {
    async function look() {
      const { data, error } = await fetchLastStreet();
      setLast((before = null) => (error ? before : data));
    }
    void look();
    const timer = setInterval(look, STREET_EVERY_MS);
    return () => clearInterval(timer);
  }, []);
  return last;
}

const coordinates = (spot: LatLng | null) => spot && coordinatesText(spot);

export function DetailsFor911({ trip }: { trip: SharedTrip }) {
  const { driver, position, passengerPosition } = trip;
  const { help } = WORDS;
  const last = useLastStreet();
  const now = useServerTime();
  const street = last?.street
    ? [last.street, last.city].filter(Boolean).join(', ')
    : help.unknown;

  const rows = [
    [WORDS.plate, driver?.plate],
    [help.vehicle, driver && `${driver.vehicleMake} ${driver.vehicleColor}`],
    [help.driver, driver?.firstName],
    [help.lastStreet, last === undefined ? help.locating : street, last?.at],
    [help.coordinates, coordinates(position), position?.at],
    [help.phone, coordinates(passengerPosition), passengerPosition?.at],
  ].filter(([, value]) => value);
  return (
    <dl className="flex flex-col gap-2 rounded-choice bg-well p-4 tabular-nums">
      {rows.map(([label, value, at]) => (
        <div key={label}>
          <dt className="flex justify-between gap-2 text-label text-muted">
            <span className="font-bold uppercase tracking-wider">{label}</span>
            {at && ageText(at, now)}
          </dt>
          <dd className="font-semibold">{value}</dd>
        </div>
      ))}
    </dl>
  );
}
