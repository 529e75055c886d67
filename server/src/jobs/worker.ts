import { SECOND_MS } from '@hearthcut/core/durations';
import { run, type Job, type Runner, type TaskList, type WorkerEvents } from 'graphile-worker';
import { sql } from 'kysely';
import { EventEmitter } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import type { Pool } from 'pg';
import type { AppContext } from '../context';
import { createPool } from '../database/connection';
import { createWorkerLogger } from '../logger';
import { deliverPush } from '../notifications/push-delivery';
import { removeProcessorCard } from '../payments/payment-methods';
import type { JobPayloads } from './job-queue';
import { runSweep } from './sweep';

export const JOB_CONCURRENCY = 5;
const RESTART_DELAY_MS = 2 * SECOND_MS;
const MAX_RECENT_JOB_COUNT = 200;

function startRunner(context: AppContext, pool: Pool, recentJobs: Job[]): Promise<Runner> {
  const taskList: TaskList = {
    deliver_push: (payload) =>
      deliverPush(context, (payload as JobPayloads['deliver_push']).notificationId),
    remove_card: (payload) =>
      removeProcessorCard(context, (payload as JobPayloads['remove_card']).cardToken),
    sweep: () => runSweep(context),
  };
  const events: WorkerEvents = new EventEmitter();
  events.on('job:success', ({ job }) => {
    if (recentJobs.push(job) > MAX_RECENT_JOB_COUNT) recentJobs.shift();
  });
  return run({
    events,
    pgPool: pool,
    taskList,
    // The priority puts the sweep ahead of any backlog; the key replaces a sweep that failed.
    crontab: '* * * * * sweep ?max=1&priority=-1&jobKey=sweep',
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    logger: createWorkerLogger(context.logger),
    // An unbatched result is an unhandled rejection when the database is unreachable.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });
}

/**
 * A runner exits if it cannot record a result. The job would stay locked for four hours and then
 * run again, so this records the successes and unlocks the runner's other jobs.
 */
async function recordLostResults({ db }: AppContext, recentJobs: Job[]): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    const runnerIds = recentJobs.map((job) => job.locked_by);
    const jobIds = recentJobs.map((job) => job.id);
    await sql`select graphile_worker.force_unlock_workers(${runnerIds})`.execute(transaction);
    await sql`select from graphile_worker.complete_jobs(${jobIds})`.execute(transaction);
  });
}

export async function startWorker(context: AppContext): Promise<{ stop(): Promise<void> }> {
  // A pool of its own, so that the queue's LISTEN and polling take no connection from requests.
  const pool = createPool(context.settings.DATABASE_URL, context.logger, { max: JOB_CONCURRENCY });
  const recentJobs: Job[] = [];
  let runner: Runner | undefined = await startRunner(context, pool, recentJobs);
  let isStopping = false;

  async function restartExitedRunners(): Promise<void> {
    while (!isStopping) {
      try {
        if (!runner) await recordLostResults(context, recentJobs);
        runner ??= await startRunner(context, pool, recentJobs);
        await (isStopping ? runner.stop() : runner.promise);
      } catch (err) {
        context.logger.error({ err }, 'job runner failed');
      }
      runner = undefined;
      if (!isStopping) await delay(RESTART_DELAY_MS);
    }
  }
  const supervision = restartExitedRunners();

  return {
    stop: async () => {
      isStopping = true;
      await Promise.allSettled([runner?.stop(), supervision]);
      await pool.end();
    },
  };
}
