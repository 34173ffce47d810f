// Shared rides, and the texts and alerts that they cause.
import { randomBytes } from 'node:crypto';
import { alertsOfTrip } from '@ohtli/api/services/safety/alert-desk';
import { clientOf, newDriver, newPassenger, newPhone } from './people';
import type { TestServer } from './server';

export const newLinkToken = () => randomBytes(32).toString('base64url');

export const tokenIn = (text: string) => /\/t\/([\w-]{43})$/.exec(text)[1];

export const watcherOf =
  (server: { url: string }, token: string) =>
  (name = 'getSharedTrip') =>
    clientOf(server)(name, { token });

export const addContact = (passenger, name = 'Mamá', phone = newPhone()) =>
  passenger.call('addContact', { name, phone });

/** Ana's trip with Rocío, taken as far as `status`. */
export async function rideAt(server: TestServer, status: string, passenger?) {
  const ana = passenger ?? (await newPassenger(server));
  const driver = await newDriver(server);
  const { id } = await ana.request();
  await driver.driveTo(status);
  await driver.call('goOffline');

  async function share(options = {}) {
    const token = newLinkToken();
    const link = await ana.call('createShareLink', { id, token, ...options });
    return { ...link, token, watch: watcherOf(server, token) };
  }

  const trip = () => ana.call('getTrip', { id });
  const alerts = () => alertsOfTrip(server.ctx, id);
  return { id, ana, driver, share, trip, alerts };
}

/** After every queued job has run. Newest first, and without sign-in codes. */
export async function textsTo(server: TestServer, phone: string) {
  await server.advance(0);
  return server.sms
    .sentTo(phone)
    .map(({ text }) => text)
    .filter((text) => text.startsWith('Ohtli'));
}
