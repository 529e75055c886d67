import { addMilliseconds } from '@hearthcut/core/durations';
import { SERVER_TIME_HEADER } from '@hearthcut/core/schemas/common';
import { createPool } from '@hearthcut/server/database/connection';
import { createLogger } from '@hearthcut/server/logger';
import { dropDatabase } from '../../dev/server/database-setup';
import { createDevSchema } from '../../dev/server/dev-schema';
import { readOutbox } from '../../dev/server/outbox';
import { spawnApiProcess, type ApiProcess } from './api-process';
import { START_TIME } from './defaults';
import { createTestDatabase } from './test-database';
import { waitUntil } from './wait-until';

export type ApiCluster = Awaited<ReturnType<typeof createApiCluster>>;
export type ClusterProcess = Awaited<ReturnType<ApiCluster['startProcess']>>;

async function readServerTime(api: ApiProcess) {
  const { headers } = await api.stranger.send('GET', '/health');
  return new Date(String(headers.get(SERVER_TIME_HEADER)));
}

/** A new database for any number of API processes, whose shared clock runs on from `START_TIME`. */
export async function createApiCluster() {
  const databaseUrl = await createTestDatabase();
  const pool = createPool(databaseUrl, createLogger('warn'), { max: 2 });
  const processes = new Set<ApiProcess>();

  async function getNow() {
    const { rows } = await pool.query('select clock_offset_ms from dev.state');
    return new Date(Date.now() + rows[0].clock_offset_ms);
  }

  /** Moves the time of every process, without running the timers. */
  async function setNow(now: Date) {
    await pool.query('update dev.state set clock_offset_ms = $1', [now.getTime() - Date.now()]);
    for (const api of processes) await waitUntil(async () => (await readServerTime(api)) >= now);
  }

  /** Runs the timers on every process at once, and waits for the deliveries. */
  async function runSweeps() {
    const now = await getNow();
    await Promise.all([...processes].map((api) => api.stranger.post('/dev/clock', { now })));
  }

  async function startProcess(environment: NodeJS.ProcessEnv = {}) {
    const api = await spawnApiProcess({ DATABASE_URL: databaseUrl, ...environment });
    processes.add(api);
    const stop = (signal: NodeJS.Signals) => {
      processes.delete(api);
      return api.stop(signal);
    };
    return { ...api, pool, stop };
  }

  await createDevSchema(pool);
  await setNow(new Date(START_TIME));
  return {
    databaseUrl,
    pool,
    getNow,
    setNow,
    runSweeps,
    startProcess,
    advanceClock: async (durationMs: number) => {
      await setNow(addMilliseconds(await getNow(), durationMs));
      await runSweeps();
    },
    readOutbox: () => readOutbox(pool),
    destroy: async () => {
      await Promise.all([...processes].map((api) => api.stop('SIGKILL')));
      await pool.end();
      await dropDatabase(databaseUrl);
    },
  };
}
