import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

const UNDEFINED_DATABASE = '3D000';

/** DATABASE_URL from the environment or `.env`, else `hearthcut_dev` on localhost as this user. */
export function resolveDatabaseUrl(): string {
  if (existsSync('.env')) process.loadEnvFile('.env');
  const username = encodeURIComponent(userInfo().username);
  return process.env.DATABASE_URL || `postgres://${username}@localhost/hearthcut_dev`;
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function runStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

function quoteDatabaseName(databaseUrl: string): string {
  return pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runStatement(databaseUrl, 'select');
  } catch (error) {
    if ((error as pg.DatabaseError).code !== UNDEFINED_DATABASE) throw error;
    const statement = `create database ${quoteDatabaseName(databaseUrl)} template template0 encoding 'UTF8'`;
    await runStatement(replaceDatabaseName(databaseUrl, 'postgres'), statement);
  }
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  const statement = `drop database if exists ${quoteDatabaseName(databaseUrl)}`;
  return runStatement(replaceDatabaseName(databaseUrl, 'postgres'), statement);
}

/** One line that gives the cause of a failed `createDatabaseIfMissing` and its cure. */
export function describeDatabaseFailure({ code, message }: NodeJS.ErrnoException): string {
  if (code === '42501') {
    return `PostgreSQL refused (${message}). As a superuser, run: alter role <your role> createdb;`;
  }
  if (code?.startsWith('28') || message.startsWith('SASL')) {
    return `PostgreSQL refused the login (${message}). Make a role as the README shows, and put its DATABASE_URL in .env.`;
  }
  return `Cannot reach PostgreSQL (${message || code}). Start it, or put its DATABASE_URL in .env.`;
}
