// A driver's profile, ratings and comments.
import { spacedPhone } from '@ohtli/contract';
import type { ListedDriver } from '@ohtli/contract/console';
import { useTranslation } from 'react-i18next';
import { Facts } from '../../components/Facts';
import { Panel } from '../../components/Panel';
import { RecordTable } from '../../components/RecordTable';
import { Stars } from '../../components/Stars';
import { PassengerLines } from '../../components/trip-parts';
import { usePagedReply } from '../../hooks/useReply';
import { momentText } from '../../utils/formats';
import { AverageRating, PlateTag } from './driver-parts';

export function DriverFacts(driver: ListedDriver) {
  const { t } = useTranslation();
  return (
    <Panel title={t('drivers.profile')}>
      <div className="grid items-center gap-6 sm:grid-cols-[auto_1fr]">
        <img
          src={driver.photoUrl}
          alt=""
          className="size-24 rounded-full bg-well object-cover"
        />
        <Facts
          facts={[
            [t('common.phone'), spacedPhone(driver.phone)],
            [
              t('trips.vehicle'),
              `${driver.vehicleMake} ${driver.vehicleColor}`,
            ],
            [t('drivers.plate'), <PlateTag {...driver} />],
            [t('drivers.published'), driver.rating.toFixed(1)],
          ]}
        />
      </div>
    </Panel>
  );
}

export function RatingSpread(driver: ListedDriver) {
  const { t } = useTranslation();
  const most = Math.max(1, ...driver.stars);
  return (
    <Panel title={t('drivers.ratings')} actions={<AverageRating {...driver} />}>
      <ul className="flex flex-col-reverse gap-3">
        {driver.stars.map((times, index) => (
          <li key={index} className="flex items-center gap-3">
            <Stars stars={index + 1} />
            <span className="h-2 flex-1 rounded-full bg-well">
              <span
                className="block h-2 rounded-full bg-brand"
                style={{ width: `${(100 * times) / most}%` }}
              />
            </span>
            <span className="w-7 text-right tabular-nums text-muted">
              {times}
            </span>
          </li>
        ))}
      </ul>
    </Panel>
  );
}

export function DriverComments({ id }: ListedDriver) {
  const { t } = useTranslation();
  return (
    <Panel flush>
      <RecordTable
        source={usePagedReply('listDriverRatings', { id })}
        empty={t('drivers.noComments')}
        linkOf={(trip) => `/trips/${trip.id}`}
        columns={[
          {
            heading: t('common.date'),
            cell: (trip) => momentText(trip.requestedAt, trip.utcOffsetMin),
          },
          {
            heading: t('trips.passenger'),
            cell: (trip) => <PassengerLines {...trip} />,
          },
          {
            heading: t('trips.rating'),
            cell: ({ rating }) => rating && <Stars stars={rating} />,
          },
          {
            heading: t('drivers.comment'),
            cell: ({ comment }) => <p className="max-w-lg">{comment}</p>,
          },
        ]}
      />
    </Panel>
  );
}
