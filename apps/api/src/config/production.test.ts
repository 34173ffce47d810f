import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { productionSettings, readProductionSettings } from './production';

const example = readFileSync(
  new URL('../../../../.env.example', import.meta.url),
  'utf8'
);
const lines = [...example.matchAll(/^(#?)([A-Z_]+)=(.*)$/gm)];
const { shape } = productionSettings;

test('.env.example has every setting, once, and no other', () => {
  assert.deepEqual(
    lines.map(([, , name]) => name).sort(),
    Object.keys(shape).sort()
  );
});

test('it leaves a required setting blank, and shows the default of an optional one', () => {
  for (const [line, commented, name, value] of lines) {
    const isOfAccount = /^PAYPAL_(CLIENT|WEBHOOK)/.test(name);
    const field = isOfAccount ? shape[name].optional() : shape[name];
    const unset = field.safeParse(undefined);
    assert.equal(Boolean(commented), unset.success, line);
    if (commented)
      assert.deepEqual(field.parse(value || undefined), unset.data, line);
    else assert.equal(value, '', line);
  }
});

test("PayPal's settings are asked for only once one of them is given", () => {
  assert.throws(
    () => readProductionSettings({}),
    ({ message }) =>
      /HASH_KEY.*KANNEL_URL/.test(message) && !/PAYPAL/.test(message)
  );
  assert.throws(
    () => readProductionSettings({ PAYPAL_CLIENT_ID: 'id' }),
    /HASH_KEY.*PAYPAL_CLIENT_SECRET.*PAYPAL_WEBHOOK_ID/
  );
});
