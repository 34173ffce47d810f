// A city's cars and waiting passengers on the map, beside its live trips.
import type { ListedTrip, Streets } from '@ohtli/contract/console';
import { locateOutline } from 'ionicons/icons';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { Loaded, Nothing } from '../../components/Loaded';
import { MapFrame } from '../../components/MapFrame';
import { Panel } from '../../components/Panel';
import { Pill } from '../../components/Pill';
import { Press } from '../../components/Press';
import { TripEnds, TripStatusPill } from '../../components/trip-parts';
import { useReply } from '../../hooks/useReply';
import { shortId } from '../../utils/formats';

function StreetsMap({
  cars,
  corners,
  trips,
  followed,
}: Streets & { followed?: ListedTrip }) {
  const { t } = useTranslation();
  const busy = cars.filter((car) => car.busy).length;
  const shown = cars.filter(
    ({ driverId }) => !followed || driverId === followed.driver?.id
  );
  const waiting = trips
    .filter(({ status }) => status !== 'in_progress')
    .map(({ pickup }) => pickup);
  const spots = [
    ...shown,
    ...(followed ? [followed.pickup, followed.dropoff] : waiting),
  ];

  return (
    <MapFrame
      frame={spots.length > 0 ? spots : corners}
      frameKey={followed?.id ?? 'city'}
      cars={shown.map((car) => ({ ...car, key: car.driverId }))}
      pickups={followed ? [followed.pickup] : waiting}
      dropoff={followed?.dropoff}
      caption={t('now.cars', { free: cars.length - busy, busy })}
    />
  );
}

interface LiveTripProps {
  trip: ListedTrip;
  isFollowed: boolean;
  onFollow: (id?: string) => void;
}

function LiveTrip({ trip, isFollowed, onFollow }: LiveTripProps) {
  const { t } = useTranslation();
  return (
    <li
      className={`flex items-center gap-2 border-t border-line py-3 pl-5 pr-3 ${isFollowed ? 'bg-tint' : ''}`}
    >
      <Link to={`/trips/${trip.id}`} className="group min-w-0 flex-1 space-y-1">
        <span className="flex items-center gap-2">
          <TripStatusPill status={trip.status} />
          <span className="truncate font-semibold group-hover:underline">
            {trip.passengerName || shortId(trip.id)}
          </span>
          <span className="ml-auto whitespace-nowrap text-caption text-muted">
            {trip.driver?.plate}
          </span>
        </span>
        <TripEnds {...trip} />
      </Link>
      <Press
        look="quiet"
        icon={locateOutline}
        title={t('now.locate')}
        aria-pressed={isFollowed}
        onClick={() => onFollow(isFollowed ? undefined : trip.id)}
      />
    </li>
  );
}

export function LiveStreets({ cityId }: { cityId: string }) {
  const { t } = useTranslation();
  const source = useReply(
    'watchStreets',
    { id: cityId },
    { refetchInterval: 3000 }
  );
  const [followedId, follow] = useState<string>();

  return (
    <Loaded source={source}>
      {(streets) => (
        <div className="grid grid-cols-1 gap-5 xl:grid-cols-[minmax(0,1fr)_24rem]">
          <Panel flush>
            <StreetsMap
              {...streets}
              followed={streets.trips.find(({ id }) => id === followedId)}
            />
          </Panel>
          <Panel
            flush
            title={t('now.live')}
            actions={<Pill tone="good">{streets.liveCount}</Pill>}
          >
            <div className="max-h-[23rem] overflow-y-auto xl:h-[23rem]">
              {streets.liveCount === 0 && <Nothing text={t('now.noneLive')} />}
              <ul>
                {streets.trips.map((trip) => (
                  <LiveTrip
                    key={trip.id}
                    trip={trip}
                    isFollowed={trip.id === followedId}
                    onFollow={follow}
                  />
                ))}
              </ul>
            </div>
          </Panel>
        </div>
      )}
    </Loaded>
  );
}
