import assert from 'node:assert/strict';
import { test } from 'node:test';

test('the feed takes a message with no global MessageEvent, as on a phone', async (t) => {
  delete globalThis.MessageEvent;
  const listening = new Promise((resolve) => {
    globalThis.WebSocket = class {
      addEventListener(type, listener) {
        if (type === 'message') resolve(listener);
      }
      removeEventListener() {}
      close() {}
    };
  });
  const { socketFeed } = await import('./socket-feed');
  const events = [];
  const feed = socketFeed('https://ohtli.example').open({
    onEvent: (event) => events.push(event),
  });
  t.after(feed.close);

  const receive = await listening;
  receive({ type: 'message', data: '{"type":"ready"}' });
  assert.deepEqual(events, [{ type: 'ready' }]);
});
