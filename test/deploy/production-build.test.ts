import { execa, execaNode } from 'execa';
import getPort from 'get-port';
import { randomBytes } from 'node:crypto';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import pg from 'pg';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { dropDatabase } from '../../dev/server/database-setup';
import { HttpClient } from '../support/http-client';
import { createTestDatabase } from '../support/test-database';
import { generatePhone } from '../support/users';
import { waitUntil } from '../support/wait-until';
import { createReleaseDirectory } from './release-directory';

let releaseDirectory: string;
let settings: Record<'DATABASE_URL' | 'SIGNING_SECRET' | 'ADAPTERS_MODULE', string>;

beforeAll(async () => {
  releaseDirectory = await createReleaseDirectory();
  settings = {
    DATABASE_URL: await createTestDatabase(),
    SIGNING_SECRET: randomBytes(32).toString('base64'),
    ADAPTERS_MODULE: join(import.meta.dirname, 'ipc-adapters.js'),
  };
});

afterAll(async () => {
  await rm(releaseDirectory, { recursive: true });
  await dropDatabase(settings.DATABASE_URL);
});

function runScript(script: string, scriptArguments: string[], environment: NodeJS.ProcessEnv = {}) {
  return execa('npm', ['run', '--silent', script, '--', ...scriptArguments], {
    cwd: releaseDirectory,
    env: { ...settings, ...environment },
    reject: false,
  });
}

async function startRelease() {
  const port = await getPort({ host: '127.0.0.1' });
  const child = execaNode('server/dist/main.js', {
    cwd: releaseDirectory,
    nodeOptions: [],
    env: { ...settings, HOST: '127.0.0.1', PORT: String(port) },
    stderr: 'inherit',
    ipc: true,
    forceKillAfterDelay: false,
    reject: false,
  });
  const stranger = new HttpClient(`http://127.0.0.1:${port}`);
  await waitUntil(() => stranger.get('/health').catch(() => false));

  async function signIn(phone = generatePhone()) {
    const [sms] = await Promise.all([
      child.getOneMessage(),
      stranger.post('/auth/code', { phone }),
    ]);
    const code = (sms as { text: string }).text.slice(0, 6);
    return new HttpClient(stranger.apiUrl, await stranger.post('/auth/verify', { phone, code }));
  }
  async function stop() {
    child.kill('SIGTERM');
    return (await child).exitCode;
  }
  return { stranger, signIn, stop };
}

test.for(['main', 'cli'])('%s.js is compiled from server/ and core/ alone', async (name) => {
  const { sources } = JSON.parse(
    await readFile(join(releaseDirectory, `server/dist/${name}.js.map`), 'utf8'),
  );

  expect(sources).toContain(`../src/${name}.ts`);
  expect(sources.filter((path: string) => !/^\.\.\/(src|\.\.\/core\/src)\//.test(path))).toEqual(
    [],
  );
});

describe('npm start refuses to start', () => {
  test('naming every missing setting', async () => {
    const result = await runScript('start', [], {
      DATABASE_URL: '',
      SIGNING_SECRET: '',
      ADAPTERS_MODULE: '',
    });

    expect(result.exitCode).toBe(1);
    expect(result.stderr).toMatch(
      /DATABASE_URL.*SIGNING_SECRET.*ADAPTERS_MODULE.*SMS, payment and push/s,
    );
  });

  test('with a weak signing secret', async () => {
    const result = await runScript('start', [], { SIGNING_SECRET: 'secret'.repeat(8) });

    expect(result.exitCode).toBe(1);
    expect(result.stderr).toContain('SIGNING_SECRET must be at least 32 random characters');
  });

  test('naming every missing adapter', async () => {
    await writeFile(join(releaseDirectory, 'empty.js'), 'export {};');

    const result = await runScript('start', [], { ADAPTERS_MODULE: 'empty.js' });

    expect(result.exitCode).toBe(1);
    expect(result.stderr).toMatch(/smsSender\.sendSms.*notifier\.send.*paymentProcessor\.refund/);
  });
});

test('the production server exits cleanly on SIGTERM', async () => {
  const release = await startRelease();

  expect(await release.stop()).toBe(0);
});

describe('the production server', () => {
  let release: Awaited<ReturnType<typeof startRelease>>;
  let initialUserCount: number | null;

  beforeAll(async () => {
    release = await startRelease();
    const pool = new pg.Pool({ connectionString: settings.DATABASE_URL });
    initialUserCount = (await pool.query('select from users')).rowCount;
    await pool.end();
  });
  afterAll(() => release.stop());

  test('starts with no account', () => {
    expect(initialUserCount).toBe(0);
  });

  test.for([
    ['GET', '/dev'],
    ['GET', '/dev/outbox'],
    ['GET', '/dev/logins'],
    ['POST', '/dev/clock'],
    ['DELETE', '/dev/rate-limits'],
    ['POST', '/dev/cards'],
    ['POST', '/dev/faults'],
  ] as const)('has no %s %s', async ([method, path]) => {
    expect(await release.stranger.send(method, path)).toMatchObject({ status: 404 });
  });

  test('admits the admin whom the operator command names', async () => {
    await runScript('operator', ['grant-admin', '07700 900150']);

    const admin = await release.signIn('+447700900150');

    expect(await admin.get('/admin/queue-counts')).toMatchObject({ pendingLicenceCount: 0 });
  });

  test('refuses an admin as soon as the operator command revokes the role', async () => {
    const phone = generatePhone();
    await runScript('operator', ['grant-admin', phone]);
    const admin = await release.signIn(phone);
    await admin.get('/admin/queue-counts');

    await runScript('operator', ['revoke-admin', phone]);

    await expect(admin.get('/admin/queue-counts')).rejects.toMatchObject({ status: 403 });
  });

  test('finds the postcodes that the operator command imports', async () => {
    await writeFile(
      join(releaseDirectory, 'postcodes.csv'),
      'postcode,latitude,longitude\nN1 2XQ,51.53622,-0.10304\n',
    );
    await runScript('operator', ['import-postcodes', 'postcodes.csv']);
    const client = await release.signIn();
    client.tokens = await client.post('/me/setup', { role: 'client', name: 'Sophie Hartley' });

    const { items } = await client.get('/geocode?text=n12xq');

    expect(items[0]).toMatchObject({ precision: 'postcode', lat: 51.53622, lng: -0.10304 });
  });
});
