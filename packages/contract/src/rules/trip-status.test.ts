import assert from 'node:assert/strict';
import { test } from 'node:test';
import { canMove, hasEnded, TRIP_STATUSES } from './trip-status';

const from = (status) => TRIP_STATUSES.filter((to) => canMove(status, to));
const into = (status) => TRIP_STATUSES.filter((at) => canMove(at, status));

test('the only way to complete is through each step in order', () => {
  assert.deepEqual(into('completed'), ['in_progress']);
  assert.deepEqual(into('in_progress'), ['driver_arrived']);
  assert.deepEqual(into('driver_arrived'), ['driver_assigned']);
  assert.deepEqual(into('driver_assigned'), ['searching']);
});

test('a ride that has started cannot be cancelled', () => {
  assert.deepEqual(from('in_progress'), ['completed']);
});

test('a trip has four endings', () => {
  assert.deepEqual(TRIP_STATUSES.filter(hasEnded), [
    'completed',
    'cancelled_by_passenger',
    'cancelled_by_driver',
    'no_driver',
  ]);
});
