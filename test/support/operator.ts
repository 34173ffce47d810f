// An operator, played through the console's API.
import assert from 'node:assert/strict';
import { localDay } from '@ohtli/api/utils/zones';
import { clientFor, decimalPesos } from '@ohtli/contract';
import { consoleEndpoints } from '@ohtli/contract/console';
import axios from 'axios';
import { TEST_OPERATOR } from '../../dev/demo/operator';
import { methodOfKind } from './payments';
import { newDriver } from './people';
import type { TestServer } from './server';

/** Also checks that every reply is what the contract says, and no more. */
export function consoleClient(
  server: { url: string },
  token?: string,
  headers = {}
) {
  const http = axios.create({
    baseURL: server.url,
    proxy: false,
    validateStatus: null,
    headers: {
      'Accept-Language': 'en',
      Authorization: `Bearer ${token}`,
      ...headers,
    },
  });
  const call = clientFor(consoleEndpoints, (request) => http.request(request));
  return (async (name, input) => {
    const reply = await call(name, input);
    const data = consoleEndpoints[name].paged ? reply.data : reply;
    assert.deepEqual(consoleEndpoints[name].reply.parse(data), data);
    return reply;
  }) as typeof call;
}

export async function signedInOperator(
  server: { url: string },
  login = TEST_OPERATOR
) {
  const { token } = await consoleClient(server)('signInOperator', login);
  return consoleClient(server, token);
}

export const squareAround = ({ lat, lng }, half = 0.1) => ({
  type: 'Polygon',
  coordinates: [
    [
      [-1, -1],
      [1, -1],
      [1, 1],
      [-1, 1],
      [-1, -1],
    ].map(([east, north]) => [lng + east * half, lat + north * half]),
  ],
});

export const jsonFile = (value: unknown) => Buffer.from(JSON.stringify(value));

/** Today's bank statement, with a deposit for each `[reference, centavos]`. */
export function statementOf(server: TestServer, deposits: [string, number][]) {
  const today = localDay('America/Mexico_City', server.ctx.clock.now());
  const lines = deposits.map(
    ([reference, amount]) =>
      `${today},${reference},SPEI RECIBIDO,${decimalPesos(amount)}`
  );
  return Buffer.from(
    ['Fecha,Referencia,Descripción,Abono', ...lines].join('\n')
  );
}

export async function finishedRide(
  server: TestServer,
  passenger,
  kind: string,
  ride = {}
) {
  const driver = await newDriver(server);
  const method = await methodOfKind(passenger, kind);
  const { id } = await passenger.request(ride, { paymentMethodId: method.id });
  await driver.driveTo('completed');
  await driver.call('goOffline');
  return passenger.call('getTrip', { id });
}
