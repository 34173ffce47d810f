// An alert is stored on the phone first, and sent until the server has it.
import { randomUUID } from 'expo-crypto';
import { useUnsentAlerts } from '../store/unsent-alerts';
import { useWhereabouts } from '../store/whereabouts';
import { queryCache } from './cache';
import { call } from './client';
import { guardedTripsQuery } from './safety';
import { keepTrip } from './trips';

// Whatever fails here is sent again in a few seconds.
const untilNextTime = () => {};

async function sendAlert(id: string, alertId: string): Promise<void> {
  keepTrip(await call('raiseEmergency', { id, alertId }));
  useUnsentAlerts.setState(({ [id]: _sent, ...others }) => others, true);
  await queryCache.invalidateQueries(guardedTripsQuery);
}

export function sendUnsentAlerts(): void {
  for (const [tripId, alertId] of Object.entries(useUnsentAlerts.getState()))
    sendAlert(tripId, alertId).catch(untilNextTime);
}

export function raiseEmergency(tripId: string): void {
  useUnsentAlerts.setState((alerts) => ({ [tripId]: randomUUID(), ...alerts }));
  sendUnsentAlerts();
}

export function sendHerPosition(tripId: string): void {
  const { here } = useWhereabouts.getState();
  if (here)
    call('reportOwnPosition', { id: tripId, ...here }).catch(untilNextTime);
}
