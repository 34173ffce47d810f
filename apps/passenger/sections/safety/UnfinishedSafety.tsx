// On Home: open emergencies, and arrivals that she has yet to confirm.
import { Fragment } from 'react';
import { useGuardedTrips } from '../../hooks/useGuardedTrips';
import { AlertBanner } from './AlertStatus';
import { SafeArrival } from './SafeArrival';

export function UnfinishedSafety() {
  return useGuardedTrips().map((trip) => (
    <Fragment key={trip.id}>
      <AlertBanner trip={trip} />
      <SafeArrival trip={trip} />
    </Fragment>
  ));
}
