// Importing a map: what it makes, and what it refuses without harm.
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { readdir } from 'node:fs/promises';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { VectorTile } from '@mapbox/vector-tile';
import { hasStreets } from '@ohtli/api/maps/coverage';
import { importMap } from '@ohtli/api/maps/import/import-map';
import { PbfReader } from 'pbf';
import { box } from '../../dev/demo/cities';
import { withExtractFile } from '../../dev/demo/map/extract-file';
import { encodeExtract } from '../../dev/demo/map/pbf-writer';
import { prepareDatabase } from '../../dev/server/prepare';
import { newPassenger } from '../support/people';
import { serverForFile } from '../support/suite';
import { at, town } from '../support/town';

const { nodes, ways, extract } = town();
const server = await withExtractFile(extract, (MAP_FILE) =>
  serverForFile({ MAP_FILE })
);
const { MAP_DIR } = server.environment;
const ana = await newPassenger(server);

const importFiles = (...files) =>
  importMap(server.ctx.db, MAP_DIR, files, () => {});
const runCommand = (file) =>
  promisify(execFile)('npm', ['run', '-s', 'map:import', '--', file], {
    env: server.environment,
  });

const storedMap = async () => ({
  graphs: await readdir(MAP_DIR),
  rows: await server.ctx.db.rows(`select (select max(serial) from map_imports),
    (select count(*) from places) as places, (select count(*) from map_tiles) as tiles`),
});

async function assertServes() {
  const [{ lat, lng, name }] = await ana.call('searchPlaces', {
    q: 'bellas artes',
  });
  const quote = await ana.quote({
    pickup: { ...at(0, 0), address: 'Aquí' },
    dropoff: { lat, lng, address: name },
  });
  assert.ok(Math.abs(quote.distanceM - 1100) < 20);
}

async function drawnAt(z, layer) {
  const { lat, lng } = at(500, 500);
  const x = Math.floor((lng / 360 + 0.5) * 2 ** z);
  const y = Math.floor(
    (0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / 2 / Math.PI) * 2 ** z
  );
  const reply = await fetch(`${server.url}/tiles/${z}/${x}/${y}.mvt`);
  const features = new VectorTile(new PbfReader(await reply.arrayBuffer()))
    .layers[layer];
  return Array.from({ length: features.length }, (_, index) =>
    Object.values(features.feature(index).properties).join(' ')
  );
}

test('tiles join a street into one line, and leave small ones out from afar', async () => {
  const roads = await drawnAt(12, 'roads');
  assert.equal(roads.filter((road) => road === 'major Xola').length, 1);
  assert.ok(roads.includes('minor Calle Chiapas'));
  assert.ok(!(await drawnAt(10, 'roads')).includes('minor Calle Chiapas'));
  assert.deepEqual(await drawnAt(12, 'areas'), ['park']);
  const labels = await drawnAt(12, 'labels');
  for (const label of [
    'neighbourhood Roma Norte',
    'station Metro Xola',
    'landmark Parque España',
  ])
    assert.ok(labels.includes(label), label);
});

const withoutGuadalajara = town({ withGuadalajara: false }).extract;

for (const [what, bytes, message] of [
  ['an empty file', Buffer.alloc(0), /is empty/],
  [
    'XML',
    Buffer.from('<?xml version="1.0"?>\n<osm></osm>'),
    /is XML.*osmium cat/,
  ],
  [
    'another kind of file',
    Buffer.from('lat,lng\n19.4,-99.1'),
    /not an OpenStreetMap extract/,
  ],
  ['a truncated file', extract.subarray(0, -20), /cut short/],
  ['a damaged file', Buffer.from(extract).fill(7, 200, 260), /damaged/],
  [
    'an unsorted file',
    encodeExtract(nodes.toReversed(), ways),
    /not sorted.*osmium sort/,
  ],
  ['a file with no streets', encodeExtract(nodes, []), /no streets for cars/],
  ['a file with no nodes', encodeExtract([], ways), /no streets for cars/],
  [
    'a map that strands an active city',
    withoutGuadalajara,
    /no streets in Guadalajara,/,
  ],
]) {
  test(`${what} is refused, and the old map stays`, async () => {
    const before = await storedMap();
    await assert.rejects(withExtractFile(bytes, importFiles), message);
    assert.deepEqual(await storedMap(), before);
    await assertServes();
  });
}

test('extracts that use one id for different nodes are refused together', async () => {
  const elsewhere = encodeExtract(
    nodes.map((node) => ({ ...node, lat: node.lat + 1 })),
    ways
  );
  await assert.rejects(
    withExtractFile(extract, (one) =>
      withExtractFile(elsewhere, (other) => importFiles(one, other))
    ),
    /cannot be imported together/
  );
});

test('the command shows its progress, or fails with one line', async () => {
  const { stdout } = await withExtractFile(extract, runCommand);
  assert.match(stdout, /Reading.*routes.*places.*tiles.*Done/s);
  await assertServes();
  await assert.rejects(runCommand('missing.osm.pbf'), {
    code: 1,
    stderr: /^Cannot read missing.osm.pbf.*\n$/,
  });
});

test('streets in a hole of a boundary are not inside it', async () => {
  const [around] = box(-99.2, 19.3, -99.13, 19.44).coordinates;
  const [hole] = box(-99.19, 19.35, -99.135, 19.43).coordinates;
  const [atSea] = box(-95, 20, -94, 21).coordinates;
  const has = (...coordinates) =>
    hasStreets(server.ctx.db, { type: 'MultiPolygon', coordinates });
  assert.equal(await has([atSea], [around]), true);
  assert.equal(await has([atSea], [around, hole]), false);
});

test('in development, the demo cities follow MAP_FILE there and back', async () => {
  for (const [bytes, active] of [
    [withoutGuadalajara, ['Ciudad de México']],
    [extract, ['Ciudad de México', 'Guadalajara']],
  ]) {
    await withExtractFile(bytes, (MAP_FILE) =>
      prepareDatabase({ ...server.environment, MAP_FILE })
    );
    await assertServes();
    await server.restart();
    assert.deepEqual(
      server.ctx.cities.active.map(({ name }) => name),
      active
    );
    await assertServes();
  }
});
