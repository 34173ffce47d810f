import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { textQuotas } from '@ohtli/api/services/accounts/text-quotas';
import { fitsQuotas } from '@ohtli/api/services/quotas';
import { localHour } from '@ohtli/api/utils/zones';
import { HOUR_S } from '@ohtli/contract';
import { eventually, refusal } from '../support/assertions';
import { newDriver, newPassenger, newPhone } from '../support/people';
import {
  addContact,
  rideAt,
  textsTo,
  tokenIn,
  watcherOf,
} from '../support/safety';
import { serverForFile } from '../support/suite';

const server = await serverForFile();

function advanceToHour(hour: number) {
  const now = localHour('America/Mexico_City', server.ctx.clock.now());
  return server.advance(((hour - now + 24) % 24) * HOUR_S);
}

test('each contact is texted a link of their own, once', async () => {
  const { id, ana } = await rideAt(server, 'driver_assigned');
  const contacts = [await addContact(ana), await addContact(ana, 'Luis')];
  const contactIds = contacts.map((contact) => contact.id);
  await ana.call('textShareLinks', { id, contactIds });
  const links = await ana.call('textShareLinks', { id, contactIds });
  assert.deepEqual(links.map(({ sentTo }) => sentTo).sort(), ['Luis', 'Mamá']);

  const [toMother, ...more] = await textsTo(server, contacts[0].phone);
  const [toLuis] = await textsTo(server, contacts[1].phone);
  assert.deepEqual(more, []);
  assert.match(toMother, /Ana is sharing a trip/);
  const luisLink = links.find(({ sentTo }) => sentTo === 'Luis');
  await ana.call('revokeShareLink', { id: luisLink.id });
  await refusal(watcherOf(server, tokenIn(toLuis))(), 'link_unavailable');
  assert.ok((await watcherOf(server, tokenIn(toMother))()).driver);
});

test("another passenger's contact is refused", async () => {
  const { id, ana } = await rideAt(server, 'driver_assigned');
  const ids = [(await addContact(await newPassenger(server))).id];
  await refusal(
    ana.call('textShareLinks', { id, contactIds: ids }),
    'not_found'
  );
  await refusal(
    ana.call('saveSafety', { autoShareContactIds: ids }),
    'not_found'
  );
});

test('a text that is sent again carries the same link, which no job holds', async (t) => {
  const { id, ana } = await rideAt(server, 'driver_assigned');
  const mother = await addContact(ana);
  const send = t.mock.method(server.sms, 'send');
  let queued;
  send.mock.mockImplementationOnce(async () => {
    queued = await server.ctx.db.rows('select data from pgboss.job');
    throw new Error('The gateway timed out');
  });
  await ana.call('textShareLinks', { id, contactIds: [mother.id] });

  const { text } = await eventually(() => server.sms.sentTo(mother.phone)[0]);
  assert.equal(send.mock.calls[0].arguments[0].text, text);
  assert.match(JSON.stringify(queued), /linkId/);
  assert.ok(!JSON.stringify(queued).includes(tokenIn(text)));
});

test('a name cannot carry a link into a text', async () => {
  const trickster = await newPassenger(server, { name: 'premio.example/gana' });
  const { id } = await rideAt(server, 'driver_assigned', trickster);
  const stranger = await addContact(trickster);
  await trickster.call('textShareLinks', { id, contactIds: [stranger.id] });
  assert.match(
    (await textsTo(server, stranger.phone))[0],
    /^Ohtli: premio is sharing/
  );
});

for (const [autoShare, hour, texts] of [
  [undefined, 22, 0],
  ['night', 14, 0],
  ['night', 22, 1],
  ['always', 14, 1],
]) {
  test(`sharing ${autoShare ?? 'by default'} sends ${texts} at ${hour} h in the city`, async () => {
    await advanceToHour(hour);
    const ana = await newPassenger(server);
    const [chosen, other] = [
      await addContact(ana),
      await addContact(ana, 'Luis'),
    ];
    await ana.call('saveSafety', {
      autoShare,
      autoShareContactIds: [chosen.id],
    });
    await rideAt(server, 'driver_assigned', ana);
    assert.equal((await textsTo(server, chosen.phone)).length, texts);
    assert.deepEqual(await textsTo(server, other.phone), []);
  });
}

test("a parcel's recipient is texted a link at pickup, and can only watch", async () => {
  const ana = await newPassenger(server);
  const driver = await newDriver(server, { code: 'parcel' });
  const phone = newPhone();
  const { id } = await ana.request(
    { code: 'parcel' },
    { parcelRecipientName: 'Luis Mora', parcelRecipientPhone: phone }
  );
  await driver.driveTo('driver_arrived');
  assert.deepEqual(await textsTo(server, phone), []);
  await driver.call('startTrip', { id });

  const [text] = await textsTo(server, phone);
  assert.match(text, /Ana sent you a package/);
  const watch = watcherOf(server, tokenIn(text));
  assert.equal((await watch()).parcel, true);
  await refusal(watch('askIfAllIsWell'), 'not_found');

  await driver.call('completeTrip', { id });
  await server.advance(600);
  assert.equal((await watch()).arrivalOverdue, false);
  assert.doesNotMatch((await textsTo(server, ana.phone)).join(), /waiting/);
});

test('past her daily cap, sharing by text stops, and trips and Emergency go on', async () => {
  const ana = await newPassenger(server);
  const abroad = await addContact(ana, 'Tía', '+14155552671');
  await ana.call('saveSafety', {
    autoShare: 'always',
    autoShareContactIds: [abroad.id],
  });
  while (await fitsQuotas(server.ctx, textQuotas(ana.phone, abroad.phone)));

  const { id } = await rideAt(server, 'in_progress', ana);
  const { message } = await refusal(
    ana.call('textShareLinks', { id, contactIds: [abroad.id] }),
    'too_many_texts'
  );
  assert.match(message, /50 texts a day/);
  assert.deepEqual(await textsTo(server, abroad.phone), []);

  await ana.call('raiseEmergency', { id, alertId: randomUUID() });
  assert.match((await textsTo(server, abroad.phone))[0], /EMERGENCY/);
});
