import { addMilliseconds, HOUR_MS } from '@hearthcut/core/durations';
import { expect } from 'vitest';
import type { ApiCluster } from '../support/api-cluster';
import { test } from '../support/cluster-test';
import { STYLIST_BASE } from '../support/defaults';
import { connectSocket } from '../support/sockets';
import { createClient, createStylist, generatePhone } from '../support/users';
import { createBookingAt, setStatus } from '../support/visits';

function startTwoProcesses(cluster: ApiCluster) {
  return Promise.all([cluster.startProcess(), cluster.startProcess()]);
}

test('a stylist’s ping and status on one process reach the client on the other', async ({
  cluster,
}) => {
  const [clientApi, stylistApi] = await startTwoProcesses(cluster);
  const client = await createClient(clientApi);
  const stylist = await createStylist(stylistApi);
  const booking = await createBookingAt('on_the_way', client, stylist);
  const clientSocket = await connectSocket(client);
  const stylistSocket = await connectSocket(stylist);
  const ping = { bookingId: booking.id, ...STYLIST_BASE };

  await stylistSocket.sendPing(ping);
  await setStatus(stylist, booking, 'arrived');

  expect(await clientSocket.waitForEvent('location:update')).toMatchObject({
    ...ping,
    etaMin: expect.any(Number),
  });
  expect(
    await clientSocket.waitForEvent('booking:status', ({ status }) => status === 'arrived'),
  ).toMatchObject({ bookingId: booking.id });
});

test('two processes send one reminder in 24 hours, though one restarts just after it is due', async ({
  cluster,
}) => {
  const [api, restartingApi] = await startTwoProcesses(cluster);
  await createBookingAt('completed', await createClient(api), await createStylist(api));
  const completedAt = await cluster.getNow();

  await cluster.advanceClock(2 * HOUR_MS);
  await restartingApi.stop('SIGKILL');
  await cluster.startProcess();
  for (const elapsedHours of [3, 4, 12, 24]) {
    await cluster.setNow(addMilliseconds(completedAt, elapsedHours * HOUR_MS));
    await cluster.runSweeps();
  }

  const { pushes } = await cluster.readOutbox();
  expect(pushes.filter(({ kind }) => kind === 'payment_reminder')).toHaveLength(1);
});

test('two processes share one limit on sign-in codes', async ({ cluster }) => {
  const processes = await startTwoProcesses(cluster);
  const phone = generatePhone();

  const statuses = [];
  for (const api of [...processes, ...processes, ...processes]) {
    statuses.push((await api.stranger.send('POST', '/auth/code', { phone })).status);
  }

  expect(statuses).toEqual([200, 200, 200, 200, 200, 429]);
});
