// Each unresolved alert, with whom to call and where they are.
import {
  spacedPhone,
  type SafetyAlert,
  type Whereabouts,
} from '@ohtli/contract';
import { mapOutline, warning } from 'ionicons/icons';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ParagraphField } from '../../components/form/fields';
import { FormButton } from '../../components/form/FormButton';
import { Ionicon } from '../../components/Ionicon';
import { Legend } from '../../components/Legend';
import { MapFrame } from '../../components/MapFrame';
import { Press, PressLink } from '../../components/Press';
import { DriverLines, TripStatusPill } from '../../components/trip-parts';
import { TwoLines } from '../../components/TwoLines';
import { useOpenAlerts } from '../../hooks/useOpenAlerts';
import { clockText, momentText } from '../../utils/formats';

/** Coordinates that can be read out to 911. */
const positionLines = (label: string, spot: Whereabouts | null) =>
  spot && (
    <TwoLines
      main={
        <span className="select-all tabular-nums">
          {spot.lat.toFixed(5)}, {spot.lng.toFixed(5)}
        </span>
      }
      under={`${label} · ${clockText(spot.at)}`}
    />
  );

function AlertFacts({ passenger, driver, ...alert }: SafetyAlert) {
  const { t } = useTranslation();
  return (
    <div className="flex flex-wrap gap-x-10 gap-y-3 px-5 py-3">
      <TwoLines
        main={
          passenger.phone && (
            <a href={`tel:${passenger.phone}`} className="link">
              {spacedPhone(passenger.phone)}
            </a>
          )
        }
        under={passenger.phone ? passenger.name : t('trips.deleted')}
      />
      {driver && <DriverLines {...driver} />}
      {positionLines(t('trips.vehicle'), alert.carPosition)}
      {positionLines(t('alerts.herPhone'), alert.passengerPosition)}
      {alert.allWellAt && (
        <TwoLines
          main={t('alerts.allWell')}
          under={clockText(alert.allWellAt)}
        />
      )}
    </div>
  );
}

function AlertCard(alert: SafetyAlert) {
  const { t } = useTranslation();
  const { id, carPosition: car, passengerPosition: phone } = alert;
  const [showsMap, setShowsMap] = useState(false);
  const spots = [car, phone].filter((spot) => spot !== null);
  const title = t(`alerts.kinds.${alert.kind}`);

  return (
    <article
      aria-label={title}
      className="overflow-hidden rounded-card border border-danger/50 bg-card shadow-soft"
    >
      <header className="flex flex-wrap items-center gap-x-3 gap-y-2 bg-danger-tint px-5 py-2.5">
        <Ionicon icon={warning} className="size-6 text-danger" />
        <h2 className="text-body font-bold text-danger">{title}</h2>
        <TripStatusPill status={alert.tripStatus} />
        <span className="flex-1 whitespace-nowrap text-muted">
          {momentText(alert.raisedAt)}
        </span>
        {spots.length > 0 && (
          <Press
            icon={mapOutline}
            aria-expanded={showsMap}
            onClick={() => setShowsMap(!showsMap)}
          >
            {t('alerts.map')}
          </Press>
        )}
        <PressLink to={`/trips/${alert.tripId}`}>
          {t('alerts.seeTrip')}
        </PressLink>
        <FormButton
          endpoint="closeAlert"
          values={{ id }}
          look="danger"
          label={t('alerts.resolve')}
          about={t('alerts.resolveAbout')}
        >
          <ParagraphField name="resolution" label={t('alerts.resolution')} />
        </FormButton>
      </header>
      <AlertFacts {...alert} />
      {showsMap && (
        <div>
          <MapFrame
            frame={spots}
            frameKey={id}
            cars={car ? [{ ...car, key: id }] : []}
            me={phone ?? undefined}
            caption={
              phone && (
                <Legend
                  entries={[{ colour: 'bg-info', label: t('alerts.herPhone') }]}
                />
              )
            }
          />
        </div>
      )}
    </article>
  );
}

export function OpenAlerts() {
  const { data: alerts = [] } = useOpenAlerts();
  const urgency = ({ kind }: SafetyAlert) => Number(kind === 'emergency');
  return (
    <div
      aria-live="assertive"
      aria-relevant="additions"
      className="space-y-3 empty:hidden"
    >
      {alerts
        .toSorted((a, b) => urgency(b) - urgency(a))
        .map((alert) => (
          <AlertCard key={alert.id} {...alert} />
        ))}
    </div>
  );
}
