// Creates and drops databases on the PostgreSQL server at an address.
import { connectClient } from '@ohtli/api/database/address';
import { reasonOf, SetupError } from '@ohtli/api/errors/setup-error';
import { escapeIdentifier } from 'pg';

const nameOf = (address: string) =>
  decodeURIComponent(new URL(address).pathname.slice(1));

/** The address of another database on the same server. */
export function siblingDatabase(address: string, name: string): string {
  const url = new URL(address);
  url.pathname = `/${name}`;
  return url.href;
}

async function administer(address: string, sql: string) {
  const client = await connectClient(siblingDatabase(address, 'postgres'));
  try {
    await client.query(sql);
  } catch (error) {
    throw new SetupError(
      `Cannot ${sql} (${reasonOf(error)}). Set DATABASE_URL to a user who may.`
    );
  } finally {
    await client.end();
  }
}

export const createDatabase = (address: string, copyOf?: string) =>
  administer(
    address,
    `create database ${escapeIdentifier(nameOf(address))} ${
      copyOf
        ? `template ${escapeIdentifier(nameOf(copyOf))}`
        : `template template0 encoding 'UTF8'`
    }`
  );

export const dropDatabase = (address: string) =>
  administer(
    address,
    `drop database if exists ${escapeIdentifier(nameOf(address))} with (force)`
  );

export const ensureDatabase = (address: string) =>
  connectClient(address).then(
    (client) => client.end(),
    () => createDatabase(address)
  );
