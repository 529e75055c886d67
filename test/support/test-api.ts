import { dropDatabase } from '../../dev/server/database-setup';
import { deleteAllRows } from '../../dev/server/delete-all-rows';
import type { MovableClock } from '../../dev/server/dev-clock';
import { readOutbox, waitForDueJobs } from '../../dev/server/outbox';
import { startDevServer, type DevServerOptions } from '../../dev/server/start-dev-server';
import { START_TIME } from './defaults';
import { HttpClient } from './http-client';
import { createTestDatabase } from './test-database';

export type TestApi = Awaited<ReturnType<typeof startTestApi>>;
export type TestApiOptions = Omit<DevServerOptions, 'databaseUrl' | 'clock'> & { now?: string };

/** Moves only when a test moves it, so that deadlines can be tested to the millisecond. */
function createFrozenClock(startTime: string): MovableClock {
  let currentTime = new Date(startTime);
  return {
    now: () => currentTime,
    setNow: async (now) => {
      currentTime = now;
    },
  };
}

/** The real API with stand-in vendors, in this process, on a loopback port and its own database. */
export async function startTestApi({ now = START_TIME, ...options }: TestApiOptions = {}) {
  const databaseUrl = await createTestDatabase();
  const clock = createFrozenClock(now);
  const server = await startDevServer({
    ...options,
    databaseUrl,
    clock,
    environment: {
      PORT: '0',
      DATABASE_POOL_SIZE: '6',
      CODES_PER_ADDRESS_PER_HOUR: '100000',
      ...options.environment,
    },
  });
  const pool = server.standInPool;
  const stranger = new HttpClient(server.url);

  /** Resolves once everything that fell due has been done and delivered. */
  const moveClockTo = (instant: string | number | Date) =>
    stranger.post('/dev/clock', { now: new Date(instant) });

  return {
    url: server.url,
    context: server.context,
    databaseUrl,
    pool,
    /** `clock.setNow` moves the time without running the timers. */
    clock,
    stranger,
    moveClockTo,
    advanceClock: (durationMs: number) => moveClockTo(clock.now().getTime() + durationMs),
    readOutbox: () => readOutbox(pool),
    reset: async () => {
      await waitForDueJobs(pool);
      await deleteAllRows(pool);
      await stranger.post('/dev/faults', { chargeDelayMs: 0 });
      await clock.setNow(new Date(now));
    },
    stop: async () => {
      await server.stop();
      await dropDatabase(databaseUrl);
    },
  };
}
