import { deleteExpiredSessions } from '../accounts/sessions';
import { deleteExpiredCodes } from '../accounts/sign-in-codes';
import { applyBookingTimers } from '../bookings/booking-timers';
import type { AppContext } from '../context';
import { createQueryScope } from '../database/unit-of-work';
import { deleteExpiredCardSetups } from '../payments/card-setup';
import { resolvePendingCharges } from '../payments/charge-resolution';
import { resolvePendingRefunds } from '../payments/refund-resolution';
import { deleteExpiredPings } from '../tracking/location-pings';

/** Applies everything that is due on the server's clock. Safe to run in several processes at once. */
export async function runSweep(context: AppContext): Promise<void> {
  await applyBookingTimers(context);

  const scope = createQueryScope(context);
  await deleteExpiredPings(scope);
  await deleteExpiredCodes(scope);
  await deleteExpiredSessions(scope);
  await deleteExpiredCardSetups(scope);

  // Last, because a slow processor must not delay the timers.
  await resolvePendingCharges(context);
  await resolvePendingRefunds(context);
}
