import { SECOND_MS } from '@hearthcut/core/durations';
import { run, type Runner, type TaskList } from 'graphile-worker';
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

function startRunner(context: AppContext, pool: Pool): Promise<Runner> {
  const taskList: TaskList = {
    deliver_push: (payload) =>
      deliverPush(context, (payload as JobPayloads['deliver_push']).notificationId),
    remove_card: (payload) =>
      removeProcessorCard(context, (payload as JobPayloads['remove_card']).cardToken),
    sweep: () => runSweep(context),
  };
  return run({
    pgPool: pool,
    taskList,
    // The priority puts the sweep ahead of any backlog; the key replaces a sweep that failed.
    crontab: '* * * * * sweep ?max=1&priority=-1&jobKey=sweep',
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    logger: createWorkerLogger(context.logger),
    // Only batched results are retried and awaited; an unbatched one is an unhandled rejection
    // when the database is unreachable.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });
}

export async function startWorker(context: AppContext): Promise<{ stop(): Promise<void> }> {
  // A pool of its own, so that the queue's LISTEN and polling take no connection from requests.
  const pool = createPool(context.settings.DATABASE_URL, context.logger, { max: JOB_CONCURRENCY });
  let runner: Runner | undefined = await startRunner(context, pool);
  let isStopping = false;

  /** A runner exits when an outage outlasts its retries. */
  async function restartExitedRunners(): Promise<void> {
    while (!isStopping) {
      try {
        runner ??= await startRunner(context, pool);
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
