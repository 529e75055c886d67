import { sumDurations } from '@hearthcut/core/durations';
import { DomainError } from '@hearthcut/core/errors';
import { getBasePoint, roundPoint } from '@hearthcut/core/geo';
import type { Role } from '@hearthcut/core/schemas/accounts';
import type { StylistProfile } from '@hearthcut/core/schemas/stylists';
import { sql, type RawBuilder } from 'kysely';
import type { Viewer } from '../accounts/viewer';
import { buildSlots, createBookedColumn, toCalendar } from '../bookings/calendars';
import type { FreeSlots } from '../bookings/slots-reply';
import type { Database } from '../database/connection';
import { prepareQuery, type Operand, type Placeholders } from '../database/prepared-query';
import type { QueryScope } from '../database/unit-of-work';
import { getAvatarUrl, toPhoto } from '../photos/photo-urls';
import { pickService, servicesColumn } from '../stylists/services';
import { isBookableBy } from '../stylists/stylist-rows';

const portfolioIdsColumn = sql<string[]>`array(
  select id from photos
  where owner_id = stylist_profiles.user_id and kind = 'portfolio'
  order by sequence_number
)`.as('portfolioIds');

interface ProfileLookup {
  stylistId: string;
  viewerId: string;
  viewerRole: Role;
}

/** An unlisted profile is visible only to its owner and to admins. */
export function isProfileVisibleTo(
  viewerId: Operand<string>,
  viewerRole: Operand<Role>,
): RawBuilder<boolean> {
  return sql`(${viewerRole} = 'admin' or stylist_profiles.user_id = ${viewerId} or ${isBookableBy(viewerId)})`;
}

const profileQuery = prepareQuery(
  (db, { stylistId, viewerId, viewerRole }: Placeholders<ProfileLookup>) =>
    db
      .selectFrom('stylistProfiles')
      .innerJoin('users', 'users.id', 'userId')
      .select(['id', 'name', 'photoId', 'status', 'bio', 'baseLat', 'baseLng', 'timeZone'])
      .select(['travelFeeCents', 'isLicenceVerified', 'ownEquipment'])
      .select(['ratingAvg', 'ratingCount', 'starCounts', servicesColumn, portfolioIdsColumn])
      .select(
        sql<boolean>`exists (
      select from favourites where client_id = ${viewerId} and stylist_id = ${stylistId}
    )`.as('isFavourite'),
      )
      .where('userId', '=', stylistId)
      .where(isProfileVisibleTo(viewerId, viewerRole)),
);

const slotsQuery = prepareQuery((db, values: Placeholders<ProfileLookup & { now: Date }>) =>
  db
    .selectFrom('stylistProfiles')
    .select(['availability', 'timeZone', servicesColumn, createBookedColumn(values.now)])
    .where('userId', '=', values.stylistId)
    .where(isProfileVisibleTo(values.viewerId, values.viewerRole)),
);

function createUnlistedError(): DomainError {
  return new DomainError('not_found', { message: 'This stylist isn’t available at the moment.' });
}

export async function getPublicProfile(
  db: Database,
  viewer: Viewer,
  stylistId: string,
): Promise<StylistProfile> {
  const lookup = { stylistId, viewerId: viewer.id, viewerRole: viewer.role };
  const stylist = await profileQuery.executeTakeFirstOrThrow(db, lookup, createUnlistedError);
  const base = getBasePoint(stylist);
  return {
    ...stylist,
    ...(base ? roundPoint(base) : { lat: null, lng: null }),
    isBookable: stylist.status === 'approved' && base !== null,
    photoUrl: getAvatarUrl(stylist.photoId),
    portfolio: stylist.portfolioIds.map(toPhoto),
  };
}

export async function getPublicSlots(
  { db, now }: QueryScope,
  viewer: Viewer,
  stylistId: string,
  serviceIds: string[],
): Promise<FreeSlots> {
  const lookup = { stylistId, viewerId: viewer.id, viewerRole: viewer.role, now };
  const stylist = await slotsQuery.executeTakeFirstOrThrow(db, lookup, createUnlistedError);
  const durationMin = sumDurations(serviceIds.map((id) => pickService(stylist.services, id)));
  return buildSlots(toCalendar(stylist), durationMin, now);
}
