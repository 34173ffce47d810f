// Waiting for something to become true, and expecting a refusal.
import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { Refused } from '@ohtli/contract';

/** Polls until `look` returns something truthy, and returns that. */
export async function eventually<Value>(
  look: () => Value | Promise<Value>,
  timeoutMs = 20_000
) {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    const value = await look();
    if (value) return value;
    assert.ok(Date.now() < deadline, `Never happened: ${look}`);
    await sleep(25);
  }
}

export async function refusal(request: Promise<unknown>, code: string) {
  const outcome = await request.catch((error) => error);
  assert.ok(outcome instanceof Refused, `Expected ${code}, got ${outcome}`);
  assert.equal(outcome.code, code);
  return outcome;
}
