// Every endpoint, sent what its own schema refuses and what it barely allows.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, afterEach, describe, test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { hasBody, LIMITS } from '@ohtli/contract';
import fc from 'fast-check';
import {
  anyValue,
  ODD_VALUES,
  pathsIn,
  withValueAt,
} from '../support/bad-values';
import { everyEndpoint, UUIDS } from '../support/every-endpoint';
import { liveIn } from '../support/lived-in';
import { startTestServer } from '../support/server';
import { storedRows } from '../support/stored-rows';

const server = await startTestServer();
after(() => server.stop());
const requests = everyEndpoint(server, await liveIn(server));
const before = await storedRows(server.ctx.db);

/** A good input with one value replaced, as the server will get it. */
function spoiled({ endpoint, input }, path: string[], value) {
  const inAddress = !hasBody(endpoint) || endpoint.path.includes(`:${path[0]}`);
  const text =
    typeof value === 'string' ? value : String(JSON.stringify(value));
  const sent = withValueAt(
    input,
    path,
    inAddress ? text.toWellFormed() : value
  );
  // These would make it the address of some other endpoint.
  const isAnotherPath =
    endpoint.path.includes(`:${path[0]}`) && /^\.{0,2}$/.test(text);
  return isAnotherPath
    ? {}
    : { sent, allowed: endpoint.input.safeParse(sent).success };
}

function assertRefused({ status, data }, what: string) {
  assert.ok(status >= 400 && status < 500, `${what}: ${status}`);
  assert.ok(data.error.code && data.error.message, what);
}

describe('is refused, and changes nothing', () => {
  afterEach(async () => {
    await server.advance(0);
    assert.deepEqual(await storedRows(server.ctx.db), before);
  });

  test('a field that its schema does not allow, which is named', async () => {
    for (const request of requests) {
      const paths = pathsIn(request.input);
      if (paths.length === 0) continue;
      const property = fc.asyncProperty(
        fc.constantFrom(...paths),
        anyValue,
        async (path, value) => {
          const { sent, allowed } = spoiled(request, path, value);
          if (allowed !== false) return;
          const reply = await request.send(sent);
          assertRefused(reply, request.name);
          const named = Object.keys(reply.data.error.fields);
          assert.ok(
            named.some((field) => field.startsWith(path[0])),
            request.name
          );
        }
      );
      await fc.assert(property, { seed: 9, numRuns: 6 * paths.length });
    }
  });

  test('a body that is broken, too large or too deep', async () => {
    const nested = '['.repeat(30_000) + ']'.repeat(30_000);
    for (const { name, endpoint, input, send } of requests) {
      if (!hasBody(endpoint)) continue;
      const good = JSON.stringify(input);
      const inBody = Object.keys(input).filter(
        (field) => !endpoint.path.includes(`:${field}`)
      );
      const bodies = [
        ...[good.slice(0, -1), 'null', '"text"', `[${good}]`, '\0', nested].map(
          (body) => [body]
        ),
        ...inBody.map((field) => [
          `${good.slice(0, -1)},"${field}":${nested}}`,
        ]),
        [good + ' '.repeat(LIMITS.bodyBytes)],
        [gzipSync(good + ' '.repeat(2 ** 20)), { 'Content-Encoding': 'gzip' }],
        [good, { 'Content-Encoding': 'gzip' }],
        [good, { 'Content-Type': 'application/json; charset=klingon' }],
        ['name=Luz', { 'Content-Type': 'application/x-www-form-urlencoded' }],
      ];
      for (const [body, headers] of bodies) {
        const reply = await send(input, {
          data: Buffer.from(body),
          headers: { 'Content-Type': 'application/json', ...headers },
        });
        assertRefused(reply, `${name} with ${body.slice(0, 40)}`);
      }
    }
  });

  test('a file that is noise, or too large', async () => {
    const files = [
      ...fc.sample(fc.uint8Array({ size: 'medium' }), { seed: 9, numRuns: 20 }),
      '',
      '['.repeat(200_000) + ']'.repeat(200_000),
      Buffer.alloc(LIMITS.uploadBytes + 1),
    ];
    for (const { name, endpoint, send } of requests) {
      if (!endpoint.upload) continue;
      for (const file of files)
        assertRefused(await send({ file: Buffer.from(file) }), name);
    }
  });

  test('an id that names nothing, though a list is merely empty', async () => {
    for (const { name, endpoint, input, send } of requests) {
      const unknown = JSON.stringify(input).replace(UUIDS, () => randomUUID());
      if (unknown === JSON.stringify(input)) continue;
      const reply = await send(JSON.parse(unknown));
      if (endpoint.paged && reply.status === 200)
        assert.deepEqual(reply.data.data, [], name);
      else assertRefused(reply, name);
    }
  });
});

test('no odd value that a schema allows makes the server fail', async () => {
  for (const request of requests) {
    for (const path of pathsIn(request.input)) {
      for (const value of ODD_VALUES) {
        const { sent, allowed } = spoiled(request, path, value);
        if (!allowed) continue;
        const { status } = await request.send(sent);
        assert.ok(
          status < 500,
          `${request.name}: ${path} = ${JSON.stringify(value)}`
        );
      }
    }
  }
});
