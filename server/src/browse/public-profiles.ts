import { sumDurations } from '@hearthcut/core/durations';
import { DomainError } from '@hearthcut/core/errors';
import { roundPoint } from '@hearthcut/core/geo';
import type { Slots } from '@hearthcut/core/schemas/availability';
import type { StylistProfile } from '@hearthcut/core/schemas/stylists';
import { sql, type AliasedRawBuilder, type RawBuilder } from 'kysely';
import type { Viewer } from '../accounts/viewer';
import { buildSlots, createBookedColumn, toCalendar } from '../bookings/calendars';
import type { Database } from '../database/connection';
import type { QueryScope } from '../database/unit-of-work';
import { getAvatarUrl, toPhoto } from '../photos/photo-urls';
import { pickService, servicesColumn } from '../stylists/services';
import { getBase, isBookableBy } from '../stylists/stylist-rows';

const portfolioIdsColumn = sql<string[]>`array(
  select id from photos
  where owner_id = stylist_profiles.user_id and kind = 'portfolio'
  order by sequence_number
)`.as('portfolioIds');

function createFavouriteColumn(clientId: string): AliasedRawBuilder<boolean, 'isFavourite'> {
  return sql<boolean>`exists (
    select from favourites where client_id = ${clientId} and stylist_id = stylist_profiles.user_id
  )`.as('isFavourite');
}

/** An unlisted profile is visible only to its owner and to admins. */
export function isProfileVisibleTo(viewer: Viewer, stylistId: string): RawBuilder<boolean> {
  return viewer.role === 'admin' || viewer.id === stylistId
    ? sql.lit(true)
    : isBookableBy(viewer.id);
}

function createUnlistedError(): DomainError {
  return new DomainError('not_found', { message: 'This stylist isn’t available at the moment.' });
}

export async function getPublicProfile(
  db: Database,
  viewer: Viewer,
  stylistId: string,
): Promise<StylistProfile> {
  const { baseLat, baseLng, status, photoId, portfolioIds, ...stylist } = await db
    .selectFrom('stylistProfiles')
    .innerJoin('users', 'users.id', 'userId')
    .select(['id', 'name', 'photoId', 'status', 'bio', 'baseLat', 'baseLng', 'timeZone'])
    .select(['travelFeeCents', 'isLicenceVerified', 'ownEquipment'])
    .select(['ratingAvg', 'ratingCount', 'starCounts'])
    .select([servicesColumn, portfolioIdsColumn, createFavouriteColumn(viewer.id)])
    .where('userId', '=', stylistId)
    .where(isProfileVisibleTo(viewer, stylistId))
    .executeTakeFirstOrThrow(createUnlistedError);
  const base = getBase({ baseLat, baseLng });
  return {
    ...stylist,
    ...(base ? roundPoint(base) : { lat: null, lng: null }),
    isBookable: status === 'approved' && base !== null,
    photoUrl: getAvatarUrl(photoId),
    portfolio: portfolioIds.map(toPhoto),
  };
}

export async function getPublicSlots(
  { db, now }: QueryScope,
  viewer: Viewer,
  stylistId: string,
  serviceIds: string[],
): Promise<Slots> {
  const stylist = await db
    .selectFrom('stylistProfiles')
    .select(['availability', 'timeZone', servicesColumn, createBookedColumn(now)])
    .where('userId', '=', stylistId)
    .where(isProfileVisibleTo(viewer, stylistId))
    .executeTakeFirstOrThrow(createUnlistedError);
  const durationMin = sumDurations(serviceIds.map((id) => pickService(stylist.services, id)));
  return buildSlots(toCalendar(stylist), durationMin, now);
}
