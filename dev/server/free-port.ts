// A port on loopback that nothing is using.
import { once } from 'node:events';
import { createServer } from 'node:net';

// A port stays unused until its server starts. Below the range that the system
// hands out, and from a start of this process's own, no one takes it meanwhile.
let next = 11_000 + (process.pid % 2000) * 10;

/** The `preferred` one if it is free, or else another. */
export async function freePort(preferred = next++): Promise<number> {
  const probe = createServer().listen(preferred, '127.0.0.1');
  try {
    await once(probe, 'listening');
  } catch {
    return freePort();
  }
  await once(probe.close(), 'close');
  return preferred;
}
