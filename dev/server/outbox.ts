import type { PushMessage } from '@hearthcut/core/schemas/notifications';
import type { Notifier, SmsSender } from '@hearthcut/server/ports';
import { setTimeout as delay } from 'node:timers/promises';
import type { Pool } from 'pg';

/** What the stand-ins were asked to do, oldest first. */
export interface Outbox {
  sms: { phone: string; text: string }[];
  pushes: (PushMessage & { deviceTokens: string[] })[];
  charges: { bookingId: string; amountCents: number; status: 'settled' | 'failed' }[];
}

const JOB_POLL_INTERVAL_MS = 15;

export function createRecordingSmsSender(pool: Pool): SmsSender {
  return {
    sendSms: async (phone, text) => {
      await pool.query('insert into dev.sms (phone, text) values ($1, $2)', [phone, text]);
    },
  };
}

export function createRecordingNotifier(pool: Pool): Notifier {
  return {
    // Each send names its devices, so there is nothing to remember.
    registerDevice: async () => undefined,
    send: async (_userId, message, devices) => {
      const deviceTokens = devices.map((device) => device.token);
      await pool.query('insert into dev.pushes (message) values ($1)', [
        { ...message, deviceTokens },
      ]);
    },
  };
}

/** Waits for the jobs that are due. One that a killed process left locked is not waited for. */
export async function waitForDueJobs(pool: Pool): Promise<void> {
  const query = `
    select from graphile_worker.jobs
    where run_at <= now() and (
      (locked_at is null and attempts < max_attempts) or locked_at > now() - interval '15 seconds'
    ) limit 1`;
  while ((await pool.query(query)).rowCount) await delay(JOB_POLL_INTERVAL_MS);
}

export async function readOutbox(pool: Pool): Promise<Outbox> {
  await waitForDueJobs(pool);
  const sms = await pool.query('select phone, text from dev.sms order by id');
  const pushes = await pool.query('select message from dev.pushes order by id');
  const charges = await pool.query(`
    select booking_id as "bookingId", amount_cents as "amountCents",
      case when failure_reason is null then 'settled' else 'failed' end as status
    from dev.charges order by id`);
  return { sms: sms.rows, pushes: pushes.rows.map((row) => row.message), charges: charges.rows };
}
