import type { Page } from '@hearthcut/core/schemas/common';
import type { Favourite } from '@hearthcut/core/schemas/favourites';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Database } from '../database/connection';
import { prepareNewestFirstQuery } from '../database/pagination';
import type { Placeholders } from '../database/prepared-query';
import { createNotFoundError } from '../database/rows';
import { getAvatarUrl } from '../photos/photo-urls';
import { isBookableBy } from '../stylists/stylist-rows';

const favouritesQuery = prepareNewestFirstQuery(
  (db: Database, { clientId }: Placeholders<{ clientId: string }>) =>
    db
      .selectFrom('favourites')
      .innerJoin('stylistProfiles', 'userId', 'favourites.stylistId')
      .innerJoin('users', 'users.id', 'userId')
      .select(['favourites.sequenceNumber', 'id', 'name', 'photoId', 'ratingAvg', 'ratingCount'])
      .select(isBookableBy(clientId).as('isBookable'))
      .select((eb) =>
        jsonObjectFrom(
          eb
            .selectFrom('bookings')
            .select(['bookings.id', 'startAt', 'bookings.timeZone', 'items'])
            .where('bookings.clientId', '=', clientId)
            .whereRef('bookings.stylistId', '=', 'favourites.stylistId')
            .orderBy('bookings.createdAt', 'desc')
            .limit(eb.lit(1)),
        ).as('lastBooking'),
      )
      .where('favourites.clientId', '=', clientId),
  'favourites.sequenceNumber',
);

export function listFavourites(
  db: Database,
  clientId: string,
  cursor: string | undefined,
): Promise<Page<Favourite>> {
  return favouritesQuery.fetchPage(db, { clientId, cursor }, ({ lastBooking, ...stylist }) => ({
    ...stylist,
    photoUrl: getAvatarUrl(stylist.photoId),
    lastBooking: lastBooking && {
      ...lastBooking,
      startAt: new Date(lastBooking.startAt).toISOString(),
    },
  }));
}

export async function addFavourite(
  db: Database,
  clientId: string,
  stylistId: string,
): Promise<void> {
  await db
    .selectFrom('stylistProfiles')
    .select('userId')
    .where('userId', '=', stylistId)
    .where(isBookableBy(clientId))
    .executeTakeFirstOrThrow(createNotFoundError);
  await db
    .insertInto('favourites')
    .values({ clientId, stylistId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function removeFavourite(
  db: Database,
  clientId: string,
  stylistId: string,
): Promise<void> {
  await db
    .deleteFrom('favourites')
    .where((eb) => eb.and({ clientId, stylistId }))
    .execute();
}
