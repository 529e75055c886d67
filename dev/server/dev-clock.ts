import type { Clock } from '@hearthcut/server/ports';
import type { Pool } from 'pg';
import { setTimeout as delay } from 'node:timers/promises';

export interface MovableClock extends Clock {
  setNow(now: Date): Promise<void>;
}

const POLL_INTERVAL_MS = 100;

/** Real time plus an offset that every process on the database polls. */
export async function startSharedClock(pool: Pool): Promise<MovableClock> {
  let offsetMs = 0;

  async function loadOffset(): Promise<void> {
    const { rows } = await pool.query('select clock_offset_ms from dev.state');
    offsetMs = rows[0].clock_offset_ms;
  }

  async function pollOffset(): Promise<void> {
    while (!pool.ending) {
      // During a database outage the last offset stays in use.
      await loadOffset().catch(() => undefined);
      await delay(POLL_INTERVAL_MS);
    }
  }

  await loadOffset();
  void pollOffset();
  return {
    now: () => new Date(Date.now() + offsetMs),
    setNow: async (now) => {
      await pool.query('update dev.state set clock_offset_ms = $1', [now.getTime() - Date.now()]);
      // Gives the other processes time to poll.
      await delay(2 * POLL_INTERVAL_MS);
      await loadOffset();
    },
  };
}
