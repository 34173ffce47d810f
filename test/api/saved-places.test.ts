import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LIMITS } from '@ohtli/contract';
import { SPOTS } from '../../dev/demo/spots';
import { refusal } from '../support/assertions';
import { newPassenger } from '../support/people';
import { serverForFile } from '../support/suite';

const server = await serverForFile();

const save = (her, kind: string, name?: string, point = SPOTS.roma) =>
  her.call('savePlace', { kind, name, point });

test('home and work come first, and saving one again moves it', async () => {
  const ana = await newPassenger(server);
  await save(ana, 'other', 'Gimnasio');
  await save(ana, 'work');
  await save(ana, 'other', 'Ángel');
  await save(ana, 'home');
  await save(ana, 'home', 'Mi depa', SPOTS.delValle);
  const places = await ana.call('listSavedPlaces');
  assert.deepEqual(
    places.map(({ kind, name }) => name || kind),
    ['home', 'work', 'Ángel', 'Gimnasio']
  );
  assert.deepEqual(places[0].point, SPOTS.delValle);
  await refusal(save(ana, 'other', ' '), 'place_unnamed');
});

test('named places stop at their limit, even when saved at once', async () => {
  const ana = await newPassenger(server);
  await Promise.allSettled(
    Array.from({ length: LIMITS.namedPlaces + 3 }, (_, n) =>
      save(ana, 'other', `Lugar ${n}`)
    )
  );
  await refusal(save(ana, 'other', 'Uno más'), 'too_many_places');
  await save(ana, 'home');
  assert.equal(
    (await ana.call('listSavedPlaces')).length,
    LIMITS.namedPlaces + 1
  );
});

test('only she can see or remove her places', async () => {
  const [ana, eva] = [await newPassenger(server), await newPassenger(server)];
  const { id } = await save(ana, 'home');
  assert.deepEqual(await eva.call('listSavedPlaces'), []);
  await refusal(eva.call('removeSavedPlace', { id }), 'not_found');
  await ana.call('removeSavedPlace', { id });
  assert.deepEqual(await ana.call('listSavedPlaces'), []);
});
