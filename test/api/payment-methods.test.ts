import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { payPalProcessor } from '@ohtli/api/gateways/paypal/processor';
import { LIMITS } from '@ohtli/contract';
import { refusal } from '../support/assertions';
import {
  answerAt,
  holdsOf,
  methodOfKind,
  newCard,
  timelineUpTo,
} from '../support/payments';
import { clientOf, newDriver, newPassenger } from '../support/people';
import { serverForFile } from '../support/suite';

const server = await serverForFile({ APP_SCHEMES: 'ohtli' });
const { faults } = server.paypal;
afterEach(() => faults.clear());

async function add(ana, kind) {
  const setup = await ana.call('beginPaymentSetup', { kind });
  if (setup.url) await answerAt(setup.url);
  return ana.call('finishPaymentSetup', { setupId: setup.id });
}
const kindsOf = async (ana) =>
  (await ana.call('listPaymentMethods')).map(({ kind }) => kind);

test('a card is saved only once she has entered it, and then only once', async () => {
  const ana = await newPassenger(server);
  const { id: setupId, url } = await ana.call('beginPaymentSetup', {
    kind: 'card',
  });
  const finish = (who) => who.call('finishPaymentSetup', { setupId });
  await refusal(finish(ana), 'setup_unapproved');

  await answerAt(url);
  await refusal(finish(await newPassenger(server)), 'not_found');
  const [card, again] = await Promise.all([finish(ana), finish(ana)]);

  assert.deepEqual(card, {
    id: again.id,
    kind: 'card',
    label: 'Visa',
    last4: '4242',
    approvedEachTime: false,
  });
  assert.deepEqual(await kindsOf(ana), ['cash', 'transfer', 'card']);
});

test('PayPal leads her back to the app, and to nowhere else', async () => {
  const ana = await newPassenger(server);
  const { url } = await ana.call('beginPaymentSetup', { kind: 'paypal' });
  const follow = (link) => fetch(link, { redirect: 'manual' });

  for (const [answer, outcome] of [
    ['cancel', 'cancelled'],
    ['approve', 'done'],
  ]) {
    const back = await follow(await answerAt(url, answer));
    assert.equal(
      back.headers.get('location'),
      `ohtli://payment?outcome=${outcome}`
    );
  }
  const returnUrl = 'https://example.com';
  await refusal(
    ana.call('beginPaymentSetup', { kind: 'paypal', returnUrl }),
    'not_an_app_link'
  );
  const elsewhere = await follow(
    `${server.url}/pay/return?outcome=done&to=${returnUrl}`
  );
  assert.equal(elsewhere.status, 400);
});

test('removing her default card deletes its token, and the ride on it is still paid', async () => {
  const driver = await newDriver(server);
  const ana = await newPassenger(server);
  const { id } = await add(ana, 'card');
  const { processorToken } = await server.ctx.db.paymentMethods.findByPk(id);
  await ana.call('chooseDefaultMethod', { id });
  assert.equal((await ana.call('getProfile')).defaultPaymentMethodId, id);
  const trip = await ana.request({}, { paymentMethodId: id });

  await ana.call('removePaymentMethod', { id });
  await server.advance(0);
  await assert.rejects(server.paypal.books.read('token', processorToken));
  const cash = await methodOfKind(ana, 'cash');
  assert.equal((await ana.call('getProfile')).defaultPaymentMethodId, cash.id);
  await refusal(
    ana.call('removePaymentMethod', { id: cash.id }),
    'method_not_removable'
  );

  await driver.driveTo('completed');
  await timelineUpTo(ana, trip.id, 'charged');
  await refusal(
    ana.request({}, { paymentMethodId: id }),
    'payment_method_unknown'
  );
});

test("no one uses, chooses or removes another's card", async () => {
  const { id } = await newCard(server, await newPassenger(server));
  const eva = await newPassenger(server);
  await refusal(
    eva.request({}, { paymentMethodId: id }),
    'payment_method_unknown'
  );
  await refusal(eva.call('chooseDefaultMethod', { id }), 'not_found');
  await refusal(eva.call('removePaymentMethod', { id }), 'not_found');
});

test('a method that she withdrew at PayPal is declined', async () => {
  const ana = await newPassenger(server);
  const { id } = await add(ana, 'paypal');
  const { processorToken } = await server.ctx.db.paymentMethods.findByPk(id);
  await server.paypal.books.remove(processorToken);
  await refusal(ana.request({}, { paymentMethodId: id }), 'payment_declined');
});

test('she saves up to ten methods', async () => {
  const ana = await newPassenger(server);
  for (let count = 0; count < LIMITS.savedMethods; count++)
    await newCard(server, ana);
  await refusal(add(ana, 'card'), 'too_many_methods');
});

/** Requests a ride that needs her approval. */
async function askedToApprove(ana, method) {
  const quote = await ana.quote();
  const request = () =>
    ana.call('requestTrip', { quoteId: quote.id, paymentMethodId: method.id });
  const { body } = await refusal(request(), 'approval_required');
  return { quote, request, url: body.url };
}

for (const [kind, refusedAt] of [
  ['card', 'beginSaving'],
  ['paypal', 'beginSaving'],
  ['card', 'finishSaving'],
]) {
  test(`when PayPal refuses ${refusedAt} to the merchant, she approves each trip by ${kind}`, async () => {
    const driver = await newDriver(server);
    const ana = await newPassenger(server);
    faults.inject(refusedAt, 'refuse', Infinity);
    const method = await add(ana, kind);
    assert.equal(method.approvedEachTime, true);
    assert.equal((await add(ana, kind)).id, method.id);

    const { request, url } = await askedToApprove(ana, method);
    assert.equal((await refusal(request(), 'approval_required')).body.url, url);
    await answerAt(url);
    const trip = await request();
    await driver.driveTo('completed');

    await timelineUpTo(ana, trip.id, 'charged');
    assert.deepEqual(await holdsOf(server, ana), [['captured', trip.fare]]);
  });
}

async function challenged() {
  const ana = await newPassenger(server);
  const card = await newCard(server, ana, 'challenge');
  return { ana, ...(await askedToApprove(ana, card)) };
}

test("her fare stands while she is at her bank's check, for that card alone", async () => {
  const { ana, quote, request, url } = await challenged();
  await server.advance(9 * 60);
  await answerAt(url);

  const inCash = {
    quoteId: quote.id,
    paymentMethodId: ana.defaultPaymentMethodId,
  };
  await refusal(ana.call('requestTrip', inCash), 'quote_expired');
  assert.equal((await request()).quoteId, quote.id);
});

test('an approval that takes over ten minutes holds nothing', async () => {
  const { ana, request, url } = await challenged();
  await answerAt(url);
  await server.advance(10 * 60 + 1);
  await refusal(request(), 'quote_expired');
  assert.deepEqual(await holdsOf(server, ana), []);
});

test('a hold ends even if PayPal has forgotten its order', async () => {
  const { quote } = await challenged();
  const hold = await server.ctx.db.holds.findOne({
    where: { paysFor: quote.id },
  });
  await server.paypal.books.remove(hold.orderId);
  await server.advance(10 * 60 + 1);
  assert.equal((await hold.reload()).state, 'released');
});

test("failing her bank's check is a decline", async () => {
  const { ana, request, url } = await challenged();
  await answerAt(url, 'fail');
  await refusal(request(), 'payment_declined');
  assert.deepEqual(await holdsOf(server, ana), []);
});

test('a card form ends after an hour', async () => {
  const ana = await newPassenger(server);
  const { id } = await ana.call('beginPaymentSetup', { kind: 'card' });
  assert.ok((await clientOf(server)('getCardForm', { id })).purpose.setupToken);
  await server.advance(3601);
  await refusal(clientOf(server)('getCardForm', { id }), 'not_found');
});

test('with no PayPal settings, cards and PayPal are not offered', async (t) => {
  const ana = await newPassenger(server);
  const card = await newCard(server, ana);
  assert.deepEqual(await ana.call('listAddableKinds'), ['card', 'paypal']);
  const { processor } = server.ctx;
  t.after(() => (server.ctx.processor = processor));
  server.ctx.processor = payPalProcessor({ PAYPAL_CLIENT_ID: '' });

  assert.deepEqual(await ana.call('listAddableKinds'), []);
  assert.deepEqual(await kindsOf(ana), ['cash', 'transfer']);
  await refusal(
    ana.request({}, { paymentMethodId: card.id }),
    'payment_method_unknown'
  );
  assert.throws(
    () => payPalProcessor({ PAYPAL_CLIENT_ID: 'some' }),
    /PAYPAL_CLIENT_SECRET is not set/
  );
});
