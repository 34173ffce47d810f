// Every way to write a name comes down to the same words.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { wordsOf } from './words';

for (const [words, ...spellings] of [
  ['calzada general anaya', 'Calz. Gral. Anaya', 'CALZADA  GENERAL\u00a0ANAYA'],
  ['1 de mayo', '1º de Mayo', '1° de mayo', '1ro. de Mayo', 'Primero de Mayo'],
  ['2 cerrada', '2ª Cerrada', '2da cda', 'Segunda Cerrada'],
  ['16 de septiembre', 'dieciséis de sept.', 'diez y seis de septiembre'],
  ['oriente 172', 'Ote. ciento setenta y dos', 'oriente172'],
  ['mcdonalds', "McDonald's", 'McDonald’s'],
]) {
  test(words, () => {
    for (const spelling of spellings)
      assert.equal(wordsOf(spelling).join(' '), words);
  });
}
