import { createLogger } from '@hearthcut/server/logger';
import { expect } from 'vitest';
import { startDevServer } from '../../dev/server/start-dev-server';
import type { ApiProcess } from '../support/api-process';
import { test } from '../support/cluster-test';
import { connectSocket } from '../support/sockets';
import { createClient, createStylist, signIn } from '../support/users';
import { createBookingAt, payBooking, requestBooking } from '../support/visits';
import { waitUntil } from '../support/wait-until';
import { openRawConnection } from './raw-connection';

const WEBSOCKET_HANDSHAKE = [
  'GET /socket.io/?EIO=4&transport=websocket HTTP/1.1',
  'Host: localhost',
  'Connection: Upgrade',
  'Upgrade: websocket',
  'Sec-WebSocket-Version: 13',
  `Sec-WebSocket-Key: ${Buffer.alloc(16).toString('base64')}`,
  '\r\n',
].join('\r\n');

/** Sends SIGTERM and waits until the process refuses new connections. */
async function beginShutdown(api: ApiProcess) {
  const exit = api.stop('SIGTERM');
  await waitUntil(() =>
    api.stranger.send('GET', '/health').then(
      () => false,
      () => true,
    ),
  );
  return { exit };
}

test('SIGTERM lets a payment in progress finish', async ({ cluster }) => {
  const api = await cluster.startProcess();
  const client = await createClient(api);
  const booking = await createBookingAt('completed', client, await createStylist(api));
  await connectSocket(client);
  const breakpoint = await api.setBreakpoint({
    adapter: 'paymentProcessor',
    method: 'charge',
    position: 'call',
  });
  const payment = payBooking(client, booking);
  await breakpoint.reached;

  const { exit } = await beginShutdown(api);
  await breakpoint.resume();

  expect(await payment).toEqual({ status: 'settled' });
  expect(await exit).toMatchObject({ exitCode: 0 });
});

test('SIGTERM lets a job in progress finish, and leaves none locked', async ({ cluster }) => {
  const api = await cluster.startProcess();
  const client = await createClient(api);
  const stylist = await createStylist(api);
  await cluster.readOutbox();
  const breakpoint = await api.setBreakpoint({
    adapter: 'notifier',
    method: 'send',
    position: 'call',
  });
  await requestBooking(client, stylist);
  await breakpoint.reached;

  const { exit } = await beginShutdown(api);
  await breakpoint.resume();

  expect(await exit).toMatchObject({ exitCode: 0 });
  const lockedJobs = await cluster.pool.query(
    'select id from graphile_worker.jobs where locked_at is not null',
  );
  expect(lockedJobs.rows).toEqual([]);
  const pushes = await cluster.pool.query(
    `select from dev.pushes where message->>'kind' = 'new_request'`,
  );
  expect(pushes.rowCount).toBe(1);
});

test('SIGTERM closes a socket in a way that makes the app reconnect', async ({ cluster }) => {
  const api = await cluster.startProcess();
  const { socket } = await connectSocket(await signIn(api));
  const disconnection = new Promise((resolve) => socket.once('disconnect', resolve));

  await api.stop('SIGTERM');

  expect(await disconnection).toMatch(/^transport (close|error)$/);
});

test('SIGTERM does not wait for an unused connection or an unresponsive WebSocket', async ({
  cluster,
}) => {
  const api = await cluster.startProcess();
  await openRawConnection(api.url);
  const webSocket = await openRawConnection(api.url);
  webSocket.write(WEBSOCKET_HANDSHAKE);
  await webSocket.waitForText('101 Switching Protocols');

  expect(await api.stop('SIGTERM')).toMatchObject({ exitCode: 0 });
});

test('an error reply sent while closing has a code and a message', async ({ cluster }) => {
  const api = await cluster.startProcess();
  const connection = await openRawConnection(api.url);
  connection.write('GET /health HTTP/1.1\r\nHost: localhost\r\n\r\nGET /me HTTP/1.1\r\n');
  await connection.waitForText('200 OK');

  const { exit } = await beginShutdown(api);
  connection.write('Host: localhost\r\n\r\n');

  expect(await connection.readLastBody()).toEqual({
    code: 'unauthenticated',
    message: 'Please sign in again.',
  });
  expect(await exit).toMatchObject({ exitCode: 0 });
});

test('stop() right after start closes every database connection', async ({ cluster }) => {
  const databaseUrl = new URL(cluster.databaseUrl);
  databaseUrl.searchParams.set('application_name', 'stopped-api');
  const connectionsQuery = `select from pg_stat_activity
    where datname = current_database() and application_name = 'stopped-api'`;

  for (let startIndex = 0; startIndex < 3; startIndex++) {
    const server = await startDevServer({
      databaseUrl: databaseUrl.href,
      environment: { PORT: '0' },
      logger: createLogger('error'),
    });
    await expect(server.stop()).resolves.toBeUndefined();
  }

  await waitUntil(async () => (await cluster.pool.query(connectionsQuery)).rowCount === 0);
});
