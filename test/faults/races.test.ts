// Requests that cross, each pair many times over and with either one ahead.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { afterEach, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { LIMITS, Refused } from '@ohtli/contract';
import { assertBooksAgree, newCard } from '../support/payments';
import { newDriver, newPassenger } from '../support/people';
import { addContact } from '../support/safety';
import { stopClock } from '../support/server';
import { serverForFile } from '../support/suite';

const HEAD_STARTS_MS = [0, 0, 1, 2, 4, 6, 10, 20, 40, 80].flatMap((ms) => [
  ms,
  -ms,
]);

const server = await serverForFile();
const { db, clock } = server.ctx;
stopClock(server);
afterEach(async () => {
  await server.advance(121);
  await assertBooksAgree(server);
});

/** `done`, or the code of its refusal. */
const outcomeOf = (request) =>
  request.then(
    () => 'done',
    (error) => {
      assert.ok(error instanceof Refused && error.status < 500, error);
      return error.code;
    }
  );

/** Each run gets a passenger who pays by card, and a way to race two requests. */
function raceTest(name: string, run) {
  test(name, async (t) => {
    const seen = new Set();
    for (const ms of HEAD_STARTS_MS) {
      const after = (wait, act) =>
        outcomeOf(sleep(Math.max(0, wait)).then(act));
      async function race(one, other) {
        const outcomes = await Promise.all([after(ms, one), after(-ms, other)]);
        seen.add(outcomes.join(' and '));
        return outcomes;
      }
      const ana = await newPassenger(server);
      const order = { paymentMethodId: (await newCard(server, ana)).id };
      await run({ ana, order, race, request: () => ana.request({}, order) });
      await db.rows('update drivers set online = false');
    }
    t.diagnostic([...seen].join('; '));
  });
}

async function assertEnded({ id }, status: string, ...drivers) {
  await server.advance(1);
  assert.equal((await db.trips.findByPk(id)).status, status);
  for (const driver of drivers) {
    const { offer, trip } = await driver.call('getShift');
    assert.deepEqual([offer, trip], [null, null]);
  }
}

raceTest(
  'acceptance against her cancellation',
  async ({ ana, request, race }) => {
    const driver = await newDriver(server);
    const { id } = await request();
    const offer = await driver.nextOffer();
    const [accepted, cancelled] = await race(
      () => driver.call('acceptOffer', offer),
      () => ana.call('cancelTrip', { id, acceptedFee: 0 })
    );
    assert.match(accepted, /done|offer_closed/);
    assert.equal(cancelled, 'done');
    await assertEnded({ id }, 'cancelled_by_passenger', driver);
  }
);

raceTest(
  'acceptance at second 181 against the sweep',
  async ({ request, race }) => {
    const trip = await request();
    await server.advance(169);
    const driver = await newDriver(server);
    await server.advance(1);
    const offer = await driver.nextOffer();
    clock.aheadS += 11;
    const [accepted] = await race(
      () => driver.call('acceptOffer', offer),
      () => server.advance(0)
    );
    assert.equal(accepted, 'offer_closed');
    await assertEnded(trip, 'no_driver', driver);
  }
);

for (const nth of ['first', 'second']) {
  raceTest(
    `she and her ${nth} driver cancel at once`,
    async ({ ana, request, race }) => {
      let driver = await newDriver(server);
      const { id, tariff } = await request();
      await driver.accept();
      if (nth === 'second') {
        const first = driver;
        driver = await newDriver(server);
        await first.call('abandonTrip', { id });
        await driver.accept();
      }
      await server.advance(121);
      const [his, hers] = await race(
        () => driver.call('abandonTrip', { id }),
        () => ana.call('cancelTrip', { id, acceptedFee: tariff.baseFare })
      );
      assert.equal(hers === 'done', nth === 'first' || his !== 'done');
      const by = hers === 'done' ? 'passenger' : 'driver';
      await assertEnded({ id }, `cancelled_by_${by}`, driver);
      // She never pays for a driver who had left.
      const { cancelFee } = await ana.call('getTrip', { id });
      assert.equal(cancelFee, his === 'done' ? 0 : tariff.baseFare);
    }
  );
}

raceTest('a fifth contact against a sixth', async ({ ana, race }) => {
  const add = () => addContact(ana);
  await Promise.all(Array.from({ length: LIMITS.emergencyContacts - 1 }, add));
  assert.deepEqual((await race(add, add)).sort(), [
    'done',
    'too_many_contacts',
  ]);
  assert.equal(
    (await ana.call('listContacts')).length,
    LIMITS.emergencyContacts
  );
});

raceTest('two ratings', async ({ ana, request, race }) => {
  const driver = await newDriver(server);
  const { id } = await request();
  await driver.driveTo('completed');
  const rate = (rating) => () => ana.call('rateTrip', { id, rating });
  const outcomes = await race(rate(1), rate(2));
  assert.equal(
    (await ana.call('getTrip', { id })).rating,
    outcomes.indexOf('done') + 1
  );
  assert.deepEqual(outcomes.sort(), ['already_rated', 'done']);
});

for (const method of ['cash', 'card']) {
  raceTest(
    `deleting her account against a request by ${method}`,
    async ({ ana, order, race }) => {
      const { id: quoteId } = await ana.quote();
      if (method === 'cash') order.paymentMethodId = ana.defaultPaymentMethodId;
      const outcomes = await race(
        () => ana.call('deleteAccount'),
        () => ana.call('requestTrip', { ...order, quoteId })
      );
      const trip = await db.trips.findOne({ where: { quoteId } });
      if (trip) {
        assert.deepEqual(outcomes, ['trip_active', 'done']);
        await ana.call('cancelTrip', { id: trip.id, acceptedFee: 0 });
      } else {
        assert.equal(outcomes[0], 'done');
        assert.notEqual(outcomes[1], 'done');
      }
    }
  );
}

raceTest('two requests for different rides', async ({ ana, request, race }) => {
  assert.deepEqual((await race(request, request)).sort(), [
    'done',
    'trip_in_progress',
  ]);
  const [{ id }] = (await ana.call('listTrips')).data;
  await ana.call('cancelTrip', { id, acceptedFee: 0 });
});

raceTest(
  'Emergency against removing a contact',
  async ({ ana, request, race }) => {
    const contact = await addContact(ana);
    const { id } = await request();
    const outcomes = await race(
      () => ana.call('raiseEmergency', { id, alertId: randomUUID() }),
      () => ana.call('removeContact', contact)
    );
    await ana.call('cancelTrip', { id, acceptedFee: 0 });
    assert.deepEqual(outcomes, ['done', 'done']);
  }
);
