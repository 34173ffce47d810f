// The pieces that a trip is shown with, on whichever page.
import {
  spacedPhone,
  type DriverPublic,
  type TripStatus,
} from '@ohtli/contract';
import type { ListedTrip, PassengerTag } from '@ohtli/contract/console';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { shortId } from '../utils/formats';
import { Pill, type Tone } from './Pill';
import { TwoLines } from './TwoLines';

const TONES: Partial<Record<TripStatus, Tone>> = {
  scheduled: 'waiting',
  searching: 'waiting',
  driver_assigned: 'moving',
  driver_arrived: 'moving',
  in_progress: 'moving',
  completed: 'good',
  cancelled_by_driver: 'bad',
  no_driver: 'bad',
};

export function TripStatusPill({ status }: { status: TripStatus }) {
  const { t } = useTranslation();
  return <Pill tone={TONES[status]}>{t(`trips.statuses.${status}`)}</Pill>;
}

export function TripEnds({
  pickup,
  dropoff,
}: Pick<ListedTrip, 'pickup' | 'dropoff'>) {
  return (
    <span className="grid grid-cols-[auto_minmax(8rem,1fr)] items-center gap-x-2">
      <span className="size-2 rounded-full bg-brand" />
      <span className="truncate" title={pickup.address}>
        {pickup.address}
      </span>
      <span className="size-2 rounded-sm bg-ink" />
      <span className="truncate" title={dropoff.address}>
        {dropoff.address}
      </span>
    </span>
  );
}

export function PassengerLines({
  passengerName,
  passengerPhone,
}: PassengerTag) {
  const { t } = useTranslation();
  return passengerPhone ? (
    <TwoLines
      main={passengerName}
      under={
        <span className="whitespace-nowrap">{spacedPhone(passengerPhone)}</span>
      }
    />
  ) : (
    <span className="text-muted">{t('trips.deleted')}</span>
  );
}

export function DriverLines(driver: DriverPublic) {
  return (
    <TwoLines
      main={
        <Link to={`/drivers/${driver.id}`} className="link">
          {driver.name}
        </Link>
      }
      under={`${driver.vehicleMake} ${driver.vehicleColor} · ${driver.plate}`}
    />
  );
}

export function TripLink({ id }: { id: string }) {
  return (
    <Link to={`/trips/${id}`} className="link relative">
      {shortId(id)}
    </Link>
  );
}
