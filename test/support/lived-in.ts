// Fills a server with one of everything, by using it as people would.
import { randomUUID } from 'node:crypto';
import { addSeconds, DAY_S } from '@ohtli/contract';
import { TEST_OPERATOR } from '../../dev/demo/operator';
import { SPOTS } from '../../dev/demo/spots';
import { consoleClient, jsonFile, squareAround, statementOf } from './operator';
import { methodOfKind, newCard } from './payments';
import { clientOf, newDriver, newPassenger, newPhone } from './people';
import { addContact, newLinkToken } from './safety';
import { stopClock, type TestServer } from './server';

/** `typed` gives what each person types, in place of an ordinary text. */
export async function liveIn(server: TestServer, typed = (text) => text) {
  const session = await consoleClient(server)('signInOperator', TEST_OPERATOR);
  const desk = consoleClient(server, session.token);
  const stop = (spot) => ({ ...spot, address: typed(spot.address) });
  const ride = { pickup: stop(SPOTS.roma), dropoff: stop(SPOTS.bellasArtes) };

  const ana = await newPassenger(server, { name: typed('Ana Zúñiga') });
  const { email } = await ana.call('saveProfile', {
    email: 'ana@ohtli.example',
  });
  const contact = await addContact(ana, typed('Tía Chela'));
  await ana.call('saveSafety', {
    autoShare: 'always',
    autoShareContactIds: [contact.id],
  });
  const place = await ana.call('savePlace', {
    kind: 'other',
    name: typed('Dentista'),
    point: ride.dropoff,
  });
  const card = await newCard(server, ana);
  const company = await desk('addCompany', { name: typed('Textiles Maguey') });
  await desk('linkEmployee', { id: company.id, phone: ana.phone });

  const hire = (code: string) =>
    newDriver(server, {
      code,
      name: typed('Rocío Hernández'),
      vehicleMake: typed('Nissan Versa'),
      vehicleColor: typed('gris'),
    });
  const [driver, courier] = [await hire('car'), await hire('parcel')];
  async function take(method, status = 'completed') {
    const { id } = await ana.request(ride, { paymentMethodId: method.id });
    await driver.moveTo(SPOTS.roma);
    await driver.driveTo(status);
    await server.advance(0);
    return ana.call('getTrip', { id });
  }
  const trips = {
    paid: await take(card),
    billed: await take(await methodOfKind(ana, 'corporate')),
    transferred: await take(await methodOfKind(ana, 'transfer')),
    owed: await take(await newCard(server, ana, 'bounce')),
    booked: await ana.request(
      { ...ride, scheduledFor: addSeconds(server.ctx.clock.now(), DAY_S) },
      { paymentMethodId: card.id }
    ),
    live: await take(card, 'driver_arrived'),
  };
  await driver.moveTo(SPOTS.roma);
  await ana.call('rateTrip', {
    id: trips.paid.id,
    rating: 2,
    comment: typed('Frenaba de golpe'),
  });

  const { id } = trips.live;
  const token = newLinkToken();
  const link = { token, ...(await ana.call('createShareLink', { id, token })) };
  await clientOf(server)('getSharedTrip', { token });
  const alertId = randomUUID();
  await ana.call('raiseEmergency', { id, alertId });

  const ticket = await ana.call('createTicket', {
    topic: 'lost_item',
    tripId: trips.paid.id,
    message: typed('Olvidé mi paraguas'),
  });
  await ana.call('replyToTicket', {
    id: ticket.id,
    message: typed('Es morado'),
  });
  const lead = await ana.call('submitCompanyLead', {
    companyName: typed('Panadería Sol'),
    contactName: typed('Luz Ibarra'),
    contactEmail: 'luz@ohtli.example',
    fleetSize: 12,
  });

  const statement = statementOf(server, [['9999999', 5000]]);
  await desk('applyStatement', { file: statement });
  const [deposit] = await desk('listWaitingDeposits');
  const boundaryFile = jsonFile(squareAround(SPOTS.roma));
  const boundary = await desk('uploadBoundary', { file: boundaryFile });
  const colleague = await desk('addOperator', {
    name: typed('Iván Ruiz'),
    email: 'ivan@ohtli.example',
  });

  // What is only half done: a sign-in, a new card, a quote and a search.
  await clientOf(server)('requestCode', { phone: newPhone() });
  const setup = await ana.call('beginPaymentSetup', { kind: 'card' });
  const quote = await ana.quote(ride);
  const sender = await newPassenger(server, { name: typed('Beto Lara') });
  await sender.request(
    { ...ride, code: 'parcel' },
    {
      parcelRecipientName: typed('Doña Mari'),
      parcelRecipientPhone: newPhone(),
      parcelNotes: typed('Frágil'),
    }
  );
  await courier.moveTo(SPOTS.roma);
  const offer = await courier.nextOffer();

  // From here on, only a request changes anything.
  stopClock(server);
  await server.advance(0);

  return {
    ...{
      ana: { ...ana, email },
      contact,
      place,
      card,
      setup,
      quote,
      ride,
      trips,
    },
    ...{ link, alertId, ticket, lead, driver, courier, offer },
    ...{ company, statement, deposit, boundaryFile, boundary, colleague },
    operator: { token: session.token, call: desk },
  };
}
