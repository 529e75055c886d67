import { applyBookingTimers } from '@hearthcut/server/bookings/booking-timers';
import type { AppContext } from '@hearthcut/server/context';
import { markInboxRead } from '@hearthcut/server/notifications/inbox';
import type { Pool } from 'pg';
import { DECLINING_CARD_NUMBER } from '../server/card-processor';
import { saveCard } from './accounts';
import { createDemo, type Demo } from './demo';
import { scheduleClientHistories } from './scenarios/client-histories';
import { scheduleCurrentVisits } from './scenarios/current-visits';
import { scheduleDisputes } from './scenarios/disputes';
import { schedulePastVisits } from './scenarios/past-visits';
import { schedulePayouts } from './scenarios/payouts';
import { scheduleUpcomingVisits } from './scenarios/upcoming-visits';
import { scheduleVetting } from './scenarios/vetting';
import { addMinutes } from './timeline';

/** Leaves only the last two hours' notifications unread. */
function scheduleInboxReads({ context, timeline, admin, clients, stylists }: Demo): void {
  for (const user of [admin, ...Object.values(clients), ...Object.values(stylists)]) {
    timeline.scheduleAction(addMinutes(timeline.present, -120), () =>
      markInboxRead(context.db, user.id),
    );
  }
}

/**
 * Fills an empty database by replaying two months of activity through the server's use cases, so
 * that ratings, balances and timelines agree with one another. It must finish before the job worker
 * starts, or a sweep on the real clock would expire the backdated requests.
 */
export async function seedDemoData(context: AppContext, pool: Pool): Promise<void> {
  const demo = await createDemo(context, pool);
  await saveCard(demo.context, pool, demo.clients.daniel.id, DECLINING_CARD_NUMBER);

  scheduleVetting(demo);
  // These have exact starts, so they reserve their times before any other booking.
  await scheduleCurrentVisits(demo);
  scheduleUpcomingVisits(demo);
  scheduleClientHistories(demo);
  scheduleDisputes(demo);
  schedulePastVisits(demo);
  schedulePayouts(demo);
  scheduleInboxReads(demo);
  demo.timeline.scheduleAction(demo.timeline.present, () => applyBookingTimers(demo.context));

  await demo.timeline.runActions();
}
