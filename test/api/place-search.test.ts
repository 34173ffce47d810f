// Finding places as people type them.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LIMITS, metresBetween } from '@ohtli/contract';
import fc from 'fast-check';
import { withExtractFile } from '../../dev/demo/map/extract-file';
import { newPassenger } from '../support/people';
import { serverForFile } from '../support/suite';
import { at, GUADALAJARA, town } from '../support/town';

const server = await withExtractFile(town().extract, (MAP_FILE) =>
  serverForFile({ MAP_FILE })
);
const ana = await newPassenger(server);

const search = (q, near = at(0, 0)) => ana.call('searchPlaces', { q, ...near });
const first = async (q, near?) => (await search(q, near))[0];

async function assertFirst(typings, name, spot?) {
  for (const q of typings) {
    const place = await first(q);
    assert.equal(place?.name, name, q);
    if (spot) assert.ok(metresBetween(place, spot) < 5, q);
  }
}

test('accents, case, abbreviations, typos and half words are forgiven', async () => {
  for (const [name, typings] of Object.entries({
    'Avenida Álvaro Obregón': [
      'alvaro obregon',
      ' AV.  ÁLVARO OBREGÓN',
      'Álvaro'.normalize('NFD'),
    ],
    'Avenida Paseo de la Reforma': ['av refor', 'refroma', 'eforma', 'ref'],
    'Avenida Insurgentes Sur': ['insurjentes', 'insurj', 'insugrente'],
    'Avenida Doctor José María Vértiz': [
      'dr vertiz',
      'bertis',
      'Dr. J. Ma. Vértiz',
    ],
    'Avenida 5 de Mayo': ['cinco de mayo', 'sinco de m', '5 de mayo'],
    'Calle Niños Héroes': ['ninos heroes', 'niños eroes', 'niñosheroes'],
    'Palacio de Bellas Artes': [
      'bellas art',
      'museo bellas artes',
      'teatro de bellas artes',
    ],
  })) {
    await assertFirst(typings, name);
  }
});

test('a kind picks the station over the street, and its entrance is not listed', async () => {
  await assertFirst(['metro xola', 'estación xola'], 'Metro Xola');
  const stations = (await search('xola')).filter(
    ({ kind }) => kind === 'station'
  );
  assert.equal(stations.length, 1);
});

test('a famous place beats a nearer namesake, and answers to its other names', async () => {
  await assertFirst(['zocalo'], 'Plaza de la Constitución');
  await assertFirst(['eje 4', 'eje cuatro sur'], 'Eje 4 Sur');
});

test('a corner is found however it is joined', async () => {
  const joints = [
    'y',
    'esq.',
    ', esquina con',
    'con',
    '&',
    '/',
    'casi esq',
    'a la altura de',
    'and',
    '',
  ];
  await assertFirst(
    [
      ...joints.map((joint) => `orizaba ${joint} álvaro obregón`),
      'orisaba y alv',
      'Orizaba y Obregón, Col. Roma, CDMX',
    ],
    'Orizaba y Av. Álvaro Obregón',
    at(200, 200)
  );
  await assertFirst(
    ['reforma e insurgentes'],
    'Av. Paseo de la Reforma y Av. Insurgentes Sur',
    at(0, 800)
  );
  await assertFirst(['calle 2 y avenida 2'], 'Calle 2 y Av. 2', at(1000, 1000));
  await assertFirst(['eje 4 y orizaba'], 'Eje 4 Sur y Orizaba', at(200, 600));
});

test('the number of a cross street is not a house number', async () => {
  const places = await search('orizaba y avenida 2');
  assert.equal(places[0].name, 'Orizaba y Av. 2');
  assert.ok(places.every(({ kind }) => kind !== 'address'));
});

test('a "y" inside a name is not a corner', async () => {
  await assertFirst(['orozco y berra'], 'Calle Orozco y Berra');
  await assertFirst(
    ['orozco y berra y chiapas'],
    'Orozco y Berra y Chiapas',
    at(800, 0)
  );
});

test('streets meet across a roundabout or a short gap, and parallel ones never', async () => {
  await assertFirst(['durango con sonora'], 'Durango y Sonora');
  await assertFirst(['colima e insurgentes'], 'Colima y Av. Insurgentes Sur');
  await assertFirst(['insurgentes y colima'], 'Av. Insurgentes Sur y Colima');
  const kinds = (await search('orizaba y vertiz')).map(({ kind }) => kind);
  assert.ok(kinds.includes('street') && !kinds.includes('corner'));
});

test('a house number on the map is exact', async () => {
  await assertFirst(
    ['Chiapas 157', 'chiapas no. 157', '157 Chiapas'],
    'Chiapas 157',
    at(300, 10)
  );
  await assertFirst(
    [
      'Orizaba #101, Col. Roma Norte, 06700 CDMX',
      'Calle Orizaba Nº 101 int. 4, Roma Nte., Cuauhtémoc, C.P. 06700 Ciudad de México, México',
      'Casa Azul, Orizaba 101\nRoma Norte',
      'orizaba ciento uno roma norte',
    ],
    'Orizaba 101',
    at(210, 100)
  );
  assert.equal((await first('Chiapas 157')).approximate, undefined);
});

test('a number that the map lacks is kept, and placed by what else is known', async () => {
  await assertFirst(['orizaba 350-b'], 'Orizaba 350-B', at(200, 600));
  await assertFirst(['xola 12 esq. vertiz'], 'Xola 12', at(600, 600));
  await assertFirst(['sonora mz 4 lt 12'], 'Sonora Mz. 4 Lt. 12');
  assert.equal((await first('orizaba 350')).approximate, true);
  await assertFirst(['5 de mayo 5'], 'Av. 5 de Mayo 5');
});

test('a street is one result, its namesakes say where they are, and none is outside the cities', async () => {
  const streets = (await search('orizaba')).filter(
    ({ kind }) => kind === 'street'
  );
  assert.deepEqual(
    streets.map(({ address }) => address),
    [
      'Roma Norte, Ciudad de México',
      'San Felipe, Ciudad de México',
      'Guadalajara',
    ]
  );
});

test('the nearest namesake is first, unless she says where', async () => {
  assert.match((await first('orizaba', at(6000, 5000))).address, /San Felipe/);
  assert.match((await first('orizaba', GUADALAJARA)).address, /Guadalajara/);
  for (const q of [
    'orizaba san felipe',
    'orizaba 7 col. san felipe',
    'Orizaba 101, San Felipe',
    'orizaba 101 san felipe',
  ])
    assert.match((await first(q)).address, /San Felipe/, q);
  assert.match((await first('orizaba gdl')).address, /Guadalajara/);
  await assertFirst(['farmacia guadalajara'], 'Farmacia Guadalajara');
});

test('saying where she stands by a place finds only that place', async () => {
  const plain = await search('parque españa');
  for (const where of ['Frente al', 'afuera del', 'a un lado del', 'atrás del'])
    assert.deepEqual(await search(`${where} parque españa`), plain, where);
});

test('search works without her position', async () => {
  assert.equal((await first('parque espana', {})).name, 'Parque España');
});

test('any text gets a short list, and nonsense an empty one', async () => {
  for (const q of ['', '???', 'xyzzy', "'); --", '🚕'])
    assert.deepEqual(await search(q), [], q);
  const pieces = fc.constantFrom(
    'orizaba',
    'y',
    'col.',
    ',',
    '#',
    '2',
    '9'.repeat(30),
    '06700',
    'de',
    'cdmx',
    '%'
  );
  const texts = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc
      .array(pieces, { maxLength: 60 })
      .map((all) => all.join(' ').slice(0, LIMITS.searchLength))
  );
  await fc.assert(
    fc.asyncProperty(texts, async (q) => (await search(q)).length <= 8),
    { seed: 1 }
  );
});
