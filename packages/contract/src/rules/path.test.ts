import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { shortestTurn } from './geo';
import { encodeLine, RoutePath } from './path';

const start = { lat: 19.4, lng: -99.16 };
const corner = { lat: 19.41, lng: -99.16 };
const end = { lat: 19.41, lng: -99.15 };
const path = new RoutePath(encodeLine([start, corner, end]));

test('a car placed along a route is found at the same distance', () => {
  fc.assert(
    fc.property(fc.nat(Math.floor(path.lengthM)), (metres) => {
      const { alongM, offM } = path.locate(path.at(metres));
      assert.ok(Math.abs(alongM - metres) < 0.5 && offM < 0.5);
    }),
    { seed: 1 }
  );
});

test('a car is found again however far it is from where it last was', () => {
  const steps = Array.from({ length: 60 }, (_, step) => ({
    lat: start.lat + Math.ceil(step / 2) * 0.001,
    lng: start.lng + Math.floor(step / 2) * 0.001,
  }));
  const stairs = new RoutePath(encodeLine(steps));
  const anywhere = fc.nat(Math.floor(stairs.lengthM));
  fc.assert(
    fc.property(anywhere, anywhere, (metres, lastAlongM) => {
      const { alongM } = stairs.locate(stairs.at(metres), lastAlongM);
      assert.ok(Math.abs(alongM - metres) < 0.5);
    }),
    { seed: 1 }
  );
});

test('a car faces along its street, and stops at the end', () => {
  assert.equal(path.at(100).heading, 0);
  assert.deepEqual(path.at(99_999), { ...end, heading: 90 });
});

test('what is ahead leaves out the corners already turned', () => {
  assert.deepEqual(path.ahead(path.at(100)).slice(1), [corner, end]);
  assert.deepEqual(path.ahead(path.at(1500)).slice(1), [end]);
});

test('a car turns the short way round', () => {
  assert.equal(shortestTurn(350, 10), 20);
  assert.equal(shortestTurn(730, 350), -20);
});
