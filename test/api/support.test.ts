import assert from 'node:assert/strict';
import { test } from 'node:test';
import { answerTicket, closeTicket } from '@ohtli/api/services/support/tickets';
import { LIMITS } from '@ohtli/contract';
import { refusal } from '../support/assertions';
import { clientOf, newPassenger } from '../support/people';
import { serverForFile } from '../support/suite';

const server = await serverForFile();
const { ctx } = server;

const write = (passenger, message = 'Olvidé mi paraguas', more = {}) =>
  passenger.call('createTicket', { topic: 'lost_item', message, ...more });

async function mailsWith(words: string) {
  await server.advance(0);
  return server.mail
    .sentTo(server.environment.OPERATOR_EMAIL)
    .filter(({ text }) => text.includes(words));
}

const LEAD = {
  companyName: 'Café Nopal\r\nBcc: otro@ohtli.example',
  contactName: 'Inés Mora',
  contactEmail: ' Ines@Nopal.example ',
  fleetSize: 40,
};

test('a ticket is kept, and mailed once without saying who she is', async () => {
  const ana = await newPassenger(server);
  const trip = await ana.request();
  const message = `Dejé <b>"mi bolsa"</b>; costó $1 y 'algo' más`;
  const ticket = await write(ana, message, { tripId: trip.id });
  assert.equal(ticket.status, 'open');
  assert.deepEqual((await ana.call('listTickets')).data, [ticket]);

  const [mail, ...others] = await mailsWith(message);
  assert.deepEqual(others, []);
  assert.equal(mail.subject, `Ohtli. Caso ${ticket.number}: Objeto olvidado`);
  assert.ok(mail.text.includes(trip.id));
  assert.ok(!mail.text.includes(ana.name) && !mail.text.includes(ana.phone));
});

test('the status follows who spoke last, and her reply reopens it', async () => {
  const ana = await newPassenger(server);
  const { id } = await write(ana);
  const status = async () => (await ana.call('getTicket', { id })).status;

  const answer = { id, message: '¿De qué color es?' };
  await ctx.db.transaction((tx) => answerTicket(ctx, answer, tx));
  assert.equal(await status(), 'answered');
  await ctx.db.transaction((tx) => closeTicket(ctx, id, tx));
  assert.equal(await status(), 'closed');

  await server.advance(60);
  const thread = await ana.call('replyToTicket', { id, message: 'Es morado' });
  assert.equal(thread.status, 'open');
  assert.equal(thread.updatedAt, thread.replies[1].createdAt);
  assert.deepEqual(
    thread.replies.map(({ author, message }) => [author, message]),
    [
      ['operator', '¿De qué color es?'],
      ['passenger', 'Es morado'],
    ]
  );
  assert.equal((await mailsWith('Es morado')).length, 1);
});

test("another passenger's tickets and trips are not found", async () => {
  const [ana, eva] = [await newPassenger(server), await newPassenger(server)];
  const { id } = await write(ana);
  const trip = await ana.request();
  await refusal(eva.call('getTicket', { id }), 'not_found');
  await refusal(
    eva.call('replyToTicket', { id, message: 'Hola' }),
    'not_found'
  );
  await refusal(write(eva, 'Hola', { tripId: trip.id }), 'not_found');
  assert.deepEqual((await eva.call('listTickets')).data, []);
});

test('a message is refused when blank or past its limit', async () => {
  const ana = await newPassenger(server);
  const longest = 'ñ'.repeat(LIMITS.supportMessageLength);
  assert.equal((await write(ana, longest)).message, longest);
  const long = await refusal(write(ana, `${longest}a`), 'invalid_input');
  assert.match(long.body.fields.message, /5000/);
  await refusal(write(ana, ' \n'), 'invalid_input');
});

test('a flood of tickets makes one mail, and pages in order', async () => {
  const ana = await newPassenger(server);
  await server.advance(0);
  await ctx.db.rows(
    `insert into support_tickets
       (id, user_id, topic, message, status, created_at, updated_at)
     select gen_random_uuid(), $1, 'other', 'Ráfaga ' || n, 'open', now(), now()
     from generate_series(1, 25) n`,
    [ana.id]
  );
  const mails = await mailsWith('Ráfaga');
  assert.deepEqual(
    mails.map(({ subject }) => subject),
    ['Ohtli. 25 casos nuevos']
  );
  assert.match(mails[0].text, /Hay 5 más/);

  const first = await ana.call('listTickets');
  const second = await ana.call('listTickets', { cursor: first.next });
  assert.equal(second.next, null);
  assert.deepEqual(
    [...first.data, ...second.data].map(({ message }) => message),
    Array.from({ length: 25 }, (_, index) => `Ráfaga ${25 - index}`)
  );
});

test('a lead is mailed so that a reply reaches its contact, five a day', async () => {
  const ana = await newPassenger(server);
  const submit = (changes = {}) =>
    ana.call('submitCompanyLead', { ...LEAD, ...changes });
  const wrong = { contactEmail: 'ines', fleetSize: 0 };
  const { body } = await refusal(submit(wrong), 'invalid_input');
  assert.deepEqual(Object.keys(body.fields), Object.keys(wrong));

  await submit();
  const [mail] = await mailsWith('Inés Mora');
  assert.equal(mail.replyTo, 'ines@nopal.example');
  assert.match(mail.text, /Café Nopal\s+Bcc: otro/);

  for (let sent = 1; sent < 5; sent += 1) await submit();
  await refusal(submit(), 'too_many_leads');
});

test('anyone may ask who the operator is', async () => {
  const facts = await clientOf(server)('getOperatorFacts');
  assert.equal(facts.name, server.environment.OPERATOR_NAME);
  assert.equal(facts.driverApp.ios, server.environment.DRIVER_APP_IOS_URL);
});
