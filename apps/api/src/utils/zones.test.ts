import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addSeconds,
  instantOf,
  offsetAt,
  WAITS,
  wallTimeAt,
} from '@ohtli/contract';
import fc from 'fast-check';
import { clockOf, utcOffsetMin } from './zones';

const booked = (zone, today, wallTime) =>
  instantOf(
    clockOf(`America/${zone}`, new Date(today)),
    new Date(`${wallTime}Z`)
  )?.toISOString();

test("15 July at 08:00 is each city's own eight o'clock", () => {
  const at = (zone) => booked(zone, '2027-07-12', '2027-07-15T08:00');
  assert.equal(at('Mexico_City'), '2027-07-15T14:00:00.000Z');
  assert.equal(at('Cancun'), '2027-07-15T13:00:00.000Z');
  assert.equal(at('Tijuana'), '2027-07-15T15:00:00.000Z');
});

test("a booking across Tijuana's clock changes keeps its hour", () => {
  const spring = (time) =>
    booked('Tijuana', '2027-03-10', `2027-03-14T${time}`);
  assert.equal(spring('01:59'), '2027-03-14T09:59:00.000Z');
  assert.equal(spring('02:30'), undefined);
  assert.equal(spring('03:00'), '2027-03-14T10:00:00.000Z');

  const autumn = (time) =>
    booked('Tijuana', '2027-11-03', `2027-11-07T${time}`);
  assert.equal(autumn('01:30'), '2027-11-07T08:30:00.000Z');
  assert.equal(autumn('08:00'), '2027-11-07T16:00:00.000Z');
});

test('the offsets sent to a phone are right for the whole booking window', () => {
  const zones = fc.constantFrom(
    'America/Tijuana',
    'America/Ciudad_Juarez',
    'America/Matamoros',
    'America/Mexico_City'
  );
  const days = fc.date({
    min: new Date('2027-01-01'),
    max: new Date('2029-01-01'),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(
      zones,
      days,
      fc.nat(WAITS.bookingLatest),
      (zone, now, aheadS) => {
        const clock = clockOf(zone, now);
        const then = addSeconds(now, aheadS);
        assert.equal(offsetAt(clock, then), utcOffsetMin(zone, then));
        const shown = wallTimeAt(clock, then);
        assert.deepEqual(wallTimeAt(clock, instantOf(clock, shown)), shown);
      }
    ),
    { seed: 1, numRuns: 1000 }
  );
});
