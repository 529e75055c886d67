import { addMilliseconds, DAY_MS, HOUR_MS } from '@hearthcut/core/durations';
import { sql, type RawBuilder } from 'kysely';
import type { AppContext } from '../context';
import { runInTransaction, type UnitOfWork } from '../database/unit-of-work';
import { escalateBooking } from '../disputes/open-dispute';
import { notifyParty } from '../notifications/notify';
import { applyTransition } from './apply-transition';
import { describePaymentReminder, describeVisitNotice } from './booking-notifications';
import { selectBookings, updateBooking, type BookingRow } from './booking-rows';

const REMINDER_DELAY_MS = 2 * HOUR_MS;
const ESCALATION_DELAY_MS = DAY_MS;

interface BookingTimer {
  /** Matches a partial index on `bookings`. */
  isDue(now: Date): RawBuilder<boolean>;
  /** Must make `isDue` false, which is what makes the timer run once. */
  apply(work: UnitOfWork, booking: BookingRow): Promise<void> | void;
}

const requestExpiry: BookingTimer = {
  isDue: (now) => sql`status = 'requested' and expires_at <= ${now}`,
  apply: (work, booking) => applyTransition(work, booking, 'expire', 'system'),
};

const visitNotice: BookingTimer = {
  isDue: (now) => sql`visit_notice_due_at <= ${now}`,
  apply: (work, booking) => {
    updateBooking(work, booking.id, { visitNoticeDueAt: null });
    // After an outage the start may already have passed.
    if (work.now < booking.startAt)
      notifyParty(work, booking, 'client', describeVisitNotice(booking));
  },
};

const paymentReminder: BookingTimer = {
  isDue: (now) => sql`
    status = 'completed' and due_cents > 0 and reminder_sent_at is null
    and closed_at <= ${addMilliseconds(now, -REMINDER_DELAY_MS)}
    and not exists (select from payments where booking_id = bookings.id and status = 'pending')`,
  apply: (work, booking) => {
    updateBooking(work, booking.id, { reminderSentAt: work.now });
    notifyParty(work, booking, 'client', describePaymentReminder(booking));
  },
};

const unfinishedEscalation: BookingTimer = {
  isDue: (now) => sql`
    accepted_at is not null and closed_at is null and escalated_at is null
    and end_at <= ${addMilliseconds(now, -ESCALATION_DELAY_MS)}`,
  apply: (work, booking) => escalateBooking(work, booking, 'unfinished'),
};

async function applyTimer(context: AppContext, timer: BookingTimer): Promise<void> {
  const isDue = timer.isDue(context.clock.now());
  const candidates = await context.db.selectFrom('bookings').select('id').where(isDue).execute();
  for (const { id } of candidates) {
    await runInTransaction(context, async (work) => {
      // Checked again under the lock: another process or a user may have acted first.
      const booking = await selectBookings(work.db)
        .where('id', '=', id)
        .where(isDue)
        .forNoKeyUpdate()
        .executeTakeFirst();
      if (booking) await timer.apply(work, booking);
    });
  }
}

export async function applyBookingTimers(context: AppContext): Promise<void> {
  for (const timer of [requestExpiry, visitNotice, paymentReminder, unfinishedEscalation]) {
    await applyTimer(context, timer);
  }
}
