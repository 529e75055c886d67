import { run, type TaskList } from 'graphile-worker';
import type { AppContext } from '../context';
import { createPool } from '../database/connection';
import { createWorkerLogger } from '../logger';
import { deliverPush } from '../notifications/push-delivery';
import { removeProcessorCard } from '../payments/payment-methods';
import type { JobPayloads } from './job-queue';
import { runSweep } from './sweep';

const JOB_CONCURRENCY = 5;

export async function startWorker(context: AppContext): Promise<{ stop(): Promise<void> }> {
  const taskList: TaskList = {
    deliver_push: (payload) =>
      deliverPush(context, (payload as JobPayloads['deliver_push']).notificationId),
    remove_card: (payload) =>
      removeProcessorCard(context, (payload as JobPayloads['remove_card']).cardToken),
    sweep: () => runSweep(context),
  };
  // A pool of its own, so that the queue's LISTEN and polling take no connection from requests.
  const pool = createPool(context.settings.DATABASE_URL, context.logger, { max: JOB_CONCURRENCY });
  const runner = await run({
    pgPool: pool,
    taskList,
    crontab: '* * * * * sweep ?max=1&priority=-1',
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    logger: createWorkerLogger(context.logger),
  });
  return { stop: () => runner.stop().finally(() => pool.end()) };
}
