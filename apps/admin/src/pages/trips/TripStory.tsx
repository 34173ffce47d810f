// Where the car went, and each status that the trip passed through.
import { decodeLine } from '@ohtli/contract';
import type { TripDossier } from '@ohtli/contract/console';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Legend } from '../../components/Legend';
import { MapFrame } from '../../components/MapFrame';
import { Panel } from '../../components/Panel';
import { Steps } from '../../components/Steps';
import { TripEnds } from '../../components/trip-parts';
import { clockText } from '../../utils/formats';

export function TrailMap({ id, pickup, dropoff, car, ...trip }: TripDossier) {
  const { t } = useTranslation();
  const route = useMemo(() => decodeLine(trip.polyline), [trip.polyline]);
  const trail = useMemo(() => decodeLine(trip.trail), [trip.trail]);
  const lines = [
    { colour: 'bg-action', label: t('trips.quoted') },
    { colour: 'bg-info', label: t('trips.trail') },
  ];
  return (
    <Panel flush>
      <MapFrame
        frame={[pickup, dropoff, ...route, ...trail]}
        frameKey={id}
        {...{ pickup, dropoff, route, trail }}
        cars={car && trip.status !== 'completed' ? [{ ...car, key: id }] : []}
        caption={<Legend entries={lines} />}
      />
      <div className="px-5 py-4 font-medium">
        <TripEnds pickup={pickup} dropoff={dropoff} />
      </div>
    </Panel>
  );
}

export function StatusHistory({ history, utcOffsetMin }: TripDossier) {
  const { t } = useTranslation();
  const knownNotes = new Map(
    Object.entries(t('trips.systemNotes', { returnObjects: true }))
  );

  const steps = history.map(({ status, actor, driverName, note, at }) => ({
    main: t(`trips.statuses.${status}`),
    under: [
      actor === 'driver' ? driverName : t(`trips.actors.${actor}`),
      note && (knownNotes.get(note) ?? note),
    ]
      .filter(Boolean)
      .join(' · '),
    beside: clockText(at, utcOffsetMin),
  }));
  return (
    <Panel title={t('trips.history')}>
      <Steps steps={steps} />
    </Panel>
  );
}
