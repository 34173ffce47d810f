// What people type stays text in replies, e-mail, SMS and CSV.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { localDay } from '@ohtli/api/utils/zones';
import { parse } from 'csv-parse/sync';
import { barbed } from '../support/bad-values';
import { liveIn } from '../support/lived-in';
import { serverForFile } from '../support/suite';

const server = await serverForFile();
const { ana, trips, ticket, contact, company, operator } = await liveIn(
  server,
  barbed
);

test('the API gives it back exactly as it was typed', async () => {
  const trip = await ana.call('getTrip', { id: trips.paid.id });
  const thread = await ana.call('getTicket', { id: ticket.id });
  const kept = {
    'Ana Zúñiga': (await ana.call('getProfile')).name,
    'Tía Chela': (await ana.call('listContacts'))[0].name,
    Dentista: (await ana.call('listSavedPlaces'))[0].name,
    'Palacio de Bellas Artes': trip.dropoff.address,
    'Rocío Hernández': trip.driver.name,
    'Frenaba de golpe': trip.comment,
    'Olvidé mi paraguas': thread.message,
    'Es morado': thread.replies[0].message,
  };
  assert.deepEqual(Object.values(kept), Object.keys(kept).map(barbed));
});

test('in a mail it adds no markup, no recipient and no line of its own', () => {
  const receipts = server.mail.sentTo(ana.email);
  const notices = server.mail.sentTo(server.environment.OPERATOR_EMAIL);
  assert.equal(server.mail.sentTo().length, receipts.length + notices.length);
  assert.equal(receipts.length, 4);
  for (const { html } of receipts) {
    assert.match(html, /&lt;img/);
    assert.doesNotMatch(html, /<img/);
  }
  assert.ok(notices.some(({ text }) => text.includes('Panadería')));
  assert.ok(notices.every(({ html }) => !html));

  // A message to support is quoted whole, with its own lines.
  for (const { subject, text } of [...receipts, ...notices]) {
    assert.doesNotMatch(subject, /Bcc/);
    if (!/caso/i.test(subject)) assert.doesNotMatch(text, /^Bcc/m);
  }
});

test('in an SMS it adds no line, and her name is only its letters', () => {
  assert.equal(server.sms.sentTo(contact.phone).length, 6);
  for (const { text } of server.sms.sentTo())
    assert.doesNotMatch(text, /^Bcc/m);
  for (const { text } of server.sms.sentTo(contact.phone))
    assert.match(text, /^Ohtli: (EMERGENCY\. img asked|img is sharing)/);
});

test('in a CSV it adds no formula, no cell and no row', async () => {
  const day = localDay('America/Mexico_City', new Date(trips.billed.endedAt));
  const { csv } = await operator.call('exportCompanyTrips', {
    id: company.id,
    month: day.slice(0, 7),
  });
  const [row, ...others] = parse(csv, { bom: true, columns: true });
  assert.deepEqual(others, []);
  for (const column of ['employee', 'pickup', 'dropoff'])
    assert.match(row[column], /^'=1\+1<img.*eva@ohtli\.example$/);
});
