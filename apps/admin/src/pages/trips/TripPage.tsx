// One trip: where it went, what happened to it, and its money.
import { hasEnded, pesos } from '@ohtli/contract';
import type { TripDossier } from '@ohtli/contract/console';
import { stopCircleOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { ParagraphField } from '../../components/form/fields';
import { FormButton } from '../../components/form/FormButton';
import { Loaded } from '../../components/Loaded';
import { TripStatusPill } from '../../components/trip-parts';
import { useRouteId } from '../../hooks/useAddress';
import { useReply } from '../../hooks/useReply';
import { PageTop, TwoColumns } from '../../layout/PageParts';
import { momentText, shortId } from '../../utils/formats';
import { FoundAlerts } from '../alerts/FoundAlerts';
import { TripFacts } from './TripFacts';
import { TripMoney } from './TripMoney';
import { StatusHistory, TrailMap } from './TripStory';

function EndTrip({ id, status, fare }: TripDossier) {
  const { t } = useTranslation();
  return (
    <FormButton
      endpoint="endStuckTrip"
      values={{ id, status }}
      destructive
      icon={stopCircleOutline}
      label={t('trips.end')}
      about={t(status === 'in_progress' ? 'trips.endRide' : 'trips.endWait', {
        fare: pesos(fare),
      })}
    >
      <ParagraphField name="reason" label={t('common.reason')} />
    </FormButton>
  );
}

export function TripPage() {
  const { t } = useTranslation();
  return (
    <Loaded
      source={useReply('inspectTrip', useRouteId(), { refetchInterval: 4000 })}
    >
      {(trip) => (
        <>
          <PageTop
            backTo="/trips"
            title={t('trips.title', { id: shortId(trip.id) })}
            status={<TripStatusPill status={trip.status} />}
            about={`${trip.vehicleType.label} · ${trip.cityName} · ${momentText(trip.requestedAt, trip.utcOffsetMin)}`}
          >
            {!hasEnded(trip.status) && <EndTrip {...trip} />}
          </PageTop>
          <TwoColumns
            aside={
              <>
                <TripFacts {...trip} />
                <TripMoney {...trip} />
              </>
            }
          >
            <TrailMap {...trip} />
            <FoundAlerts tripId={trip.id} />
            <StatusHistory {...trip} />
          </TwoColumns>
        </>
      )}
    </Loaded>
  );
}
