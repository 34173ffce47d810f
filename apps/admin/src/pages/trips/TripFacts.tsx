// Who rode, who drove, and on what terms.
import { distanceText, durationText, spacedPhone } from '@ohtli/contract';
import type { TripDossier } from '@ohtli/contract/console';
import { useTranslation } from 'react-i18next';
import { Facts } from '../../components/Facts';
import { Panel } from '../../components/Panel';
import { Stars } from '../../components/Stars';
import { DriverLines, PassengerLines } from '../../components/trip-parts';
import { TwoLines } from '../../components/TwoLines';
import { momentText } from '../../utils/formats';

export function TripFacts({ driver, ...trip }: TripDossier) {
  const { t } = useTranslation();
  const recipient = trip.parcelRecipientPhone && (
    <TwoLines
      main={trip.parcelRecipientName}
      under={spacedPhone(trip.parcelRecipientPhone)}
    />
  );
  const rating = trip.rating && (
    <TwoLines main={<Stars stars={trip.rating} />} under={trip.comment} />
  );

  return (
    <Panel title={t('trips.details')}>
      <Facts
        facts={[
          [t('trips.passenger'), <PassengerLines {...trip} />],
          [t('trips.driver'), driver && <DriverLines {...driver} />],
          [t('trips.recipient'), recipient],
          [
            t('trips.bookedFor'),
            trip.scheduledFor &&
              momentText(trip.scheduledFor, trip.utcOffsetMin),
          ],
          [
            t('trips.quoted'),
            `${distanceText(trip.distanceM)} · ${durationText(trip.durationS)}`,
          ],
          ['CO₂', `${trip.co2OffsetKg.toFixed(2)} kg`],
          [t('trips.cancelReason'), trip.cancelReason],
          [t('trips.rating'), rating],
          [
            'ID',
            <span className="select-all text-caption text-muted">
              {trip.id}
            </span>,
          ],
        ]}
      />
    </Panel>
  );
}
