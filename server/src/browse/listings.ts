import { fromEpochMinute } from '@hearthcut/core/durations';
import { calculateDistanceKm, roundDistanceKm, roundPoint } from '@hearthcut/core/geo';
import type { Interval } from '@hearthcut/core/intervals';
import type { Availability } from '@hearthcut/core/schemas/availability';
import type { Service } from '@hearthcut/core/schemas/services';
import {
  CARD_SERVICE_COUNT,
  type BrowseQuery,
  type StylistCard,
} from '@hearthcut/core/schemas/stylists';
import { findFirstFreeStart } from '@hearthcut/core/slots';
import { sql } from 'kysely';
import { selectBookedIntervals, toCalendar } from '../bookings/calendars';
import { prepareQuery, type Placeholders } from '../database/prepared-query';
import { getAvatarUrl, toPhoto } from '../photos/photo-urls';
import { getStartRange, hasTimeFilter } from './start-range';

interface Listing {
  id: string;
  isFavourite: boolean;
  booked: Interval[];
  /** Copied from the stylist's own tables by triggers, in the transaction that changes them. */
  details: {
    name: string;
    photoId: string | null;
    baseLat: number;
    baseLng: number;
    radiusKm: number;
    travelFeeCents: number;
    ratingAvg: number;
    ratingCount: number;
    timeZone: string;
    availability: Availability;
    portfolioIds: string[];
    services: Service[];
  };
}

/** Omits stylists who have blocked the client. */
export const listingsQuery = prepareQuery(
  (
    _db,
    values: Placeholders<{ stylistIds: string[]; clientId: string; now: Date }>,
  ) => sql<Listing>`
    select stylist_id as id, details,
      ${selectBookedIntervals(sql`listing.stylist_id`, values.now)} as booked,
      stylist_id = any(array(
        select stylist_id from favourites where client_id = ${values.clientId}
      )) as is_favourite
    from stylist_listings as listing
    where stylist_id = any(${values.stylistIds}) and stylist_id <> all(array(
      select stylist_id from client_records where client_id = ${values.clientId} and is_blocked
    ))`,
);

/** Applies the exact rules of coverage, category, price and time. Null if the stylist fails one. */
export function buildCard(listing: Listing, query: BrowseQuery, now: Date): StylistCard | null {
  const { details, booked } = listing;
  const { availability, timeZone } = details;
  const base = { lat: details.baseLat, lng: details.baseLng };
  if (calculateDistanceKm(base, query) > details.radiusKm) return null;

  const calendar = toCalendar({ availability, timeZone, booked });
  const startRange = getStartRange(query, timeZone, now);
  const services = details.services.filter(
    ({ category, priceCents, durationMin }) =>
      category === (query.service ?? category) &&
      priceCents <= (query.maxPrice ?? Infinity) &&
      (!hasTimeFilter(query) || findFirstFreeStart(calendar, durationMin, startRange) !== null),
  );
  if (services.length === 0) return null;

  const shortestMin = Math.min(...services.map((service) => service.durationMin));
  const nextStart = findFirstFreeStart(calendar, shortestMin, startRange);
  const pin = roundPoint(base);
  return {
    id: listing.id,
    name: details.name,
    photoUrl: getAvatarUrl(details.photoId),
    ratingAvg: details.ratingAvg,
    ratingCount: details.ratingCount,
    travelFeeCents: details.travelFeeCents,
    timeZone,
    isFavourite: listing.isFavourite,
    lat: pin.lat,
    lng: pin.lng,
    distanceKm: roundDistanceKm(calculateDistanceKm(pin, query)),
    lowestPriceCents: Math.min(...services.map((service) => service.priceCents)),
    nextFreeAt: nextStart === null ? null : fromEpochMinute(nextStart).toISOString(),
    thumbnailUrls: details.portfolioIds.map((id) => toPhoto(id).thumbnailUrl),
    services: services.slice(0, CARD_SERVICE_COUNT),
  };
}
