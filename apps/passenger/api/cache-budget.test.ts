import assert from 'node:assert/strict';
import { test } from 'node:test';
import { withinBudget } from './cache-budget';

const query = (queryKey, data, dataUpdatedAt = 0) => ({
  queryKey,
  state: { data, dataUpdatedAt },
});
const saved = (queries) =>
  withinBudget({ clientState: { queries } }).clientState.queries;
const upTo = (count) => [...Array(count).keys()];

test('only the latest of a kind are saved, and they crowd out no other kind', () => {
  const trips = upTo(100).map((n) => query(['trip', n], {}, n + 1));
  assert.deepEqual(
    saved([query(['profile'], {}), ...trips]).map(({ queryKey }) => queryKey),
    [...upTo(30).map((n) => ['trip', 99 - n]), ['profile']]
  );
});

test('a long list is saved from its start, and stays whole in memory', () => {
  const list = { pages: upTo(40), pageParams: upTo(40) };
  const [{ state }] = saved([query(['trips'], list)]);
  assert.deepEqual(state.data, { pages: upTo(5), pageParams: upTo(5) });
  assert.equal(list.pages.length, 40);
});
