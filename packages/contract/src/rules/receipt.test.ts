import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { fareFor } from './fare';
import { decimalPesos, exactPesos, receiptOf } from './receipt';

const ride = fc.record({
  tariff: fc.record({
    baseFare: fc.nat(5000),
    perKm: fc.nat(2000),
    perMin: fc.nat(900),
    minFare: fc.nat(15_000),
  }),
  distanceM: fc.nat(80_000),
  durationS: fc.nat(10_000),
});

test("a receipt's lines add up to the fare, with at most half a peso of rounding", () => {
  fc.assert(
    fc.property(ride, (terms) => {
      const fare = fareFor(terms.tariff, terms);
      const { lines, total } = receiptOf({
        ...terms,
        fare,
        status: 'completed',
        cancelFee: 0,
      });
      assert.equal(total, fare);
      assert.equal(
        lines.reduce((sum, { amount }) => sum + amount, 0),
        fare
      );
      const rounding = lines.find(({ name }) => name.en === 'Rounding');
      assert.ok(Math.abs(rounding?.amount ?? 0) <= 51);
    }),
    { seed: 1, numRuns: 500 }
  );
});

test('a cancelled trip shows only its fee, with the IVA inside it', () => {
  assert.deepEqual(
    receiptOf({
      status: 'cancelled_by_passenger',
      fare: 9000,
      cancelFee: 1160,
    }),
    {
      lines: [
        {
          name: { es: 'Cargo por cancelación', en: 'Cancellation fee' },
          amount: 1160,
        },
      ],
      total: 1160,
      iva: 160,
    }
  );
});

test('an amount is written to the centavo', () => {
  assert.deepEqual([7400, 125_050, -5].map(exactPesos), [
    '$74.00',
    '$1,250.50',
    '-$0.05',
  ]);
  fc.assert(
    fc.property(
      fc.nat(100_000_000),
      (centavos) => Number(decimalPesos(centavos).replace('.', '')) === centavos
    ),
    { seed: 1, numRuns: 2000 }
  );
});
