import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { centavosIn } from './typed-amount';

test('an amount reads the same as any locale or ledger writes it', () => {
  const spelling = fc.record({
    centavos: fc.integer({ min: -1e9, max: 1e9 }),
    locale: fc.constantFrom('es-MX', 'en-US', 'es-ES', 'fr-FR', 'de-CH'),
    currencySign: fc.constantFrom('standard', 'accounting'),
    useGrouping: fc.boolean(),
  });
  fc.assert(
    fc.property(spelling, ({ centavos, locale, ...options }) => {
      const text = (centavos / 100).toLocaleString(locale, {
        style: 'currency',
        currency: 'MXN',
        ...options,
      });
      assert.equal(centavosIn(text), centavos, text);
    }),
    { seed: 7, numRuns: 300 }
  );
});

test('decimals may be left off', () => {
  assert.deepEqual(
    ['74', '1,250', '6.2', '6,2', '.50', '118-'].map(centavosIn),
    [7400, 125_000, 620, 620, 50, -11_800]
  );
});

test('what could be two amounts, or none, is not guessed at', () => {
  for (const text of [
    '1.250',
    '0,125',
    '12,34,56',
    '1e3',
    '74 pesos',
    '.',
    '-',
    '',
  ]) {
    assert.equal(centavosIn(text), null, text);
  }
});
