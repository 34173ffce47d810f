import assert from 'node:assert/strict';
import { test } from 'node:test';
import { cancelFeeAt, isBookable, isRatingOpen } from './trip-windows';

const SECOND = 1000;
const WEEK = 7 * 86_400 * SECOND;

test('cancelling is free through second 120, and then costs the base fare', () => {
  const trip = { driverAssignedAt: 0, tariff: { baseFare: 1500 } };
  assert.equal(cancelFeeAt(trip, 121 * SECOND - 1), 0);
  assert.equal(cancelFeeAt(trip, 121 * SECOND), 1500);
  assert.equal(cancelFeeAt({ ...trip, driverAssignedAt: null }, WEEK), 0);
});

test('a booking is from 30 minutes to 7 days ahead, both included', () => {
  const times = [1800 * SECOND - 1, 1800 * SECOND, WEEK, WEEK + 1];
  assert.deepEqual(
    times.map((time) => isBookable(time, 0)),
    [false, true, true, false]
  );
});

test('a rating is open for 7 days after completion', () => {
  assert.equal(isRatingOpen({ completedAt: 0 }, WEEK), true);
  assert.equal(isRatingOpen({ completedAt: 0 }, WEEK + 1), false);
  assert.equal(isRatingOpen({ completedAt: null }, 0), false);
});
