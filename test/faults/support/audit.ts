// What must be true once the faults have passed.
import assert from 'node:assert/strict';
import { netPaid } from '@ohtli/api/services/payments/ledger';
import { totalOf } from '@ohtli/contract';
import { eventually } from '../../support/assertions';
import { tokenIn } from '../../support/safety';
import { LOST_CONNECTION, PATIENCE_MS } from './cluster';

const UNFINISHED = `
  select id, status as state from trips where ended_at is null
  union all select id, status from offers where status = 'open'
  union all select id, state from holds where state not in ('captured', 'released')
  union all select id, data->>'name' from pgboss.job`;

/** The job queue keeps real time, so its waits are cut short here. */
export async function allWorkDone({ db, outside }) {
  await db.rows(
    `update pgboss.job set started_on = started_on - expire_in where state = 'active'`
  );
  let unfinished;
  await eventually(async () => {
    await db.rows(
      `update pgboss.job set start_after = now() where start_after > now()`
    );
    if (unfinished?.some(({ state }) => state === 'capturing'))
      await outside.paypal.decidePending('yes');
    const wasQuiet = outside.isQuiet();
    unfinished = await db.rows(UNFINISHED);
    return wasQuiet && unfinished.length === 0;
  }, PATIENCE_MS).finally(() => assert.deepEqual(unfinished, []));
}

const DOUBLE_BOOKINGS = `
  with stints as (
    select driver_id, trip_id, at as began, (
      select min(at) from trip_events later
      where later.trip_id = e.trip_id and later.version > e.version
        and later.status not in ('driver_arrived', 'in_progress')) as ended
    from trip_events e where status = 'driver_assigned')
  select a.driver_id, a.trip_id from stints a join stints b
    on a.driver_id = b.driver_id and a.trip_id <> b.trip_id
    and a.began < b.ended and b.began < a.ended`;

export async function assertNoDriverHadTwo({ db }) {
  assert.deepEqual(await db.rows(DOUBLE_BOOKINGS), []);
}

/** What was paid and what is still due add up to the price, trip by trip. */
export async function assertEachTripPaidOnce({ db }) {
  const [trips, entries, dues] = await Promise.all(
    [db.trips, db.ledger, db.dues].map((table) => table.findAll({ raw: true }))
  );
  for (const trip of trips) {
    const isIts = ({ tripId }) => tripId === trip.id;
    const due = dues.find(isIts)?.amount ?? 0;
    assert.equal(netPaid(entries.filter(isIts)) + due, totalOf(trip), trip.id);
  }
}

/** `seen` is the trip as her socket last showed it. */
export async function assertRideKept(city, passenger, seen, { story }) {
  const { db, outside, environment } = city;
  const kept = await db.trips.findByPk(seen.id);
  for (const field of ['status', 'fare', 'cancelFee', 'driverId'])
    assert.equal(kept[field], seen[field], `${field} of ${seen.id}`);

  const assertTold = (inbox, to) =>
    assert.ok(
      inbox.sentTo(to).some(({ text }) => text.includes(seen.id)),
      `${to} never heard of ${seen.id}`
    );
  if (totalOf(seen) > 0) assertTold(outside.mail, passenger.email);
  if (story !== 'she presses Emergency') return;

  assertTold(outside.sms, environment.OPERATOR_PHONE);
  assertTold(outside.mail, environment.OPERATOR_EMAIL);
  // A text may arrive twice, and each emergency has a link of its own.
  const { id: contactId, phone } = passenger.contact;
  const texts = outside.sms.sentTo(phone);
  assert.equal(await db.shareLinks.count({ where: { tripId: seen.id } }), 1);
  assert.equal(
    new Set(texts.map(({ text }) => tokenIn(text))).size,
    await db.shareLinks.count({ where: { contactId } })
  );
}

// After a commit that was cut, dispatch looks for a trip that may not exist.
const isFromACut = ({ msg, err }) =>
  LOST_CONNECTION.test(err.message) ||
  (msg === 'Dispatch failed' && err.message === 'not_found');

/** A deadlock or a broken constraint would otherwise hide behind a retry. */
export function assertOnlyConnectionsFailed({ cluster }) {
  assert.deepEqual(
    cluster.errors.filter((error) => !isFromACut(error)),
    []
  );
}
