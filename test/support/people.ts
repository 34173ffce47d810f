// Passengers and drivers, played through the API.
import { randomInt, randomUUID } from 'node:crypto';
import { endpoints, type Call, type LatLng } from '@ohtli/contract';
import assert from 'node:assert/strict';
import { SPOTS } from '../../dev/demo/spots';
import { apiClient } from '../../dev/stand-ins/server/api-client';
import { eventually } from './assertions';
import type { TestServer } from './server';

export const newPhone = () => `+5255${randomInt(2e7, 5e7)}`;

/** Also checks that every reply is what the contract says, and no more. */
export function clientOf(server: { url: string }, token?: string): Call {
  const call = apiClient(server.url, token);
  return async (name, input) => {
    const reply = await call(name, input);
    const data = endpoints[name].paged ? reply.data : reply;
    assert.deepEqual(endpoints[name].reply.parse(data), data);
    return reply;
  };
}

export const latestCode = (server: TestServer, phone: string) =>
  /\d{6}/.exec(server.sms.sentTo(phone)[0].text)[0];

export async function newPassenger(
  server: TestServer,
  { phone = newPhone(), name = 'Ana Torres' } = {}
) {
  await clientOf(server)('requestCode', { phone });
  const code = latestCode(server, phone);
  const { token } = await clientOf(server)('verifyCode', { phone, code });
  const call = clientOf(server, token);
  const user = await call('saveProfile', { name });

  async function quote({ code = 'car', ...ride } = {}) {
    const { quotes } = await call('createQuotes', {
      pickup: SPOTS.roma,
      dropoff: SPOTS.bellasArtes,
      ...ride,
    });
    return quotes.find(({ vehicleType }) => vehicleType.code === code);
  }

  /** Quotes `ride`, and requests it in cash unless `order` says otherwise. */
  async function request(ride = {}, order = {}) {
    const { id } = await quote(ride);
    return call('requestTrip', {
      quoteId: id,
      paymentMethodId: user.defaultPaymentMethodId,
      ...order,
    });
  }

  return { ...user, token, call, quote, request };
}

export async function newDriver(
  server: TestServer,
  { at = SPOTS.roma as LatLng, code = 'car', ...details } = {}
) {
  const backOffice = clientOf(server, server.environment.PARTNER_KEY);
  const types = await backOffice('listAllVehicleTypes');
  const phone = newPhone();
  const profile = await backOffice('publishDriver', {
    id: randomUUID(),
    name: 'Rocío Hernández',
    phone,
    photoUrl: `${server.environment.PUBLIC_URL}/dev/portraits/00000000-0000-4000-8000-000000000000.svg`,
    rating: 4.9,
    vehicleMake: 'Nissan Versa',
    vehicleColor: 'gris',
    plate: 'A12-BCD',
    vehicleTypeId: types.find((type) => type.code === code).id,
    ...details,
  });
  const { token } = await backOffice('issueDriverToken', profile);
  const call = clientOf(server, token);
  await call('goOnline', { ...at, heading: 0 });

  const nextOffer = () =>
    eventually(async () => (await call('getShift')).offer);
  const accept = async () =>
    (await call('acceptOffer', await nextOffer())).trip;

  /** Accepts the next offer and takes its trip as far as `status`. */
  async function driveTo(status = 'completed') {
    const { id } = await accept();
    const steps = {
      driver_arrived: 'arriveAtPickup',
      in_progress: 'startTrip',
      completed: 'completeTrip',
    };
    const count = Object.keys(steps).indexOf(status) + 1;
    for (const step of Object.values(steps).slice(0, count))
      await call(step, { id });
    return id;
  }

  const moveTo = (spot: LatLng) =>
    call('reportPosition', { heading: 0, ...spot });

  return { ...profile, phone, token, call, nextOffer, accept, driveTo, moveTo };
}

/** Between tests, so that no trip or driver of one is matched in the next. */
export async function clearTheStreets({ ctx }: TestServer) {
  // A driver who fell silent, or a booking that fell due, would start a search.
  await ctx.db.rows(`
    update driver_positions set heard_at = heard_at + interval '1 year'
    where driver_id in (select driver_id from trips where ended_at is null)`);
  await ctx.db.trips.update(
    { deadlineAt: null },
    { where: { status: 'scheduled' } }
  );
  await ctx.db.trips.update(
    { dispatchAt: null },
    { where: { status: 'searching' } }
  );
  await ctx.db.rows('update drivers set online = false');
}
