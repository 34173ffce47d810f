// A good request for each endpoint of the contract, about the things of a
// lived-in server. A field or a path that is new here fails, until it is added.
import assert from 'node:assert/strict';
import { endpoints, requestFor } from '@ohtli/contract';
import { consoleEndpoints } from '@ohtli/contract/console';
import axios from 'axios';
import { TEST_OPERATOR } from '../../dev/demo/operator';
import { newPhone } from './people';
import { newLinkToken } from './safety';

export const UUIDS = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

/** By the word before `:id` in a path. */
const subjectsIn = (world) => ({
  alerts: { id: world.alertId },
  'card-forms': world.setup,
  cities: { id: world.quote.cityId },
  companies: world.company,
  deposits: world.deposit,
  drivers: world.driver,
  'emergency-contacts': world.contact,
  offers: world.offer,
  operators: world.colleague,
  'payment-methods': world.card,
  'saved-places': world.place,
  'share-links': world.link,
  support: world.ticket,
  tickets: world.ticket,
  trips: world.trips.live,
});

const fieldsIn = ({ quote, driver, lead, ride, trips, contact, ...world }) => ({
  ...{
    ...driver,
    ...lead,
    ...quote.vehicleType,
    ...quote.tariff,
    ...ride,
    ...ride.pickup,
  },
  ...{
    name: 'Luz',
    email: 'luz@ohtli.example',
    phone: newPhone(),
    code: '123456',
  },
  ...{
    language: 'es',
    musicPreference: 'salsa',
    q: 'Zócalo',
    point: ride.pickup,
  },
  ...{ scheduledFor: trips.booked.scheduledFor, at: trips.live.requestedAt },
  ...{
    quoteId: quote.id,
    tripId: trips.owed.id,
    driverId: driver.id,
    userId: world.ana.id,
  },
  ...{
    paymentMethodId: world.card.id,
    setupId: world.setup.id,
    returnUrl: 'ohtli://payment',
  },
  ...{
    parcelRecipientName: 'Luz',
    parcelRecipientPhone: newPhone(),
    parcelNotes: 'Sobre',
  },
  ...{
    status: 'completed',
    acceptedFee: 0,
    rating: 4,
    heading: 90,
    pin: '1234',
  },
  ...{
    reason: 'Motivo',
    comment: 'Bien',
    message: 'Hola',
    resolution: 'Listo',
    topic: 'trip',
  },
  ...{
    token: world.link.token,
    standby: false,
    contactIds: [contact.id],
    alertId: world.alertId,
  },
  ...{
    boardingPin: false,
    autoShare: 'never',
    autoShareContactIds: [contact.id],
  },
  ...{ password: TEST_OPERATOR.password, newPassword: TEST_OPERATOR.password },
  ...{
    timezone: 'America/Mexico_City',
    boundaryId: world.boundary.id,
    active: true,
    co2PerKm: 0.2,
  },
  ...{
    paymentKinds: ['cash', 'card'],
    safetyNotice: { es: 'Aviso', en: 'Notice' },
  },
  ...{
    trafficFactors: Array(24).fill(2.5),
    day: '2027-01-07',
    month: '2027-01',
  },
  ...{ cursor: trips.live.id, group: 'live', duty: 'free', kind: 'card' },
  ...{
    file: world.statement,
    dateOrder: 'day_first',
    amount: 100,
    paid: trips.paid.fare,
  },
});

const exceptionsIn = ({ ana, trips, ticket, boundaryFile }) => ({
  addVehicleKind: { code: 'moto' },
  changeVehicleKind: { code: 'car' },
  createShareLink: { token: newLinkToken() },
  findTickets: { status: 'open' },
  linkEmployee: { phone: ana.phone },
  listTickets: { cursor: ticket.id },
  rateTrip: { id: trips.billed.id },
  refundPayment: { id: trips.paid.id },
  savePlace: { kind: 'other' },
  signInOperator: { email: TEST_OPERATOR.email },
  uploadBoundary: { file: boundaryFile },
  waiveDue: { id: trips.transferred.id },
});

/** These end something that others need, so they come last, in this order. */
const LAST = [
  'abandonTrip',
  'cancelTrip',
  'removeContact',
  'removePaymentMethod',
  'revokeShareLink',
  'pauseCity',
  'issueDriverToken',
  'withdrawDriverToken',
  'signOutOperator',
  'deleteAccount',
  'signOut',
];

export function everyEndpoint(server, world) {
  const [subjects, fields] = [subjectsIn(world), fieldsIn(world)];
  const exceptions = exceptionsIn(world);
  const tokens = {
    passenger: world.ana.token,
    driver: world.driver.token,
    partner: server.environment.PARTNER_KEY,
    operator: world.operator.token,
  };
  const http = axios.create({
    baseURL: server.url,
    proxy: false,
    validateStatus: null,
  });

  return Object.entries({ ...endpoints, ...consoleEndpoints })
    .sort(([a], [b]) => LAST.indexOf(a) - LAST.indexOf(b))
    .map(([name, endpoint]) => {
      const noun = /([\w-]+)\/:id/.exec(endpoint.path)?.[1];
      const known = { ...fields, id: subjects[noun]?.id, ...exceptions[name] };
      const input = {};
      for (const field of Object.keys(endpoint.input.shape)) {
        assert.notEqual(
          known[field],
          undefined,
          `${name} needs a good ${field}`
        );
        input[field] = known[field];
      }
      assert.ok(
        endpoint.input.safeParse(input).success,
        `${name} needs a good input`
      );

      const rightful =
        noun === 'offers' ? world.courier.token : tokens[endpoint.access];
      /** Gives the reply, whatever its status. `raw` replaces parts of the request. */
      const send = (
        sent = input,
        { token = rightful, headers = {}, ...raw } = {}
      ) =>
        http.request({
          ...requestFor(endpoint, sent),
          ...raw,
          headers: { Authorization: token && `Bearer ${token}`, ...headers },
        });
      return { name, endpoint, input, send };
    });
}
