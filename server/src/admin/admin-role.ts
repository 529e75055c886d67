import { sql } from 'kysely';
import { countUnsettledBookings } from '../accounts/account-deletion';
import type { Database } from '../database/connection';
import { logAdminAction } from './admin-log';

const DEFAULT_ADMIN_NAME = 'Operator';

export function grantAdminRole(database: Database, phone: string, now: Date): Promise<void> {
  return database.transaction().execute(async (db) => {
    const { id } = await db
      .insertInto('users')
      .values({ phone, isAdmin: true, name: DEFAULT_ADMIN_NAME, createdAt: now })
      .onConflict((conflict) =>
        conflict.column('phone').doUpdateSet({
          isAdmin: true,
          name: sql`coalesce(nullif(users.name, ''), excluded.name)`,
        }),
      )
      .returning('id')
      .executeTakeFirstOrThrow();

    // An admin has no screens for answering bookings, and must not review their own licence.
    const licenceHolder = await db
      .selectFrom('stylistProfiles')
      .select('userId')
      .where('userId', '=', id)
      .where('status', '<>', 'unsubmitted')
      .executeTakeFirst();
    if (licenceHolder || (await countUnsettledBookings(db, id)) > 0) {
      throw new Error(
        `${phone} has a submitted licence or unsettled bookings; use another number.`,
      );
    }
    await logAdminAction({ db, now }, { type: 'grant_admin', subjectId: id });
  });
}

export function revokeAdminRole(database: Database, phone: string, now: Date): Promise<void> {
  return database.transaction().execute(async (db) => {
    const { id } = await db
      .updateTable('users')
      .set({ isAdmin: false })
      .where((eb) => eb.and({ phone, isAdmin: true }))
      .returning('id')
      .executeTakeFirstOrThrow(() => new Error(`${phone} is not an admin.`));
    await logAdminAction({ db, now }, { type: 'revoke_admin', subjectId: id });
  });
}
