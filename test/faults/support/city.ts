// Signs up the people of a fault run on a calm day, and starts its servers.
import { openDatabase } from '@ohtli/api/database/connection';
import { startDevServer } from '../../../dev/server/dev-server';
import {
  answerAt,
  employ,
  methodOfKind,
  newCard,
} from '../../support/payments';
import { newDriver, newPassenger } from '../../support/people';
import { addContact } from '../../support/safety';
import { testDatabase } from '../../support/server';
import { Cluster } from './cluster';
import { startOutside } from './outside';
import { ridingPassenger, workingDriver } from './people';

const card = (outcome) => (server, ana) => newCard(server, ana, outcome);
const standing = (kind) => (_server, ana) => methodOfKind(ana, kind);

export const METHODS = {
  cash: standing('cash'),
  transfer: standing('transfer'),
  company: (server, ana) => employ(server, ana, `Empresa ${ana.id}`),
  card: card('approve'),
  'declined card': card('decline'),
  'card with 3-D Secure': card('challenge'),
  'card that bounces': card('bounce'),
  async paypal(_server, { call }) {
    const { id, url } = await call('beginPaymentSetup', { kind: 'paypal' });
    await answerAt(url);
    return call('finishPaymentSetup', { setupId: id });
  },
};

async function equippedPassenger(server) {
  const ana = await newPassenger(server);
  const email = `${ana.id}@ohtli.example`;
  await ana.call('saveProfile', { email });
  const methods = {};
  for (const [name, add] of Object.entries(METHODS))
    methods[name] = await add(server, ana);
  return { token: ana.token, email, methods, contact: await addContact(ana) };
}

export async function openCity(size: { passengers: number; drivers: number }) {
  const { environment, discard } = await testDatabase();
  const outside = await startOutside(
    environment.DATABASE_URL,
    () => cluster.url
  );

  const calm = {
    ...(await startDevServer({ ...environment, ...outside.paypal.settings })),
    environment,
  };
  const several = (length, make) =>
    Promise.all(Array.from({ length }, () => make(calm)));
  const cluster = new Cluster({ ...environment, ...outside.settings });
  const [accounts, hired] = await Promise.all([
    several(size.passengers, equippedPassenger),
    several(size.drivers, newDriver),
    cluster.start(),
  ]);
  await calm.close();

  const db = await openDatabase(environment.DATABASE_URL);
  const plans = new Map();
  const passengers = accounts.map((each) => ridingPassenger(cluster, each));
  const drivers = hired.map((each) => workingDriver(cluster, each, plans));
  const everyone = [...passengers, ...drivers];

  async function close() {
    for (const person of everyone) person.leave();
    cluster.stop();
    await outside.close();
    await db.close();
    await discard();
  }
  return {
    environment,
    db,
    cluster,
    outside,
    plans,
    passengers,
    everyone,
    close,
  };
}
