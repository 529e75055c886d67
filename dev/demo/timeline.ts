import { addDays } from '@hearthcut/core/calendar-dates';
import { addMilliseconds, fromEpochMinute, MINUTE_MS } from '@hearthcut/core/durations';
import { toWallClock } from '@hearthcut/core/time-format';
import { getZonedDay } from '@hearthcut/core/zoned-days';
import type { Clock } from '@hearthcut/server/ports';
import { DEMO_TIME_ZONE } from './working-hours';

export interface Timeline {
  /** The real current time, at which the demo's history ends. */
  present: Date;
  /** Reads as the time of the running action, or as `startAt` before the first. */
  clock: Clock;
  /** An action scheduled after `present` is dropped, which leaves a booking part-way through. */
  scheduleAction(at: Date, run: () => Promise<unknown>): void;
  /** Runs the actions one at a time, in chronological order. */
  runActions(): Promise<void>;
}

export function createTimeline(startAt: Date, present: Date): Timeline {
  const actions: { at: Date; run: () => Promise<unknown> }[] = [];
  let now = startAt;
  return {
    present,
    clock: { now: () => now },
    scheduleAction: (at, run) => {
      if (at <= present) actions.push({ at, run });
    },
    runActions: async () => {
      for (const { at, run } of actions.toSorted((a, b) => a.at.getTime() - b.at.getTime())) {
        now = at;
        await run();
      }
    },
  };
}

export function addMinutes(instant: Date, minuteCount: number): Date {
  return addMilliseconds(instant, minuteCount * MINUTE_MS);
}

/** `hour` hours into the UK day that is `dayOffset` days from today. */
export function getDayTime({ present }: Timeline, dayOffset: number, hour: number): Date {
  const date = addDays(toWallClock(present, DEMO_TIME_ZONE).date, dayOffset);
  return fromEpochMinute(getZonedDay(DEMO_TIME_ZONE, date).start + hour * 60);
}
