// Holds the adapter and the imitation to PayPal's own description of its API.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { payPalProcessor } from '@ohtli/api/gateways/paypal/processor';
import { DAY_S } from '@ohtli/contract';
import { Ajv } from 'ajv';
import { createDatabase } from '../../dev/server/databases';
import { scratchEnvironment } from '../../dev/server/scratch';
import { MovableClock } from '../../dev/stand-ins/server/movable-clock';
import { PayPalImitation } from '../../dev/stand-ins/server/paypal/imitation';
import { UNKNOWN_SIGNATURE } from '../support/payments';

const folder = process.env.PAYPAL_OPENAPI_DIR;
const skip =
  !folder && "Set PAYPAL_OPENAPI_DIR to the folder of PayPal's OpenAPI files";

/** Gives a function that lists how an exchange departs from the files. */
function loadChecker() {
  const ajv = new Ajv({
    strict: false,
    unicodeRegExp: false,
    validateFormats: false,
  });
  const operations = new Map();
  for (const file of readdirSync(folder).filter((name) =>
    name.endsWith('.json')
  )) {
    const api = JSON.parse(readFileSync(join(folder, file), 'utf8'));
    // PayPal's guide to saving methods uses this value, which its file omits.
    api.components.schemas.token_id_request?.properties.type.enum.push(
      'SETUP_TOKEN'
    );
    for (const [path, methods] of Object.entries(api.paths)) {
      for (const [method, { requestBody, responses }] of Object.entries(
        methods
      )) {
        const schemas = {};
        for (const [part, described] of Object.entries({
          request: requestBody,
          ...responses,
        })) {
          const name = `${operations.size}-${part}`;
          api.components.schemas[name] =
            described?.content?.['application/json']?.schema ?? {};
          schemas[part] = `${file}#/components/schemas/${name}`;
        }
        operations.set(`${method} ${path.replace(/{\w+}/, ':id')}`, schemas);
      }
    }
    ajv.addSchema({ components: { schemas: api.components.schemas } }, file);
  }

  return ({ call, method, path, body, status, reply }) => {
    const schemas = operations.get(`${method} ${path}`);
    if (!schemas?.[status]) return `${method} ${path} never answers ${status}`;
    return Object.entries({ request: body, [status]: reply }).flatMap(
      ([part, value]) =>
        value === undefined ||
        ajv.validate(schemas[part], JSON.parse(JSON.stringify(value)))
          ? []
          : `${call} ${part}: ${ajv.errorsText().slice(0, 300)}`
    );
  };
}

/** Makes every call that the adapter has, down every way that it can end. */
async function exercise(paypal, clock) {
  const processor = payPalProcessor(paypal.settings);
  const key = () => crypto.randomUUID();
  const step = (orderId, amount = 8700) => ({ key: key(), orderId, amount });
  const back = {
    doneUrl: `${paypal.publicUrl}/done`,
    cancelUrl: `${paypal.publicUrl}/cancel`,
  };
  const approve = (subject, number) =>
    fetch(`${paypal.publicUrl}/approve/${subject}`, {
      method: 'POST',
      body: new URLSearchParams(number && { number }),
      redirect: 'manual',
    });

  for (const [kind, number] of [
    ['paypal'],
    ['card', '4242424242424242'],
    ['card', '4000000000003220'],
  ]) {
    const unsaved = { kind, token: null, language: 'es', ...back };
    paypal.faults.inject('beginSaving', 'refuse');
    assert.equal(await processor.beginSaving(key(), unsaved), null);
    const { setupToken } = await processor.beginSaving(key(), unsaved);
    await processor.finishSaving(key(), setupToken);
    await approve(`setup/${setupToken}`, number);
    const saved = {
      ...unsaved,
      ...(await processor.finishSaving(key(), setupToken)),
    };

    for (const fault of [undefined, 'refuse', 'deny', 'pend']) {
      const first = await processor.openOrder(key(), 8700, saved);
      const second = await processor.openOrder(key(), 8700, unsaved);
      await processor.authorizeApproved(key(), second);
      await approve(`order/${second}`, number);
      assert.equal(
        (await processor.authorizeApproved(key(), second)).status,
        'held'
      );
      clock.aheadS += 4 * DAY_S;

      paypal.faults.choose = () => fault;
      await processor.authorizeSaved(key(), first, saved);
      await processor.authorizeSaved(key(), first, saved);
      await processor.release(step(first));
      await processor.renew(step(second));
      await processor.capture(step(second, 1550));
      await processor.refund(step(second, 5));
      paypal.faults.clear();
    }
    await processor.forget(saved.token);
  }
  await processor.verifyNotice(UNKNOWN_SIGNATURE, '{ "id": "WH-1" }');
}

test(
  "every request and reply fits PayPal's OpenAPI files",
  { skip },
  async (t) => {
    const { environment, discard } = await scratchEnvironment();
    await createDatabase(environment.DATABASE_URL);
    const clock = new MovableClock();
    const paypal = await PayPalImitation.start({
      databaseUrl: environment.DATABASE_URL,
      clock,
    });
    t.after(() => paypal.close().then(discard));
    const exchanges = [];
    // Signing in is OAuth, which the files don't describe.
    paypal.onExchange = (exchange) =>
      exchange.call === 'signIn' || exchanges.push(exchange);

    await exercise(paypal, clock);

    const departures = loadChecker();
    assert.deepEqual([...new Set(exchanges.flatMap(departures))], []);
    assert.equal(new Set(exchanges.map(({ call }) => call)).size, 11);
    const acting = exchanges.filter(
      ({ method, call }) => method === 'post' && call !== 'verify'
    );
    assert.equal(
      new Set(acting.flatMap(({ requestId }) => requestId ?? [])).size,
      acting.length
    );

    const order = exchanges.find(({ call }) => call === 'openOrder');
    assert.equal(
      departures({ ...order, body: { ...order.body, intent: 'HOLD' } }).length,
      1
    );
  }
);
