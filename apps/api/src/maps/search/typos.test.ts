// Any one slip of the thumb still finds its word.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { closeWords } from './typos';

const found = (words, typed, edits, editsToStart = -1) =>
  closeWords(words, typed, { edits, editsToStart }).map(
    ({ index }) => words[index]
  );

test('a letter added, dropped, changed or swapped anywhere is forgiven', () => {
  const word = fc.stringMatching(/^[a-d]{3,7}$/);
  fc.assert(
    fc.property(
      fc.uniqueArray(word, { minLength: 1 }),
      fc.nat(),
      (words, number) => {
        const [meant] = words;
        const cut = number % meant.length;
        const [head, tail] = [meant.slice(0, cut), meant.slice(cut)];
        const slips = [
          `c${tail}`,
          tail.slice(1),
          `c${tail.slice(1)}`,
          tail.replace(/(.)(.)/, '$2$1'),
        ];
        return slips.every((slip) =>
          found(words.toSorted(), head + slip, 1).includes(meant)
        );
      }
    ),
    { seed: 1 }
  );
});

test('words farther off are left out, and beginnings count only if asked', () => {
  const words = ['insula', 'insurgente', 'insurgentes', 'reforma'];
  assert.deepEqual(found(words, 'insurjentes', 1), ['insurgentes']);
  assert.deepEqual(found(words, 'insurjentes', 2), [
    'insurgente',
    'insurgentes',
  ]);
  assert.deepEqual(found(words, 'refro', 1), []);
  assert.deepEqual(found(words, 'refro', 1, 1), ['reforma']);
});
