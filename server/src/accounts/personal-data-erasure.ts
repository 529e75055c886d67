import { sql, type RawBuilder } from 'kysely';
import { involvesUser } from '../bookings/booking-rows';
import { toContainsPattern } from '../database/rows';
import type { UnitOfWork } from '../database/unit-of-work';
import { enqueueJob } from '../jobs/job-queue';
import type { UserRow } from './accounts';

const DELETED_USER_NAME = 'Anonymous';

/** Whether `column` contains any word of `names`, in any case. It errs towards a match. */
function mentionsName(column: string, names: string[]): RawBuilder<boolean> {
  const patterns = names
    .flatMap((name) => name.match(/[\p{L}\p{M}]{2,}/gu) ?? [])
    .map(toContainsPattern);
  return sql<boolean>`${sql.ref(column)} ilike any(${patterns})`;
}

/** Free text about a booking may name either party, whoever wrote it. */
function eraseBookingText({ db, defer }: UnitOfWork, userId: string): void {
  const ids = db.selectFrom('bookings').select('id').where(involvesUser(userId));
  defer(db.updateTable('bookings').set({ cancelReason: null }).where('id', 'in', ids).execute());
  for (const table of ['messages', 'conversations', 'notifications'] as const) {
    defer(db.deleteFrom(table).where('bookingId', 'in', ids).execute());
  }
  for (const table of ['bookingEvents', 'adminActions'] as const) {
    defer(db.updateTable(table).set({ reason: null }).where('bookingId', 'in', ids).execute());
  }
  defer(db.updateTable('refunds').set({ reason: '' }).where('bookingId', 'in', ids).execute());
  defer(
    db
      .updateTable('disputes')
      .set({ text: '', resolution: null })
      .where('bookingId', 'in', ids)
      .execute(),
  );
}

async function eraseCards(work: UnitOfWork, clientId: string): Promise<void> {
  const { db, defer } = work;
  defer(db.deleteFrom('cardSetups').where('clientId', '=', clientId).execute());
  const cards = await db
    .deleteFrom('paymentMethods')
    .where('clientId', '=', clientId)
    .returning('providerToken as cardToken')
    .execute();
  for (const card of cards) enqueueJob(work, 'remove_card', card);

  const bookingIds = db.selectFrom('bookings').select('id').where('clientId', '=', clientId);
  defer(
    db
      .updateTable('payments')
      .set({ brand: null, last4: null })
      .where('bookingId', 'in', bookingIds)
      .execute(),
  );
}

/** A review stays, unsigned; its text goes only if it names the author or one of their family. */
async function eraseIdentifyingReviews({ db, defer }: UnitOfWork, client: UserRow): Promise<void> {
  const bookings = await db
    .selectFrom('bookings')
    .select('items')
    .where('clientId', '=', client.id)
    .execute();
  const familyNames = bookings.flatMap(({ items }) => items.flatMap((item) => item.forName ?? []));
  defer(
    db
      .updateTable('reviews')
      .set({ text: '' })
      .where('clientId', '=', client.id)
      .where(mentionsName('text', [client.name, ...familyNames]))
      .execute(),
  );
}

async function eraseClientData(work: UnitOfWork, client: UserRow): Promise<void> {
  const { db, defer } = work;
  await eraseIdentifyingReviews(work, client);
  defer(
    db
      .updateTable('bookings')
      .set({
        addressId: null,
        addressSnapshot: null,
        area: '',
        paymentMethodId: null,
        notes: null,
        patchTest: null,
        inputHash: '',
        items: sql`(
        select jsonb_agg(item || '{"forName": null}' order by ordinal)
        from jsonb_array_elements(items) with ordinality as entry(item, ordinal)
      )`,
      })
      .where('clientId', '=', client.id)
      .execute(),
  );
  for (const table of ['addresses', 'favourites', 'clientRecords'] as const) {
    defer(db.deleteFrom(table).where('clientId', '=', client.id).execute());
  }
  await eraseCards(work, client.id);
}

function eraseStylistData({ db, defer }: UnitOfWork, { id: stylistId, name }: UserRow): void {
  defer(
    db
      .updateTable('stylistProfiles')
      .set({
        status: 'unsubmitted',
        rejectReason: null,
        licenceNumber: null,
        licenceRegion: null,
        licencePhotoId: null,
        licenceSubmittedAt: null,
        isLicenceVerified: false,
        bio: '',
        baseLat: null,
        baseLng: null,
        baseLine: '',
        availability: sql`default`,
      })
      .where('userId', '=', stylistId)
      .execute(),
  );
  for (const table of ['services', 'clientRecords'] as const) {
    defer(db.deleteFrom(table).where('stylistId', '=', stylistId).execute());
  }
  defer(db.updateTable('reviews').set({ text: '' }).where('stylistId', '=', stylistId).execute());
  // A bank transfer's reference often holds the payee's name.
  defer(
    db
      .updateTable('payouts')
      .set({ reference: '' })
      .where('stylistId', '=', stylistId)
      .where(mentionsName('reference', [name]))
      .execute(),
  );
}

/** Amounts, dates, references and star ratings stay, for accounting. */
export async function erasePersonalData(work: UnitOfWork, user: UserRow): Promise<void> {
  const { db, defer, now } = work;
  eraseBookingText(work, user.id);
  if (user.chosenRole === 'client') await eraseClientData(work, user);
  if (user.chosenRole === 'stylist') eraseStylistData(work, user);

  defer(
    db.updateTable('adminActions').set({ reason: null }).where('subjectId', '=', user.id).execute(),
  );
  defer(db.deleteFrom('notifications').where('userId', '=', user.id).execute());
  defer(db.deleteFrom('sessions').where('userId', '=', user.id).execute());
  defer(db.deleteFrom('photos').where('ownerId', '=', user.id).execute());
  defer(
    db
      .updateTable('users')
      .set({ name: DELETED_USER_NAME, phone: null, isAdmin: false, deletedAt: now })
      .where('id', '=', user.id)
      .execute(),
  );
}
