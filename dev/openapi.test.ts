import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { test } from 'node:test';
import { endpoints } from '@ohtli/contract';

test('the OpenAPI file has every endpoint, with its path and body apart', () => {
  const printed = execFileSync(
    process.execPath,
    ['--import', 'tsx', 'openapi.ts'],
    { cwd: import.meta.dirname, maxBuffer: 1e8 }
  );
  const { paths } = JSON.parse(String(printed));
  const operations = Object.values(paths).flatMap(Object.values);
  assert.deepEqual(
    operations.map(({ operationId }) => operationId).sort(),
    Object.keys(endpoints).sort()
  );

  const { parameters, requestBody } = paths['/api/v1/trips/{id}/cancel'].post;
  assert.deepEqual(
    parameters.map(({ name }) => name),
    ['id']
  );
  assert.deepEqual(requestBody.content['application/json'].schema.required, [
    'acceptedFee',
  ]);
});
