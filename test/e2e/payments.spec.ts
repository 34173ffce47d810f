import { decimalPesos, pesos } from '@ohtli/contract';
import { TEST_CARDS } from '../../dev/stand-ins/server/paypal/test-cards';
import { employ, holdsOf, newCard, rideOn } from '../support/payments';
import { newDriver, newPassenger } from '../support/people';
import { expect, test } from './support/fixtures';
import {
  browserAfter,
  confirmPayingBy,
  pressIn,
  typeCard,
} from './support/paying';

test.afterEach(({ server }) => server.paypal.faults.clear());

const tripsOf = async (her) => (await her.call('listTrips')).data;

async function openWithCard(app, outcome) {
  const passenger = await newPassenger(app.server);
  await newCard(app.server, passenger, outcome);
  return app.openSignedIn({ passenger });
}

/** Drives the trip that she has requested, and expects how it ends up paid. */
async function expectPaid(app, her, paymentStatus) {
  await app.sees('Finding your driver');
  await (await newDriver(app.server)).driveTo('completed');
  await app.sees('Trip complete');
  await expect.poll(() => tripsOf(her)).toMatchObject([{ paymentStatus }]);
  return (await tripsOf(her))[0];
}

async function addFromRideOptions(app, button) {
  await app.chooseDestination();
  await app.press('Payment method: Cash');
  return browserAfter(app, button);
}

test('she adds a card that our server never sees, and rides on it', async ({
  app,
  context,
  server,
}) => {
  const sentTo = new Set();
  context.on('request', (request) => {
    if ((request.url() + request.postData()).includes(TEST_CARDS.approve))
      sentTo.add(new URL(request.url()).origin);
  });
  const her = await app.openSignedIn();
  const form = await addFromRideOptions(app, 'Add a card');

  await typeCard(form, '4242 4242 4242 4241');
  await pressIn(form, 'Save card');
  await expect(form.getByRole('alert')).toHaveText('Check the card number');
  await typeCard(form, TEST_CARDS.approve);
  await pressIn(form, 'Save card');

  await expect(app.button('Payment method: Visa •••• 4242')).toBeVisible();
  expect([...sentTo]).toEqual([server.paypal.publicUrl]);
  await app.press(/^Continue · /);
  await app.press('Request');
  const { fare } = await expectPaid(app, her, 'captured');
  expect(await holdsOf(server, her)).toEqual([['captured', fare]]);
});

test('she links PayPal at the second try, and rides on it', async ({ app }) => {
  const her = await app.openSignedIn();
  await pressIn(await addFromRideOptions(app, 'Link PayPal'), 'Cancel');
  await expect(app.button('Link PayPal')).toBeEnabled();
  await expect(app.page.getByRole('alert')).toBeHidden();
  await pressIn(await browserAfter(app, 'Link PayPal'), 'Approve');

  await expect(app.button('Payment method: PayPal')).toBeVisible();
  await app.press(/^Continue · /);
  await app.press('Request');
  await expectPaid(app, her, 'captured');
  await app.sees('PayPal · IVA included');
});

test('she rides in cash', async ({ app }) => {
  const her = await app.openSignedIn();
  await app.requestRide();
  await expectPaid(app, her, 'collected_cash');
});

test("she rides on her company's account", async ({ app, server }) => {
  const her = await app.openSignedIn();
  await employ(server, her);
  await confirmPayingBy(app, /^Grupo Nopal/);
  await app.press('Request');
  await expectPaid(app, her, 'billed_to_company');
});

test('she rides by transfer, and copies what her bank asks for', async ({
  app,
  context,
  page,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const her = await app.openSignedIn();
  await confirmPayingBy(app, /^Bank transfer/);
  await app.press('Request');
  const { fare } = await expectPaid(app, her, 'awaiting_transfer');

  const [{ transfer }] = await her.call('listDues');
  for (const [label, value] of Object.entries({
    CLABE: transfer.clabe,
    Beneficiary: transfer.beneficiary,
    Amount: decimalPesos(fare),
    Reference: transfer.reference,
  })) {
    await app.press(`Copy ${label}`);
    await app.sees(`${label} copied`);
    expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
      value
    );
  }
});

test('Acceptance check 4: a refused card makes no trip, and she is asked for another method', async ({
  app,
}) => {
  const her = await openWithCard(app, 'decline');
  await confirmPayingBy(app, /^Visa/);
  await app.press('Request');

  await app.sees(/declined.*Choose another payment method/);
  expect(await tripsOf(her)).toEqual([]);

  await app.choice(/^Cash/).click();
  await app.press(/^Request for /);
  await app.sees('Finding your driver');
  expect(await tripsOf(her)).toMatchObject([
    { paymentMethod: { kind: 'cash' } },
  ]);
});

test('Acceptance check 8: a fee equal to the base fare is shown before she cancels, then charged', async ({
  app,
  page,
  server,
}) => {
  const her = await openWithCard(app, 'approve');
  await confirmPayingBy(app, /^Visa/);
  await app.press('Request');
  await (await newDriver(server)).accept();
  await app.sees(/^Arriving in/);
  await server.advance(3 * 60);
  // The app learns the time from the server's next reply.
  await page.reload();

  const [
    {
      tariff: { baseFare },
    },
  ] = await tripsOf(her);
  await app.press('Cancel');
  await app.sees('Cancellation fee');
  expect(await holdsOf(server, her)).toEqual([['held', 0]]);
  await app.press(`Cancel and pay ${pesos(baseFare)}`);

  await expect
    .poll(() => holdsOf(server, her))
    .toEqual([['captured', baseFare]]);
});

test('her bank asks her to approve, and no trip exists until she does', async ({
  app,
}) => {
  const her = await openWithCard(app, 'challenge');
  await confirmPayingBy(app, /^Visa/);
  await pressIn(await browserAfter(app, 'Request'), 'Cancel');
  await app.sees('The payment still needs your approval.');
  expect(await tripsOf(her)).toEqual([]);

  await pressIn(await browserAfter(app, /^Request for /), 'Approve');
  await app.sees('Finding your driver');
});

test('where cards cannot be saved, she types hers for the trip', async ({
  app,
  server,
}) => {
  server.paypal.faults.inject('beginSaving', 'refuse');
  const her = await app.openSignedIn();
  await app.chooseDestination();
  await app.press('Payment method: Cash');
  await app.press('Add a card');
  await expect(app.button('Payment method: Card')).toBeVisible();
  await app.press(/^Continue · /);

  const form = await browserAfter(app, 'Request');
  await typeCard(form, TEST_CARDS.approve);
  await pressIn(form, /^Approve \$\d+/);
  await expectPaid(app, her, 'captured');
});

test('three unpaid trips lead her to pay, and then she rides', async ({
  app,
  server,
}) => {
  const passenger = await newPassenger(server);
  const card = await newCard(server, passenger, 'bounce');
  for (let count = 0; count < 3; count++) await rideOn(server, passenger, card);
  await newCard(server, passenger);
  await app.openSignedIn({ passenger });
  await app.reachConfirm();
  await app.press('Request');
  await app.press('Go and pay');

  await app
    .button(/^Pay \$/)
    .first()
    .click();
  await app.press('Pay now');
  await app.sees("The charge didn't go through");
  await app.page
    .getByRole('dialog')
    .getByRole('radio', { name: /4242/ })
    .click();
  await app.press('Pay now');
  await expect(app.button(/^Pay \$/)).toHaveCount(2);

  await app.press('Back');
  await app.press('Request');
  await app.sees('Finding your driver');
});
