import { randomUUID } from 'node:crypto';
import pg from 'pg';

/** The PostgreSQL server to test against; without it the tests use SQLite. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

async function administer(command) {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(command).finally(() => client.end());
}

/** An empty PostgreSQL database, `{ url, drop }`. */
export async function createPostgresDatabase() {
  const name = `hena_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  return { url: new URL(name, POSTGRES_URL).href, drop: () => administer(`drop database ${name} with (force)`) };
}
