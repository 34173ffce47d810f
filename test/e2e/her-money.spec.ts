import { exactPesos, pesos, receiptOf } from '@ohtli/contract';
import { newCard, rideOn } from '../support/payments';
import { newPassenger } from '../support/people';
import { expect, test } from './support/fixtures';

test('she makes a card her default, and removing it brings back cash', async ({
  app,
  page,
  server,
}) => {
  const passenger = await newPassenger(server);
  const card = await newCard(server, passenger);
  await app.openSignedIn({ passenger });
  await page.getByRole('tab', { name: 'Account' }).click();
  await app.press('Payment methods');

  await app.choice(/^Visa/).click();
  await expect
    .poll(() => passenger.call('getProfile'))
    .toMatchObject({ defaultPaymentMethodId: card.id });

  await app.press('Remove Visa •••• 4242');
  await app.press('Remove');
  await expect(app.choice(/^Cash/)).toBeChecked();
  await expect(app.choice(/^Visa/)).toBeHidden();
});

test("a trip's detail shows its receipt and timeline, and she pays what she owes there", async ({
  app,
  page,
  server,
}) => {
  const passenger = await newPassenger(server);
  const failing = await newCard(server, passenger, 'bounce');
  const trip = await rideOn(server, passenger, failing);
  await newCard(server, passenger);
  await app.openSignedIn({ passenger });
  await page.getByRole('tab', { name: 'Trips' }).click();
  await app.press(/^Completed/);

  await app.sees(exactPesos(receiptOf(trip).iva));
  const timeline = app.text(/^(Held|Owed|Released|Charged)$/);
  await expect(timeline).toHaveText(['Held', 'Owed', 'Released']);

  await app.press(`Pay ${pesos(trip.fare)}`);
  await app.choice(/4242/).click();
  await app.press('Pay now');
  await expect(timeline).toHaveText([
    'Held',
    'Owed',
    'Released',
    'Held',
    'Charged',
  ]);
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(app.text('Unpaid')).toBeHidden();
});
