import type { Interval } from '@hearthcut/core/intervals';
import type { AddressSnapshot } from '@hearthcut/core/schemas/addresses';
import type { BookingInput } from '@hearthcut/core/schemas/bookings';
import type { Service } from '@hearthcut/core/schemas/services';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import { prepareQuery, type Placeholders } from '../database/prepared-query';
import { createNotFoundError } from '../database/rows';
import type { QueryScope } from '../database/unit-of-work';
import { servicesColumn } from '../stylists/services';
import { isBookableBy } from '../stylists/stylist-rows';
import { createBookedColumn } from './calendars';
import { selectClientStanding, type ClientStanding } from './client-standing';

export interface BookingRequest extends BookingInput {
  clientId: string;
  idempotencyKey: string;
  inputHash: string;
  currency: string;
}

/** What decides a request, besides the stylist's own row. */
export interface BookingFacts {
  /** The booking already made with this idempotency key. */
  replayed: { id: string; inputHash: string } | null;
  standing: ClientStanding;
  /** Null unless the client owns the card. */
  cardId: string | null;
  /** Null unless the client owns the address. */
  address: (AddressSnapshot & { area: string }) | null;
  isBookable: boolean;
  services: Service[];
  booked: Interval[];
}

const factsQuery = prepareQuery((db, request: Placeholders<BookingRequest & { now: Date }>) => {
  const { clientId, idempotencyKey, now } = request;
  const replayed = db
    .selectFrom('bookings')
    .select(['id', 'inputHash'])
    .where((eb) => eb.and({ clientId, idempotencyKey }));
  const card = db
    .selectFrom('paymentMethods')
    .select('id')
    .where((eb) => eb.and({ id: request.paymentMethodId, clientId }));
  const address = db
    .selectFrom('addresses')
    .select(['label', 'line', 'lat', 'lng', 'notes', 'area'])
    .where((eb) => eb.and({ id: request.addressId, clientId }));
  return db
    .selectFrom('stylistProfiles')
    .select([
      jsonObjectFrom(replayed).as('replayed'),
      selectClientStanding(clientId, now).as('standing'),
      card.as('cardId'),
      jsonObjectFrom(address).as('address'),
      isBookableBy(clientId).as('isBookable'),
      servicesColumn,
      createBookedColumn(now),
    ])
    .where('userId', '=', request.stylistId);
});

/** Issue this after locking the client and the stylist, so that it sees what their last writer did. */
export function loadBookingFacts(
  { db, now }: QueryScope,
  request: BookingRequest,
): Promise<BookingFacts> {
  return factsQuery.executeTakeFirstOrThrow(db, { ...request, now }, createNotFoundError);
}
