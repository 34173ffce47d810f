import { readFile } from 'node:fs/promises';
import { finishedRide, statementOf } from '../support/operator';
import { methodOfKind } from '../support/payments';
import { newPassenger } from '../support/people';
import { expect, test } from './support/console-fixtures';

test('a statement is previewed and applied, and a short deposit is settled by hand', async ({
  desk,
  page,
  server,
}) => {
  const ana = await newPassenger(server, { name: 'Elena Ríos' });
  await finishedRide(server, ana, 'transfer');
  await finishedRide(server, ana, 'transfer');
  const [exact, short] = await ana.call('listDues');
  const file = statementOf(server, [
    [exact.transfer.reference, exact.amount],
    [short.transfer.reference, 5000],
    ['5012027', 999],
  ]);

  await desk.open('Transfers');
  await desk.upload(file);
  await expect(desk.row(exact.transfer.reference)).toContainText('Matches');
  await desk.press('Apply');
  await desk.sees('Trips paid: 1');

  await desk.act('Dismiss', {}, desk.row('Unknown reference'));
  await desk.press('Assign', desk.row('Wrong amount'));
  await page.getByRole('radio', { name: 'Elena Ríos' }).check();
  await desk.press('Assign', page.getByRole('dialog'));
  await desk.sees('No deposit is waiting for review.');

  await desk.upload(file);
  await desk.sees('It has nothing new to apply.');

  await desk.upload(
    Buffer.from('Fecha,Concepto,Abono\n1/5/2026,a,1\n1/6/2026,b,2')
  );
  await desk.press('Month / day / year');
  await desk.sees('Movements up to Jan 6, 2026');

  await desk.tab('To collect');
  await desk.row('Elena Ríos').click();
  await desk.act('Waive');
  await desk.sees('Waived');
  expect(await ana.call('listDues')).toEqual([]);
});

test('a lead becomes an account, which an employee uses, and its month is exported', async ({
  desk,
  page,
  server,
}) => {
  const ana = await newPassenger(server, { name: 'Sofía Lara' });
  await ana.call('submitCompanyLead', {
    companyName: 'Textiles del Bajío',
    contactName: ana.name,
    contactEmail: 'sofia@textiles.example',
    fleetSize: 40,
  });
  await desk.open('Companies');
  await desk.tab('Leads');
  await desk.act('Open account', {}, desk.row('Textiles del Bajío'));
  await desk.act('Link employee', { Phone: ana.phone });
  const trip = await finishedRide(server, ana, 'corporate');

  const download = page.waitForEvent('download');
  await desk.press('Download CSV');
  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv).toMatch(
    new RegExp(`^\ufefftrip_id,.*\r\n${trip.id},.*Sofía Lara`)
  );

  await desk.act('Unlink', {}, desk.row('Sofía Lara'));
  expect(await methodOfKind(ana, 'corporate')).toBeUndefined();
});

test('a ticket is answered and closed, and she gets the answer', async ({
  desk,
  page,
  server,
}) => {
  const ana = await newPassenger(server);
  const { id, number } = await ana.call('createTicket', {
    topic: 'lost_item',
    message: 'Olvidé mi paraguas',
  });
  await desk.open('Support');
  await page.getByRole('searchbox').fill(`#${number}`);
  await expect(page).toHaveURL(/q=/);
  await desk.row('Olvidé mi paraguas').click();

  await desk.fill({ Answer: 'Ya lo tenemos en la oficina' });
  await desk.press('Send');
  await desk.sees('Answered');
  await expect(page.getByLabel('Answer')).toBeEmpty();
  await desk.act('Close ticket');
  expect(await ana.call('getTicket', { id })).toMatchObject({
    status: 'closed',
    replies: [{ author: 'operator', message: 'Ya lo tenemos en la oficina' }],
  });
});
