import { execa } from 'execa';
import { expect, test } from 'vitest';
import { resolveDatabaseUrl } from '../../dev/server/database-setup';
import { startDatabaseProxy } from '../faults/database-proxy';

async function runDevApi(databaseUrl: string) {
  const { exitCode, all } = await execa('npm', ['run', '--silent', 'dev:api'], {
    env: { DATABASE_URL: databaseUrl },
    all: true,
    lines: true,
    reject: false,
  });
  return { exitCode, lines: all };
}

test('dev:api says in one line that PostgreSQL is unreachable, and what to do', async () => {
  const proxy = await startDatabaseProxy(resolveDatabaseUrl());
  proxy.cutConnections();

  expect(await runDevApi(proxy.url)).toEqual({
    exitCode: 1,
    lines: [expect.stringMatching(/^Cannot reach PostgreSQL .* Start it/)],
  });
});

test('dev:api says in one line that PostgreSQL refused the login, and what to do', async () => {
  const databaseUrl = new URL(resolveDatabaseUrl());
  databaseUrl.searchParams.set('user', 'hearthcut_missing_role');

  expect(await runDevApi(databaseUrl.href)).toEqual({
    exitCode: 1,
    lines: [expect.stringMatching(/^PostgreSQL refused the login .* Make a role/)],
  });
});
