import assert from 'node:assert/strict';
import { test } from 'node:test';
import { endpoints } from '@ohtli/contract';
import { CANNED_REPLIES } from './canned-replies';

test('each call of the app has a canned reply, exactly as the contract shapes it', () => {
  const calls = Object.entries(endpoints).filter(
    ([, { access }]) => access === 'passenger' || access === 'anyone'
  );
  assert.deepEqual(
    Object.keys(CANNED_REPLIES).sort(),
    calls.map(([name]) => name).sort()
  );
  for (const [name, { reply }] of calls) {
    const { data, error } = reply.safeParse(CANNED_REPLIES[name]);
    assert.deepEqual(
      { [name]: error?.issues ?? data },
      { [name]: CANNED_REPLIES[name] }
    );
  }
});
