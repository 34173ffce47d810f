// A trip in a list: a past one opens its detail, and a booking can be cancelled.
import type { TripSummary } from '@ohtli/contract';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { duesQuery } from '../../api/payments';
import { ActionButton } from '../../components/ActionButton';
import { Panel } from '../../components/Panel';
import { RouteStops } from '../../components/RouteStops';
import { Tap } from '../../components/Tap';
import { Txt } from '../../components/Txt';
import { useScreens } from '../../hooks/useScreens';
import { useIsOffline } from '../../store/connection';
import { methodName, vehicleName } from '../../utils/labels';
import { DuePill } from '../payments/DuePill';
import { TripHeadline } from './TripHeadline';

export function PastTripCard({ trip }: { trip: TripSummary }) {
  const screens = useScreens();
  const due = useQuery({ ...duesQuery, staleTime: 30_000 }).data?.find(
    ({ tripId }) => tripId === trip.id
  );
  return (
    <Tap onPress={() => screens.navigate('TripDetail', { tripId: trip.id })}>
      <Panel>
        <TripHeadline trip={trip} />
        <RouteStops ride={trip} />
        {due && <DuePill due={due} />}
      </Panel>
    </Tap>
  );
}

export function ScheduledTripCard({
  trip,
  onCancel,
}: {
  trip: TripSummary;
  onCancel: () => void;
}) {
  const { t } = useTranslation();
  return (
    <Panel>
      <TripHeadline trip={trip} />
      <RouteStops ride={trip} />
      <Txt kind="secondary">
        {vehicleName(trip.vehicleType)} · {methodName(trip.paymentMethod)}
      </Txt>
      <ActionButton
        look="secondary"
        label={t('history.cancel')}
        disabled={useIsOffline()}
        onPress={onCancel}
      />
    </Panel>
  );
}
