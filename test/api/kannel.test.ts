import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { test } from 'node:test';
import { kannelGateway } from '@ohtli/api/gateways/kannel';

const to = '+525512345678';

/** A listener that gives Kannel's answers, and the adapter pointed at it. */
async function kannelAnswering(t, status: number, body: string) {
  const requests: URL[] = [];
  const listener = createServer((request, response) => {
    requests.push(new URL(request.url, 'http://kannel'));
    response.writeHead(status).end(body);
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  t.after(() => listener.close());
  const sms = kannelGateway({
    KANNEL_URL: `http://127.0.0.1:${listener.address().port}`,
    KANNEL_USERNAME: 'ohtli',
    KANNEL_PASSWORD: 'a&b=c',
    KANNEL_FROM: 'Ohtli',
  });
  return { sms, requests };
}

test('accents, symbols and a long text reach Kannel whole', async (t) => {
  const { sms, requests } = await kannelAnswering(
    t,
    202,
    '0: Accepted for delivery'
  );
  const text = '¿Llegó bien Rocío? 100% + &to=911 #1\n'.repeat(12);
  await sms.send({ to, text }, { urgent: true });

  assert.equal(requests[0].pathname, '/cgi-bin/sendsms');
  assert.deepEqual(Object.fromEntries(requests[0].searchParams), {
    username: 'ohtli',
    password: 'a&b=c',
    from: 'Ohtli',
    to,
    text,
    charset: 'UTF-8',
    coding: '2',
    priority: '3',
  });
});

test('a plain text takes the cheaper coding, and a queued one counts as taken', async (t) => {
  const { sms, requests } = await kannelAnswering(
    t,
    202,
    '3: Queued for later delivery'
  );
  await sms.send({ to, text: 'Your Ohtli code: 123456' });
  assert.equal(requests[0].searchParams.get('coding'), '0');
});

test('a refusal is an error that holds nothing personal', async (t) => {
  const { sms } = await kannelAnswering(t, 403, `Denied: ${to}`);
  await assert.rejects(sms.send({ to, text: 'Hola' }), {
    message: 'Kannel did not take the text (HTTP 403)',
  });
});
