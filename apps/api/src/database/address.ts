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

export async function connectClient(address: string): Promise<pg.Client> {
  const client = new pg.Client({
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
