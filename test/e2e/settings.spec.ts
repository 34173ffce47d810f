import { addSeconds, DAY_S, WAITS } from '@ohtli/contract';
import { refusal } from '../support/assertions';
import { latestCode, newPassenger } from '../support/people';
import { expect, test } from './support/fixtures';

test('her profile, music and language are saved', async ({ app }) => {
  const her = await app.openSignedIn();
  await app.openTab('Account');
  await app.press(/Edit profile/);
  await app.field('Name').fill('Ana Sofía');
  await app.press('Save');
  await expect(app.button(/Ana Sofía.*Edit profile/)).toBeVisible();

  await app.press('Music and language');
  await app.choice('Jazz').click();
  await app.choice('Español').click();
  await app.sees('Música para tus viajes');
  await expect
    .poll(() => her.call('getProfile'))
    .toMatchObject({
      name: 'Ana Sofía',
      musicPreference: 'jazz',
      language: 'es',
    });
});

test('a place that she saves is one tap away on Home', async ({ app }) => {
  await app.openSignedIn();
  await app.openTab('Account');
  await app.press('Saved places');
  await app.press(/^Work/);
  await app.field('Address').fill('palacio bellas artes');
  await app
    .button(/^Palacio de Bellas Artes/)
    .first()
    .click();

  await app.press('Add another place');
  await app.field('Name of the place').fill('Gym');
  await app.press('Continue');
  await app.press('Choose on the map');
  await app.press('Save this place');
  await app.press('Add another place');
  await app.field('Name of the place').fill('Gym');
  await app.press('Continue');
  await app.sees('You already have a place with that name');
  await app.press('Cancel');
  await app.press('Remove Gym');
  await expect(app.button('Remove Gym')).toBeHidden();

  await app.press('Back');
  await app.openTab('Home');
  await app.press('Work Palacio de Bellas Artes');
  await expect(app.button(/^Continue · /)).toBeVisible();
});

test('she deletes her account once no trip is under way', async ({
  app,
  page,
  server,
}) => {
  const her = await app.openSignedIn();
  const scheduledFor = addSeconds(server.ctx.clock.now(), DAY_S).toISOString();
  await her.request({ scheduledFor });
  const { id } = await her.request();
  await app.openTab('Account');
  await app.press('Delete account');
  await app.sees('You have a trip under way');
  await expect(app.button('Delete my account')).toBeDisabled();

  await her.call('cancelTrip', { id, acceptedFee: 0 });
  await app.press('Back');
  await app.press('Delete account');
  await app.sees("We'll cancel your scheduled trip at no cost.");
  await app.press('Delete my account');
  await app.press('Delete for good');
  await app.sees('Your mobile number');
  await refusal(her.call('getProfile'), 'unauthorized');
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(
    her.id
  );
});

test('from the privacy notice, an account is deleted by SMS code', async ({
  app,
  page,
  server,
}) => {
  const her = await newPassenger(server);
  await server.advance(WAITS.codeResend);
  await page.goto(`${server.url}/privacy?lang=es`);
  await app.sees(server.environment.OPERATOR_NAME);
  await app.sees(server.environment.OPERATOR_ADDRESS);
  await page.getByRole('link', { name: 'Eliminar mi cuenta' }).click();

  await app.field('Tu número de celular').fill('55 12');
  await app.press('Enviar código');
  await app.sees('Escribe los 10 dígitos');
  await app.field('Tu número de celular').fill(her.phone.slice(3));
  await app.press('Enviar código');
  await app.sees('Enviamos un código');
  await app.field('Código de 6 dígitos').fill(latestCode(server, her.phone));
  await app.press('Eliminar para siempre');
  await app.sees('Eliminamos tu cuenta');
  await refusal(her.call('getProfile'), 'unauthorized');
});
