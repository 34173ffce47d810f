import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { applyStatement } from '@ohtli/api/services/payments/reconciliation';
import { answerTicket } from '@ohtli/api/services/support/tickets';
import { addSeconds, DAY_S } from '@ohtli/contract';
import { SPOTS } from '../../dev/demo/spots';
import { eventually } from '../support/assertions';
import { tablesHolding } from '../support/database-search';
import { signedInOperator } from '../support/operator';
import { employ, methodOfKind, newCard } from '../support/payments';
import { newDriver, newPassenger, newPhone } from '../support/people';
import { newLinkToken } from '../support/safety';
import { serverForFile } from '../support/suite';

const server = await serverForFile();
const { ctx } = server;
const operator = await signedInOperator(server);

const personal: string[] = [];
/** Notes a value as one that must not outlive her account. */
function hers<Value>(value: Value): Value {
  personal.push(String(value).replace('+52', ''));
  return value;
}

const herPoint = (lat: number, lng: number, address: string) => ({
  lat: hers(lat),
  lng: hers(lng),
  address: hers(address),
});
const ride = {
  pickup: herPoint(19.4184317, -99.1601283, 'Orizaba 4071, interior 9'),
  dropoff: herPoint(19.4346719, -99.1413947, 'Clínica Quetzal'),
};

const her = await newPassenger(server, {
  phone: hers(newPhone()),
  name: `${hers('Yatziri')} ${hers('Zubizarreta')}`,
});
const driver = await newDriver(server);

async function setUpHerAccount() {
  await her.call('saveProfile', {
    email: hers('yb1990@correo.example'),
    musicPreference: hers('reggaeton'),
  });
  const contact = await her.call('addContact', {
    name: hers('Tía Eduviges'),
    phone: hers(newPhone()),
  });
  await her.call('savePlace', { kind: 'home', point: ride.pickup });
  await her.call('savePlace', {
    kind: 'other',
    name: hers('Terapia'),
    point: ride.dropoff,
  });
  await her.call('saveSafety', {
    autoShare: 'always',
    autoShareContactIds: [contact.id],
  });
  await employ(server, her);

  const card = await newCard(server, her);
  hers((await ctx.db.paymentMethods.findByPk(card.id)).processorToken);
  hers(card.label);
  return card;
}

async function rideWithAnEmergency(card) {
  const { id, polyline } = await her.request(ride, {
    paymentMethodId: card.id,
  });
  // A backslash is doubled when a row is read as text.
  hers(polyline.slice(0, 10).split('\\')[0]);
  await driver.driveTo('in_progress');
  await her.call('createShareLink', { id, token: newLinkToken() });
  await driver.moveTo({ lat: hers(19.4261573), lng: hers(-99.1507391) });
  const alertId = randomUUID();
  await her.call('raiseEmergency', { id, alertId });
  await her.call('reportOwnPosition', {
    id,
    lat: hers(19.4263911),
    lng: hers(-99.1509177),
  });
  await driver.moveTo(ride.dropoff);
  await driver.call('completeTrip', { id });
  await driver.moveTo(SPOTS.roma);
  await her.call('rateTrip', { id, rating: 2, comment: hers('Me dio miedo') });
  return { id, alertId };
}

async function rideByTransfer() {
  const transfer = await methodOfKind(her, 'transfer');
  const { id } = await her.request(ride, { paymentMethodId: transfer.id });
  await driver.driveTo('completed');
  const { due } = await her.call('getTripMoney', { id });
  const date = due.createdAt.slice(0, 10);
  const deposit = {
    date,
    reference: due.transfer.reference,
    amount: due.amount,
    description: hers('SPEI DE YATZIRI B'),
  };
  await ctx.db.transaction((tx) =>
    applyStatement(ctx, { deposits: [deposit], reaches: date }, tx)
  );
}

async function sendAParcelAndCancel() {
  const courier = await newDriver(server, { code: 'parcel' });
  const { id } = await her.request(
    { ...ride, code: 'parcel' },
    {
      parcelRecipientName: hers('Don Eleuterio'),
      parcelRecipientPhone: hers(newPhone()),
      parcelNotes: hers('Son mis medicinas'),
    }
  );
  await courier.accept();
  await courier.call('abandonTrip', { id, reason: hers('La señora no bajó') });
  await her.call('cancelTrip', {
    id,
    acceptedFee: 0,
    reason: hers('Me sentí mal'),
  });
}

async function writeToTheOperator(tripId: string) {
  const { id } = await her.call('createTicket', {
    topic: 'safety',
    tripId,
    message: hers('Quiero denunciar'),
  });
  const answer = { id, message: hers('Lo sentimos, señora') };
  await ctx.db.transaction((tx) => answerTicket(ctx, answer, tx));
  await her.call('replyToTicket', { id, message: hers('Llámenme hoy') });
  await her.call('submitCompanyLead', {
    companyName: hers('Textiles Ixchel'),
    contactName: her.name,
    contactEmail: hers('compras@ixchel.example'),
    fleetSize: 3,
  });
}

test('after she has used everything and left, no table holds anything of hers', async (t) => {
  // With mail down, its jobs are still queued when the tables are searched.
  t.mock.method(ctx.mail, 'send', () => Promise.reject(new Error('No mail')));
  const card = await setUpHerAccount();
  const { id, alertId } = await rideWithAnEmergency(card);
  await rideByTransfer();
  await sendAParcelAndCancel();
  await writeToTheOperator(id);
  const scheduledFor = addSeconds(ctx.clock.now(), DAY_S).toISOString();
  await her.request({ ...ride, scheduledFor }, { paymentMethodId: card.id });
  await ctx.tracker.save();

  const before = await tablesHolding(server, personal);
  assert.deepEqual(
    personal.filter((value) => !before[value]),
    []
  );
  assert.doesNotMatch(Object.values(before).join(), /pgboss/);
  await operator('closeAlert', {
    id: alertId,
    resolution: hers('Su tía fue por ella'),
  });

  await her.call('deleteAccount');
  // Her token is kept until the processor has deleted it.
  await eventually(
    async () => !(await ctx.db.paymentMethods.findByPk(card.id)).processorToken
  );

  assert.deepEqual(await tablesHolding(server, personal), {});
  const { 'alert-mail': queues } = await tablesHolding(server, ['alert-mail']);
  assert.ok(queues.includes('pgboss.job'));
});
