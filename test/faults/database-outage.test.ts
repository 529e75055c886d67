import { expect } from 'vitest';
import type { ApiCluster } from '../support/api-cluster';
import { test } from '../support/cluster-test';
import { HAIRCUT, STYLIST_BASE } from '../support/defaults';
import type { HttpReply } from '../support/http-client';
import { connectSocket } from '../support/sockets';
import { createAccount, createClient, createStylist } from '../support/users';
import { createBookingAt, requestBooking, setStatus } from '../support/visits';
import { waitUntil } from '../support/wait-until';
import { startDatabaseProxy } from './database-proxy';

const WRITER_COUNT = 6;

async function startBehindProxy(cluster: ApiCluster) {
  const proxy = await startDatabaseProxy(cluster.databaseUrl);
  return { proxy, api: await cluster.startProcess({ DATABASE_URL: proxy.url }) };
}

test('under load, an outage gives 503s and loses no acknowledged write', async ({ cluster }) => {
  const { proxy, api } = await startBehindProxy(cluster);
  const stylist = await createAccount(api, 'stylist', 'Amara Okafor');
  const replies: (HttpReply & { method: string })[] = [];
  let isWriting = true;

  async function sendWrite(method: string, path: string, body?: object) {
    const reply = await stylist.send(method, path, body);
    replies.push({ ...reply, method });
    return reply;
  }
  async function waitForReplies(status: number) {
    const startIndex = replies.length;
    await waitUntil(
      () => replies.slice(startIndex).filter((reply) => reply.status === status).length >= 30,
    );
  }
  const listAcknowledgedIds = (method: string) =>
    replies
      .filter((reply) => reply.method === method && reply.status === 200)
      .map(({ body }) => body.id);

  const writers = Array.from({ length: WRITER_COUNT }, async () => {
    while (isWriting) {
      const { status, body } = await sendWrite('POST', '/me/services', HAIRCUT);
      if (status === 200) await sendWrite('DELETE', `/me/services/${body.id}`);
    }
  });
  await waitForReplies(200);
  for (let outageIndex = 0; outageIndex < 3; outageIndex++) {
    proxy.cutConnections();
    await waitForReplies(503);
    proxy.acceptConnections();
    await waitForReplies(200);
  }
  isWriting = false;
  await Promise.all(writers);

  const failures = replies.filter(({ status }) => status !== 200);
  expect(new Set(failures.map(({ body }) => body.code))).toEqual(
    new Set(['temporarily_unavailable']),
  );
  const { rows } = await cluster.pool.query('select id, active from services');
  const isActiveById = new Map(rows.map(({ id, active }) => [id, active]));
  expect(listAcknowledgedIds('POST').filter((id) => !isActiveById.has(id))).toEqual([]);
  expect(listAcknowledgedIds('DELETE').filter((id) => isActiveById.get(id))).toEqual([]);
});

test('a job that ends during an outage is not repeated, and later jobs run', async ({
  cluster,
}) => {
  const { proxy, api } = await startBehindProxy(cluster);
  const client = await createClient(api);
  const stylist = await createStylist(api);
  await cluster.readOutbox();
  const breakpoint = await api.setBreakpoint({
    adapter: 'notifier',
    method: 'send',
    position: 'return',
  });
  const booking = await requestBooking(client, stylist);
  await breakpoint.reached;

  proxy.cutConnections();
  await breakpoint.resume();
  // Several round trips, so that the outage outlasts the runner's attempt to record the result.
  for (let count = 0; count < 20; count++) {
    await expect(api.stranger.get('/health')).rejects.toMatchObject({ status: 503 });
  }
  proxy.acceptConnections();
  await waitUntil(async () => (await api.stranger.send('GET', '/health')).status === 200);
  await setStatus(stylist, booking, 'confirmed');

  const pushJobsQuery = `select from graphile_worker.jobs where task_identifier = 'deliver_push'`;
  await waitUntil(async () => (await cluster.pool.query(pushJobsQuery)).rowCount === 0);
  const { pushes } = await cluster.readOutbox();
  expect(pushes.filter((push) => push.bookingId === booking.id)).toMatchObject([
    { kind: 'new_request' },
    { kind: 'accepted' },
  ]);
});

test('the socket relay between processes recovers from repeated outages', async ({ cluster }) => {
  const [{ proxy, api: clientApi }, stylistApi] = await Promise.all([
    startBehindProxy(cluster),
    cluster.startProcess(),
  ]);
  const client = await createClient(stylistApi);
  const stylist = await createStylist(stylistApi);
  const booking = await createBookingAt('on_the_way', client, stylist);
  const clientSocket = await connectSocket(client, clientApi.url);

  // Two outages would exhaust the relay's pool if it leaked its dead connection.
  for (const lat of [51.1, 51.2]) {
    proxy.cutConnections();
    proxy.acceptConnections();
    await waitUntil(async () => {
      await stylist.post(`/bookings/${booking.id}/location`, { ...STYLIST_BASE, lat });
      return clientSocket.listPayloads('location:update').some((update) => update.lat === lat);
    });
  }

  expect(clientSocket.listPayloads('location:update').at(-1)).toMatchObject({ lat: 51.2 });
});

test('SIGTERM during an outage still exits cleanly', async ({ cluster }) => {
  const { proxy, api } = await startBehindProxy(cluster);
  await api.stranger.get('/health');
  proxy.cutConnections();

  expect(await api.stop('SIGTERM')).toMatchObject({ exitCode: 0 });
});
