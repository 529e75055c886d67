import { sumDurations } from '@hearthcut/core/durations';
import { createFieldError, DomainError } from '@hearthcut/core/errors';
import { roundDistanceKm } from '@hearthcut/core/geo';
import { getRequestExpiry } from '@hearthcut/core/lifecycle';
import { calculatePrice, type PriceBreakdown } from '@hearthcut/core/pricing';
import type { AddressSnapshot } from '@hearthcut/core/schemas/addresses';
import type { BookingInput, BookingItem } from '@hearthcut/core/schemas/bookings';
import { customAlphabet } from 'nanoid';
import { hash } from 'node:crypto';
import { lockUser } from '../accounts/accounts';
import type { AppContext } from '../context';
import type { Database } from '../database/connection';
import { runInTransaction, type UnitOfWork } from '../database/unit-of-work';
import { notifyParty } from '../notifications/notify';
import { getOwnedCard } from '../payments/payment-methods';
import { pickService, servicesColumn } from '../stylists/services';
import {
  getDistanceFromBaseKm,
  isBookableBy,
  lockStylist,
  type StylistRow,
} from '../stylists/stylist-rows';
import { applyTransition } from './apply-transition';
import { qualifiesForAutoAccept } from './auto-accept';
import { describeNewRequest } from './booking-notifications';
import { partyColumns, type BookingRow } from './booking-rows';
import { getBookingTimes } from './booking-times';
import { assertSlotFree, createBookedColumn, toCalendar } from './calendars';
import { assertClientMayBook } from './client-standing';

// No 0, 1, I, L or O, which are easily misread.
const generateRef = customAlphabet('23456789ABCDEFGHJKMNPQRSTUVWXYZ', 8);

interface BookingRequest extends BookingInput {
  clientId: string;
  idempotencyKey: string;
  inputHash: string;
  currency: string;
}

async function findReplayedBookingId(
  db: Database,
  { clientId, idempotencyKey, inputHash }: BookingRequest,
): Promise<string | undefined> {
  const booking = await db
    .selectFrom('bookings')
    .select(['id', 'inputHash'])
    .where((eb) => eb.and({ clientId, idempotencyKey }))
    .executeTakeFirst();
  if (booking && booking.inputHash !== inputHash) throw new DomainError('idempotency_key_reused');
  return booking?.id;
}

function getOwnedAddress(
  db: Database,
  { clientId, addressId }: BookingRequest,
): Promise<AddressSnapshot & { area: string }> {
  return db
    .selectFrom('addresses')
    .select(['label', 'line', 'lat', 'lng', 'notes', 'area'])
    .where((eb) => eb.and({ id: addressId, clientId }))
    .executeTakeFirstOrThrow(() =>
      createFieldError('addressId', 'not_found', 'Choose an address.'),
    );
}

/** Checks the services, price and time against the locked stylist, and returns what to freeze. */
async function quoteVisit(
  { db, now }: UnitOfWork,
  stylist: StylistRow,
  request: BookingRequest,
): Promise<{ items: BookingItem[]; price: PriceBreakdown }> {
  const { isBookable, services, booked } = await db
    .selectFrom('stylistProfiles')
    .select([
      isBookableBy(request.clientId).as('isBookable'),
      servicesColumn,
      createBookedColumn(now),
    ])
    .where('userId', '=', stylist.userId)
    .executeTakeFirstOrThrow();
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

  const calendar = toCalendar({ ...stylist, booked });
  assertSlotFree(calendar, sumDurations(items), new Date(request.startAt), now);
  return { items, price };
}

async function insertBooking(
  work: UnitOfWork,
  stylist: StylistRow,
  request: BookingRequest,
): Promise<BookingRow> {
  const { db, now } = work;
  await getOwnedCard(db, request.clientId, request.paymentMethodId);
  const { area, ...address } = await getOwnedAddress(db, request);
  const { items, price } = await quoteVisit(work, stylist, request);
  const distanceKm = getDistanceFromBaseKm(stylist, address);
  if (distanceKm > stylist.radiusKm) throw createFieldError('addressId', 'outside_radius');

  const { expectedTotalCents, ...requestFields } = request;
  const startAt = new Date(request.startAt);
  const booking = await db
    .insertInto('bookings')
    .values({
      ...requestFields,
      ...price,
      ...getBookingTimes(startAt, sumDurations(items)),
      ref: generateRef(),
      status: 'requested',
      timeZone: stylist.timeZone,
      addressSnapshot: JSON.stringify(address),
      area,
      distanceKm: roundDistanceKm(distanceKm),
      items: JSON.stringify(items),
      notes: request.notes || null,
      createdAt: now,
      expiresAt: getRequestExpiry(now, startAt),
    })
    .onConflict((conflict) => conflict.column('ref').doNothing())
    .returningAll()
    .returning(partyColumns)
    .executeTakeFirst();
  // No row means that the random reference was already in use.
  return booking ? { ...booking, reviewRating: null } : insertBooking(work, stylist, request);
}

/** Returns the booking's id. A repeated `idempotencyKey` returns the first booking's. */
export function createBooking(
  context: AppContext,
  clientId: string,
  idempotencyKey: string,
  input: BookingInput,
): Promise<string> {
  const inputHash = hash('sha256', JSON.stringify(input), 'base64url');
  const request = {
    ...input,
    clientId,
    idempotencyKey,
    inputHash,
    currency: context.settings.CURRENCY,
  };

  return runInTransaction(context, async (work) => {
    await lockUser(work, clientId);
    const replayedId = await findReplayedBookingId(work.db, request);
    if (replayedId) return replayedId;
    await assertClientMayBook(work, clientId);

    const stylist = await lockStylist(work, input.stylistId);
    const booking = await insertBooking(work, stylist, request);
    if (stylist.autoAcceptRegulars && (await qualifiesForAutoAccept(work.db, booking))) {
      await applyTransition(work, booking, 'accept', 'system');
    } else {
      work.publishEvent([clientId, stylist.userId], 'booking:status', {
        bookingId: booking.id,
        status: booking.status,
      });
      await notifyParty(work, booking, 'stylist', describeNewRequest(booking));
    }
    return booking.id;
  });
}
