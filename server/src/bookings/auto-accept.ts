import { sql } from 'kysely';
import type { Database } from '../database/connection';
import type { BookingRow } from './booking-rows';
import { loadRequestContexts } from './request-context';

/** A regular has completed a visit with this stylist and owes nothing to any stylist. */
async function isRegularClient(
  db: Database,
  { clientId, stylistId }: BookingRow,
): Promise<boolean> {
  const condition = sql<boolean>`exists (
    select from bookings
    where client_id = ${clientId} and stylist_id = ${stylistId} and status = 'completed'
  ) and not exists (select from bookings where client_id = ${clientId} and due_cents > 0)`;
  const { isRegular } = await db.selectNoFrom(condition.as('isRegular')).executeTakeFirstOrThrow();
  return isRegular;
}

export async function qualifiesForAutoAccept(db: Database, booking: BookingRow): Promise<boolean> {
  // The stylist must read the patch test answer before accepting colour.
  if (booking.items.some((item) => item.category === 'colour')) return false;
  if (!(await isRegularClient(db, booking))) return false;
  const context = (await loadRequestContexts(db, [booking.id])).get(booking.id);
  return !context?.gapBefore?.isTooShort && !context?.gapAfter?.isTooShort;
}
