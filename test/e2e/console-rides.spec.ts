import { randomUUID } from 'node:crypto';
import { SPOTS } from '../../dev/demo/spots';
import { finishedRide, jsonFile, squareAround } from '../support/operator';
import { newPassenger } from '../support/people';
import { rideAt } from '../support/safety';
import { expect, test } from './support/console-fixtures';

test('an alert follows the operator to every page until it is resolved', async ({
  desk,
  page,
  server,
}) => {
  const ride = await rideAt(
    server,
    'in_progress',
    await newPassenger(server, { name: 'Itzel Cruz' })
  );
  await desk.sees('Itzel Cruz');
  await expect(page.locator('.map-car').first()).toBeAttached();

  await desk.open('Team');
  await ride.ana.call('raiseEmergency', { id: ride.id, alertId: randomUUID() });
  await expect(page).toHaveTitle(/Safety alerts/);
  await page.getByRole('link', { name: 'Respond' }).click();
  const alert = page.getByRole('article').filter({ hasText: 'Itzel Cruz' });
  await expect(alert).toContainText('A12-BCD');
  await desk.act(
    'Resolve',
    { 'What was done': 'Called her: she is safe' },
    alert
  );
  await expect(alert).toBeHidden();

  await desk.visit(`drivers/${ride.driver.id}`);
  await desk.tab('Alerts');
  await expect(desk.row('Called her: she is safe')).toContainText(
    'Marta Solís'
  );
});

test('a stuck trip is found by phone, ended and partly refunded', async ({
  desk,
  page,
  server,
}) => {
  const ride = await rideAt(server, 'in_progress');
  await desk.open('Trips');
  await page.getByRole('searchbox').fill(ride.ana.phone.slice(3));
  await expect(page).toHaveURL(/q=/);
  await expect(page.getByRole('row')).toHaveCount(2);
  await desk.row('Ana Torres').click();

  await desk.act('End trip', { Reason: 'The driver lost his phone' });
  await desk.sees('From the console · The driver lost his phone');

  await desk.press('Refund');
  await desk.fill({ Amount: '5,000' });
  await desk.press('Refund', page.getByRole('dialog'));
  await expect(page.getByLabel('Amount')).toHaveAttribute(
    'aria-invalid',
    'true'
  );
  await desk.press('Cancel');
  await desk.act('Refund', { Amount: '20.50' });
  await expect(
    page.getByRole('listitem').filter({ hasText: 'Refunded' })
  ).toContainText('$20.50');

  await desk.open('Audit trail');
  await expect(desk.row('Refunded a trip').first()).toContainText(
    'Marta Solís'
  );
});

test('a driver is suspended after a bad comment, and reinstated', async ({
  desk,
  page,
  server,
}) => {
  const ana = await newPassenger(server);
  const { id } = await finishedRide(server, ana, 'cash');
  await ana.call('rateTrip', {
    id,
    rating: 1,
    comment: '<b>Drove too fast</b>',
  });
  await desk.visit(`trips/${id}`);
  await page.getByRole('link', { name: 'Rocío Hernández' }).click();
  await expect(desk.row('<b>Drove too fast</b>')).toBeVisible();

  await desk.act('Suspend');
  await desk.open('Drivers');
  await desk.tab('Suspended');
  await expect(page.getByRole('row')).toHaveCount(2);
  await desk.row('Suspended').click();
  await desk.act('Reinstate');
  await desk.sees('Offline');
});

test('a city is prepared, and stays closed while it has no streets', async ({
  desk,
  page,
}) => {
  await desk.prepareCity(
    'Mérida',
    jsonFile(squareAround({ lat: 20.97, lng: -89.62 }))
  );
  // 12 + 5 × 5.40 + 20 × 1.90
  await expect(desk.row('Auto')).toContainText('$77');
  await desk.act('Edit', { 'Base fare': '15' });
  await expect(desk.row('Auto')).toContainText('$80');

  await desk.press('Activate');
  await desk.press('Activate', page.getByRole('dialog'));
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText(
    'no streets'
  );
  await desk.press('Cancel');

  await desk.tab('Details and boundary');
  await desk.upload(
    jsonFile(squareAround({ lat: SPOTS.roma.lng, lng: SPOTS.roma.lat }))
  );
  await desk.sees('Latitude and longitude are swapped');
  await desk.fill({ 'Safety notice in Spanish': 'Usa el cinturón' });
  await desk.press('Save');
  await desk.sees('Write the notice in both languages');
  // The browser's question goes unanswered, so what was typed stays.
  await desk.open('Trips');
  await desk.fill({ 'Safety notice in English': 'Wear your seat belt' });
  await page.getByLabel('Cash').uncheck();
  await desk.press('Save');
  await expect(page.getByRole('button', { name: 'Save' })).toBeEnabled();

  // A new city has no trips to fit, so that one reply is supplied.
  const fit = { factors: Array(24).fill(2.8), tripCount: 400 };
  await page.route('**/fitted-traffic-factors', (route) =>
    route.fulfill({ json: { data: fit } })
  );
  await desk.tab('Traffic');
  await desk.press('Use the fitted ones');
  await desk.fill({ '08:00': '3,1' });
  await desk.press('Save');
  await expect(page.getByRole('button', { name: 'Save' })).toBeEnabled();
  await page.reload();
  await expect(page.getByLabel('08:00')).toHaveValue('3.1');
  await expect(page.getByLabel('09:00')).toHaveValue('2.8');
  await desk.open('Cities');
  await expect(desk.row('Mérida')).toContainText('Card, PayPal, Transfer');
});

test('a colleague is given access, signs in, and works in Spanish', async ({
  desk,
  page,
}) => {
  await desk.open('Team');
  const email = 'ivan@ohtli.example';
  await desk.act('Give access', { Name: 'Iván Ruiz', Email: email });
  const password = await page.getByRole('code').innerText();
  await desk.press('Done');
  await desk.act('Sign out');

  await desk.signIn(page.url(), { email, password: 'wrong' });
  await desk.sees('The email or the password is wrong.');
  await desk.signIn(page.url(), { email, password });
  await expect(page.getByRole('heading', { name: 'Team' })).toBeVisible();
  await desk.press('Español');
  await desk.act('Cambiar contraseña', {
    'Contraseña actual': password,
    'Contraseña nueva': 'una frase muy larga',
  });
  await desk.sees('Cambios guardados');
});
