import { answerTicket } from '@ohtli/api/services/support/tickets';
import { completeRide } from '../support/history';
import { newPassenger } from '../support/people';
import { expect, test } from './support/fixtures';

test('she reports a problem with a trip, reads the answer and replies', async ({
  app,
  page,
  server,
}) => {
  const { ctx } = server;
  const passenger = await newPassenger(server);
  const trip = await completeRide(server, passenger);
  await app.openSignedIn({ passenger });
  await app.openTab('Trips');
  await app.press(/Completed/);
  await app.press('Report a problem');
  await app.press('Send');
  await app.sees('This is required');

  await app.choice('Lost item').click();
  await app.field('Message').fill('I left my <umbrella>');
  await app.press('Back');
  await app.press('Keep writing');
  await page.route('**/tickets', (route) => route.abort(), { times: 1 });
  await app.press('Send');
  await app.sees("We couldn't reach Ohtli");
  await app.press('Send');
  await app.sees("We'll answer you here.");
  const { data: tickets } = await passenger.call('listTickets');
  expect(tickets).toMatchObject([
    { topic: 'lost_item', tripId: trip.id, message: 'I left my <umbrella>' },
  ]);

  const answer = { id: tickets[0].id, message: 'What colour is it?' };
  await ctx.db.transaction((tx) => answerTicket(ctx, answer, tx));
  await page.reload();
  await app.openTab('Account');
  await app.press('Support');
  await app.press(/Lost item.*Answered/);
  await app.sees(answer.message);
  await app.field('Your reply').fill('Purple');
  await app.press('Send');
  await expect(app.field('Your reply')).toHaveValue('');
  await app.sees('Purple');
  await app.press('Back');
  await expect(app.button(/Lost item.*Open/)).toBeVisible();
});

test('outside every city, Home leads to Support', async ({ app }) => {
  await app.openSignedIn({ location: 'puebla' });
  await app.press('Contact Support');
  await app.press('Write to support');
  await app.field('Message').fill('Come to Puebla');
  await app.press('Send');
  await app.sees('Choose a topic');
  await app.press('Back');
  await app.press('Discard');
  await app.sees('How can we help?');
});

test('a driver is sent to the store, and a company to the operator', async ({
  app,
  server,
}) => {
  const { OPERATOR_EMAIL, DRIVER_APP_ANDROID_URL } = server.environment;
  await app.openSignedIn();
  await app.openTab('Account');
  await app.press('For companies');
  await app.press('Ask to be contacted');
  await expect(app.text('This is required')).toHaveCount(3);
  await app.field('Company name').fill('Textiles Ixchel');
  await app.field('Contact email').fill('compras@ixchel.example');
  await app.field('Fleet size').fill('25');
  await app.press('Ask to be contacted');
  await app.sees("We'll write to compras@ixchel.example.");
  await expect
    .poll(() =>
      server.mail
        .sentTo(OPERATOR_EMAIL)
        .map(({ text }) => text)
        .join()
    )
    .toMatch(/Textiles Ixchel[^]*flotilla: 25/);

  await app.press('Done');
  await app.press('Drive with us');
  await app.press('Get the driver app');
  await app.sees(DRIVER_APP_ANDROID_URL);
});
