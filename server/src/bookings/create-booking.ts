import { sumDurations } from '@hearthcut/core/durations';
import { createFieldError, DomainError } from '@hearthcut/core/errors';
import { roundDistanceKm } from '@hearthcut/core/geo';
import { getRequestExpiry } from '@hearthcut/core/lifecycle';
import { calculatePrice, type PriceBreakdown } from '@hearthcut/core/pricing';
import type { Booking, BookingInput, BookingItem } from '@hearthcut/core/schemas/bookings';
import { sql, type Insertable } from 'kysely';
import { customAlphabet } from 'nanoid';
import { hash } from 'node:crypto';
import { lockUser } from '../accounts/accounts';
import type { Party } from '../accounts/viewer';
import type { AppContext } from '../context';
import type { Database, Tables } from '../database/connection';
import { prepareQuery, type Placeholders } from '../database/prepared-query';
import { runInTransaction } from '../database/unit-of-work';
import { notifyParty } from '../notifications/notify';
import { createUnknownCardError } from '../payments/payment-methods';
import { pickService } from '../stylists/services';
import { getDistanceFromBaseKm, lockStylist, type StylistRow } from '../stylists/stylist-rows';
import { applyTransition } from './apply-transition';
import { qualifiesForAutoAccept } from './auto-accept';
import type { BookingDetails } from './booking-details';
import { loadBookingFacts, type BookingFacts, type BookingRequest } from './booking-facts';
import { describeNewRequest } from './booking-notifications';
import { partyColumns } from './booking-rows';
import { getBookingTimes } from './booking-times';
import { assertSlotFree, toCalendar } from './calendars';
import { assertClientMayBook } from './client-standing';
import { presentBooking } from './present-booking';
import { getBooking } from './read-bookings';

// No 0, 1, I, L or O, which are easily misread.
const generateRef = customAlphabet('23456789ABCDEFGHJKMNPQRSTUVWXYZ', 8);

// prettier-ignore
const INSERTED_COLUMNS = [
  'ref', 'clientId', 'stylistId', 'idempotencyKey', 'inputHash', 'status', 'createdAt', 'expiresAt',
  'startAt', 'endAt', 'bufferedEndAt', 'timeZone', 'addressId', 'addressSnapshot', 'area',
  'distanceKm', 'items', 'notes', 'patchTest', 'paymentMethodId', 'currency', 'subtotalCents',
  'travelFeeCents', 'platformFeeCents', 'totalCents',
] as const;

type InsertedValues = Required<
  Pick<Insertable<Tables['bookings']>, (typeof INSERTED_COLUMNS)[number]>
>;
type NewBooking = Omit<InsertedValues, 'ref'>;

const insertBookingQuery = prepareQuery((db, values: Placeholders<InsertedValues>) =>
  db
    .insertInto('bookings')
    .columns(INSERTED_COLUMNS)
    .expression(sql`values (${sql.join(INSERTED_COLUMNS.map((column) => values[column]))})`)
    .onConflict((conflict) => conflict.column('ref').doNothing())
    .returningAll()
    .returning(partyColumns),
);

/** What a booking cannot have yet. */
const NO_DETAILS = {
  reviewRating: null,
  lastPayment: null,
  settledRefunds: [],
  disputes: [],
  ping: null,
  unreadCount: null,
};

/** Checks the services, price and time against the locked stylist, and returns what to freeze. */
function quoteVisit(
  request: BookingRequest,
  stylist: StylistRow,
  { isBookable, services, booked }: BookingFacts,
  now: Date,
): { items: BookingItem[]; price: PriceBreakdown } {
  if (!isBookable) throw new DomainError('stylist_unavailable');

  const items = request.items.map(({ serviceId, forName }) => {
    const { name, category, priceCents, durationMin } = pickService(services, serviceId);
    return {
      serviceId,
      nameSnapshot: name,
      category,
      priceCents,
      durationMin,
      forName: forName || null,
    };
  });
  const price = calculatePrice(items, stylist.travelFeeCents);
  if (price.totalCents !== request.expectedTotalCents) throw new DomainError('price_changed');

  const calendar = toCalendar({
    availability: stylist.availability,
    timeZone: stylist.timeZone,
    booked,
  });
  assertSlotFree(calendar, sumDurations(items), new Date(request.startAt), now);
  return { items, price };
}

function buildBooking(
  request: BookingRequest,
  stylist: StylistRow,
  facts: BookingFacts,
  now: Date,
): NewBooking {
  assertClientMayBook(facts.standing);
  if (!facts.cardId) throw createUnknownCardError();
  if (!facts.address) throw createFieldError('addressId', 'not_found', 'Choose an address.');
  const { area, ...address } = facts.address;
  const { items, price } = quoteVisit(request, stylist, facts, now);
  const distanceKm = getDistanceFromBaseKm(stylist, address);
  if (distanceKm > stylist.radiusKm) throw createFieldError('addressId', 'outside_radius');

  const { expectedTotalCents, ...requestFields } = request;
  const startAt = new Date(request.startAt);
  return {
    ...requestFields,
    ...price,
    ...getBookingTimes(startAt, sumDurations(items)),
    status: 'requested',
    timeZone: stylist.timeZone,
    addressSnapshot: JSON.stringify(address),
    area,
    distanceKm: roundDistanceKm(distanceKm),
    items: JSON.stringify(items),
    notes: request.notes || null,
    patchTest: request.patchTest ?? null,
    createdAt: now,
    expiresAt: getRequestExpiry(now, startAt),
  };
}

async function insertBooking(db: Database, booking: NewBooking): Promise<BookingDetails> {
  const row = await insertBookingQuery.executeTakeFirst(db, { ...booking, ref: generateRef() });
  // No row means that the random reference was already in use.
  return row ? Object.assign(row, NO_DETAILS) : insertBooking(db, booking);
}

/** A repeated `idempotencyKey` returns the first booking. */
export function createBooking(
  context: AppContext,
  client: Party,
  idempotencyKey: string,
  input: BookingInput,
): Promise<Booking> {
  const inputHash = hash('sha256', JSON.stringify(input), 'base64url');
  const currency = context.settings.CURRENCY;
  const request = { ...input, clientId: client.id, idempotencyKey, inputHash, currency };

  return runInTransaction(context, async (work) => {
    const [, stylist, facts] = await Promise.all([
      lockUser(work, client.id),
      lockStylist(work, input.stylistId),
      loadBookingFacts(work, request),
    ]);
    if (facts.replayed) {
      if (facts.replayed.inputHash !== inputHash) throw new DomainError('idempotency_key_reused');
      return getBooking(work, client, facts.replayed.id);
    }

    const booking = await insertBooking(work.db, buildBooking(request, stylist, facts, work.now));
    if (stylist.autoAcceptRegulars && (await qualifiesForAutoAccept(work.db, booking))) {
      applyTransition(work, booking, 'accept', 'system');
      return getBooking(work, client, booking.id);
    }
    work.publishEvent([client.id, stylist.userId], 'booking:status', {
      bookingId: booking.id,
      status: booking.status,
    });
    notifyParty(work, booking, 'stylist', describeNewRequest(booking));
    return presentBooking(booking, client.role, work.now);
  });
}
