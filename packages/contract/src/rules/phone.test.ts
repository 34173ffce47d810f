import assert from 'node:assert/strict';
import { test } from 'node:test';
import { toE164 } from './phone';

test('every spelling of a Mexican phone is the same number', () => {
  const spellings = [
    '5512345678',
    '55 1234 5678',
    '(55) 1234-5678',
    '+52 55 1234 5678',
    '525512345678',
    '+52 1 55 1234 5678',
    '044 55 1234 5678',
    '01 55 1234 5678',
    '\u202a+52\u00a055\u00a01234\u00a05678\u202c',
    '0052 55 1234 5678',
    '55.1234.5678',
    '５５１２３４５６７８',
  ];
  for (const typed of spellings)
    assert.equal(toE164(typed), '+525512345678', typed);
  assert.equal(toE164('56 1234 5678'), '+525612345678');
});

test('a visitor keeps her own country code', () => {
  assert.equal(toE164('+1 (415) 555-0132'), '+14155550132');
});

test('what is not a whole number is no phone', () => {
  for (const typed of ['1234 5678', '', '55 1234 56789', '55 1234 567O'])
    assert.equal(toE164(typed), null, typed);
});
