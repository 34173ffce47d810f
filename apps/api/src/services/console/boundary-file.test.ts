import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { Refusal } from '../../errors/refusal';
import { readBoundary } from './boundary-file';

const ringAt = (lng, lat) => [
  [lng, lat],
  [lng + 0.1, lat],
  [lng, lat + 0.1],
  [lng, lat],
];
const RING = ringAt(-99.2, 19.4);
const polygon = (...coordinates) => ({ type: 'Polygon', coordinates });
const feature = (geometry) => ({
  type: 'Feature',
  properties: { nom: 'Tláhuac' },
  geometry,
});
const read = (value) =>
  readBoundary(Buffer.from(JSON.stringify(value))).coordinates;

test('every polygon of a collection joins the boundary, holes and all', () => {
  const [island, hole] = [ringAt(-117.3, 32.4), ringAt(-99.19, 19.41)];
  const features = [
    feature({ type: 'MultiPolygon', coordinates: [[RING, hole]] }),
    feature({ type: 'Point', coordinates: RING[0] }),
    feature(null),
    feature({ type: 'GeometryCollection', geometries: [polygon(island)] }),
  ];
  assert.deepEqual(read({ type: 'FeatureCollection', features }), [
    [RING, hole],
    [island],
  ]);
});

test('altitudes are dropped, and an open ring is closed', () => {
  assert.deepEqual(
    read(polygon(RING.slice(0, 3).map((point) => [...point, 2240]))),
    [[RING]]
  );
});

test('it reads a file however Windows encodes it', () => {
  const text = JSON.stringify(feature(polygon(RING)));
  for (const file of [
    Buffer.from(`\ufeff${text}`),
    Buffer.from(`\ufeff${text}`, 'utf16le'),
    Buffer.from(text, 'latin1'),
  ]) {
    assert.deepEqual(readBoundary(file).coordinates, [[RING]]);
  }
});

test('a refusal names its cause', () => {
  const faults = [
    ['boundary_swapped', polygon(ringAt(19.4, -99.2))],
    // Swapped, Cancún is still a place on earth.
    ['boundary_swapped', polygon(ringAt(21.1, -86.9))],
    ['boundary_projected', polygon(ringAt(2_800_000, 829_000))],
    ['boundary_projected', polygon(ringAt(-11_040_000, 2_200_000))],
    ['boundary_abroad', polygon(ringAt(99.2, 19.4))],
    [
      'boundary_without_area',
      feature({ type: 'LineString', coordinates: RING }),
    ],
    ['boundary_malformed', polygon(RING.slice(0, 2))],
    ['boundary_malformed', polygon(RING.map((point) => point.map(String)))],
  ];
  for (const [code, value] of faults)
    assert.throws(() => read(value), { code });
  assert.throws(() => readBoundary(Buffer.from('<kml/>')), {
    code: 'boundary_not_geojson',
  });
});

test('no JSON does worse than get refused', () => {
  const geometry = fc.record({
    type: fc.constantFrom('Polygon', 'MultiPolygon', 'FeatureCollection'),
    coordinates: fc.jsonValue(),
    features: fc.jsonValue(),
  });
  fc.assert(
    fc.property(fc.oneof(fc.jsonValue(), geometry), (value) =>
      assert.throws(() => read(value), Refusal)
    ),
    { seed: 7 }
  );
});
