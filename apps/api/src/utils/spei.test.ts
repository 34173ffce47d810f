import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isClabe, newReference } from './spei';

const CLABE = '012180000000000015';

test('any one wrong digit spoils a CLABE', () => {
  for (let at = 0; at < 18; at++) {
    for (const digit of '0123456789') {
      const typed = CLABE.slice(0, at) + digit + CLABE.slice(at + 1);
      assert.equal(isClabe(typed), typed === CLABE, typed);
    }
  }
  for (const typed of ['', `${CLABE}0`]) assert.equal(isClabe(typed), false);
});

test('a reference is seven digits that spell no date', () => {
  const dates = new Set();
  for (let day = 0; day < 3660; day++) {
    const [y, m, d] = new Date(Date.UTC(2027, 0, day))
      .toISOString()
      .slice(2, 10)
      .split('-');
    dates.add(d + m + y).add(y + m + d);
  }
  for (let count = 0; count < 20_000; count++) {
    const reference = newReference();
    assert.match(reference, /^[1-9]\d{6}$/);
    assert.ok(
      !dates.has(reference.slice(1)) && !dates.has(reference.slice(0, 6)),
      reference
    );
  }
});
