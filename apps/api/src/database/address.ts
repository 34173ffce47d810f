// PostgreSQL's address, and a first connection that explains its failure.
import { userInfo } from 'node:os';
import pg from 'pg';
import { reasonOf, SetupError } from '../errors/setup-error';

/** With no user in the address, take the system's, as psql does. */
export function withUser(address: string): string {
  const url = new URL(address);
  url.username ||= process.env.PGUSER ?? userInfo().username;
  return url.href;
}

/**
 * A connection can be cut before its owner has had a turn to listen for that,
 * and an error that no one hears ends the process. Its next query still fails.
 */
export class SturdyClient extends pg.Client {
  constructor(config: pg.ClientConfig) {
    super(config);
    this.on('error', () => {});
  }
}

export async function connectClient(address: string): Promise<pg.Client> {
  const client = new SturdyClient({
    connectionString: withUser(address),
    connectionTimeoutMillis: 5000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  });
  try {
    await client.connect();
    return client;
  } catch (error) {
    const { host, pathname } = new URL(address);
    throw new SetupError(
      `Cannot open PostgreSQL at ${host}${pathname} (${reasonOf(error) || 'no answer'}). Start it, or set DATABASE_URL to its address.`
    );
  }
}
