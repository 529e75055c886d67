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
        conflict
          .column('phone')
          .doUpdateSet({
            isAdmin: true,
            name: sql`coalesce(nullif(users.name, ''), excluded.name)`,
          }),
      )
      .returning('id')
      .executeTakeFirstOrThrow();

    // An admin has no client or stylist screens, so could not answer bookings.
    const listing = await db
      .selectFrom('stylistProfiles')
      .select('userId')
      .where((eb) => eb.and({ userId: id, status: 'approved' }))
      .executeTakeFirst();
    if (listing || (await countUnsettledBookings(db, id)) > 0) {
      throw new Error(
        `${phone} is an approved stylist or has unsettled bookings; use another number.`,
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
