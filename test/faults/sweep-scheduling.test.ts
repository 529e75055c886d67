import { HOUR_MS, MINUTE_MS } from '@hearthcut/core/durations';
import { JOB_CONCURRENCY } from '@hearthcut/server/jobs/worker';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { START_TIME } from '../support/defaults';
import { startTestApi, type TestApi } from '../support/test-api';
import { createClient, createStylist, type TestClient } from '../support/users';
import { requestBooking } from '../support/visits';
import { waitUntil } from '../support/wait-until';

// The cron reads the system time, which is frozen just before a minute that PostgreSQL has passed.
const CRON_TICK_MS = Math.floor(Date.now() / MINUTE_MS - 1) * MINUTE_MS;

let api: TestApi;
let client: TestClient;
let bookingId: string;

beforeEach(async () => {
  vi.useFakeTimers({ toFake: ['Date'], now: CRON_TICK_MS - 50 });
  api = await startTestApi({ environment: { ADAPTER_TIMEOUT_MS: '180000' } });
  client = await createClient(api);
  bookingId = (await requestBooking(client, await createStylist(api))).id;
  await api.readOutbox();
});

afterEach(async () => {
  await api.stop();
  vi.useRealTimers();
});

async function tickCronAfterRequestExpiry() {
  await api.clock.setNow(new Date(Date.parse(START_TIME) + 2 * HOUR_MS));
  vi.setSystemTime(CRON_TICK_MS);
}

async function waitForClosingStatus() {
  const query = 'select status from bookings where closed_at is not null';
  await waitUntil(async () => (await api.pool.query(query)).rowCount);
  return (await api.pool.query(query)).rows[0].status;
}

test('the cron runs the sweep on the minute', async () => {
  await tickCronAfterRequestExpiry();

  expect(await waitForClosingStatus()).toBe('expired');
});

test('the sweep takes the first free worker, ahead of a backlog of hung pushes', async () => {
  const finishPushes: (() => void)[] = [];
  const send = vi
    .spyOn(api.context.notifier, 'send')
    .mockImplementation(() => new Promise((resolve) => finishPushes.push(resolve)));
  for (let index = 0; index < 3 * JOB_CONCURRENCY; index++) {
    await client.post(`/bookings/${bookingId}/messages`, { text: 'Hello' });
  }
  await waitUntil(() => finishPushes.length === JOB_CONCURRENCY);
  await tickCronAfterRequestExpiry();
  const sweepJobQuery = `select from graphile_worker.jobs where task_identifier = 'sweep'`;
  await waitUntil(async () => (await api.pool.query(sweepJobQuery)).rowCount);

  finishPushes[0]?.();

  expect(await waitForClosingStatus()).toBe('expired');
  send.mockRestore();
  for (const finishPush of finishPushes) finishPush();
});
