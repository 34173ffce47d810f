import assert from 'node:assert/strict';
import { test } from 'node:test';
import { withoutPersonalData } from './crash-report';

test('a crash report keeps where it happened, and none of what it said', () => {
  const report = withoutPersonalData(
    new TypeError('Ana Torres lives\n    at Orizaba 101')
  );
  assert.equal(report.message, 'TypeError');
  assert.match(report.stack, /crash-report\.test\.ts/);
  assert.doesNotMatch(report.stack, /Ana|Orizaba/);
});
