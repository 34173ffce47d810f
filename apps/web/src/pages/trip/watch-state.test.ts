import assert from 'node:assert/strict';
import { test } from 'node:test';
import { withNews } from './watch-state';

const at = (second: number) => ({ at: new Date(second * 1000).toISOString() });
const moved = (second: number) => ({ type: 'position', position: at(second) });
const failed = (code: string) => ({ type: 'failed', code });
const view = (
  version: number,
  status: string,
  second: number,
  plate = 'A'
) => ({
  type: 'shared',
  shared: { version, status, position: at(second), driver: { plate } },
});
const after = (...news) => news.reduce(withNews, {});

test('an older version or position never replaces a newer', () => {
  const { trip } = after(
    view(5, 'in_progress', 10),
    moved(12),
    moved(11),
    view(4, 'driver_arrived', 13),
    view(6, 'in_progress', 10)
  );
  assert.deepEqual([trip.version, trip.position], [6, at(12)]);
});

test("a new driver's car never takes the position of the one before", () => {
  const { trip } = after(
    view(3, 'driver_assigned', 20),
    view(5, 'driver_assigned', 15, 'B')
  );
  assert.deepEqual(trip.position, at(15));
});

test('the car stays put once the trip has ended', () => {
  assert.deepEqual(
    after(view(7, 'completed', 30), moved(31)).trip.position,
    at(30)
  );
});

test('a lost connection keeps the trip, and a closed link drops it for good', () => {
  const riding = view(5, 'in_progress', 10);
  assert.equal(after(riding, failed('server_fault')).trip.version, 5);
  assert.deepEqual(after(riding, failed('link_unavailable'), riding), {
    closure: 'link_unavailable',
  });
});
