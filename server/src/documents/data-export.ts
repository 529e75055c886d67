import { stylistSettingsSchema } from '@hearthcut/core/schemas/stylist-settings';
import { getAccount } from '../accounts/accounts';
import type { Party } from '../accounts/viewer';
import { listAddresses } from '../addresses/addresses';
import { selectBookingDetails } from '../bookings/booking-details';
import { isBookingVisibleTo } from '../bookings/booking-rows';
import { PARTY_ID_COLUMNS } from '../bookings/parties';
import { presentBooking } from '../bookings/present-booking';
import type { AppContext } from '../context';
import type { Database } from '../database/connection';
import { getEarningsSummary } from '../earnings/earnings-totals';
import { listPaymentMethods } from '../payments/payment-methods';
import { listPortfolio } from '../photos/photos';
import { getAvailability } from '../stylists/availability';
import { listServices } from '../stylists/services';
import { getStylistSettings } from '../stylists/stylist-settings';

async function collectClientData(db: Database, clientId: string): Promise<object> {
  return {
    addresses: await listAddresses(db, clientId),
    paymentMethods: await listPaymentMethods(db, clientId),
    favourites: await db
      .selectFrom('favourites')
      .innerJoin('users', 'users.id', 'stylistId')
      .select(['stylistId', 'name'])
      .where('clientId', '=', clientId)
      .execute(),
  };
}

async function collectStylistData(context: AppContext, stylistId: string): Promise<object> {
  const { db } = context;
  return {
    // No response schema filters this file, so the row's internal columns are dropped here.
    profile: stylistSettingsSchema.parse(await getStylistSettings(db, stylistId)),
    availability: await getAvailability(context, stylistId),
    services: await listServices(db, stylistId),
    portfolio: await listPortfolio(db, stylistId),
    earnings: await getEarningsSummary(db, stylistId),
    payouts: await db
      .selectFrom('payouts')
      .select(['amountCents', 'reference', 'createdAt'])
      .where('stylistId', '=', stylistId)
      .execute(),
    clientRecords: await db
      .selectFrom('clientRecords')
      .select(['clientId', 'notes', 'isBlocked'])
      .where('stylistId', '=', stylistId)
      .execute(),
  };
}

/** Everything that the user could read in the app, so nothing of the other party's is added. */
export async function createDataExport(context: AppContext, party: Party): Promise<string> {
  const { db } = context;
  const now = context.clock.now();
  const bookings = await selectBookingDetails(db, party).orderBy('startAt').execute();
  const data = {
    exportedAt: now,
    account: await getAccount(context, party.id),
    ...(party.role === 'client'
      ? await collectClientData(db, party.id)
      : await collectStylistData(context, party.id)),
    bookings: bookings.map((booking) => presentBooking(booking, party.role, now)),
    messages: await db
      .selectFrom('messages')
      .innerJoin('bookings', 'bookings.id', 'bookingId')
      .select(['bookingId', 'senderRole', 'text', 'messages.createdAt'])
      .where(isBookingVisibleTo(party))
      .orderBy('sequenceNumber')
      .execute(),
    reviews: await db
      .selectFrom('reviews')
      .select(['bookingId', 'rating', 'text', 'createdAt'])
      .where(PARTY_ID_COLUMNS[party.role], '=', party.id)
      .execute(),
    notifications: await db
      .selectFrom('notifications')
      .select(['title', 'body', 'createdAt'])
      .where('userId', '=', party.id)
      .execute(),
    devices: await db
      .selectFrom('devices')
      .innerJoin('sessions', 'sessions.id', 'sessionId')
      .select('platform')
      .where('userId', '=', party.id)
      .execute(),
  };
  return JSON.stringify(data, null, 2);
}
