import { fromEpochMinute, toEpochMinute } from '@hearthcut/core/durations';
import { calculateDistanceKm, roundDistanceKm, roundPoint } from '@hearthcut/core/geo';
import type { Interval } from '@hearthcut/core/intervals';
import { LIMITS } from '@hearthcut/core/limits';
import { idSchema } from '@hearthcut/core/schemas/common';
import {
  CARD_PHOTO_COUNT,
  CARD_SERVICE_COUNT,
  type BrowsePage,
  type BrowseQuery,
  type StylistCard,
} from '@hearthcut/core/schemas/stylists';
import { findFirstFreeStart, getBookingWindow } from '@hearthcut/core/slots';
import { getZonedDay, resolveWallClockRange } from '@hearthcut/core/zoned-days';
import * as z from 'zod';
import { createBookedColumn, toCalendar } from '../bookings/calendars';
import { decodeCursor, encodeCursor } from '../database/pagination';
import type { QueryScope } from '../database/unit-of-work';
import { getAvatarUrl, toPhoto } from '../photos/photo-urls';
import { servicesColumn } from '../stylists/services';
import { getBase, getDistanceFromBaseKm, isBookableBy } from '../stylists/stylist-rows';
import { createFavouriteColumn, portfolioIdsColumn } from './public-profiles';

const sortKeySchema = z.tuple([z.number(), idSchema]);
type SortKey = z.infer<typeof sortKeySchema>;

function getRequestedRange(query: BrowseQuery, timeZone: string): Interval | null {
  if (query.at) {
    const start = toEpochMinute(new Date(query.at));
    return { start, end: start + 1 };
  }
  if (!query.date) return null;
  const day = getZonedDay(timeZone, query.date);
  if (query.startMin === undefined) return day;
  const { start } = resolveWallClockRange(day, {
    startMin: query.startMin,
    endMin: query.startMin,
  });
  return { start, end: start + 1 };
}

function getSortKey(card: StylistCard, query: BrowseQuery): SortKey {
  const values = {
    nearest: calculateDistanceKm(card, query),
    price: card.lowestPriceCents,
    rating: -card.ratingAvg,
    soonest: card.nextFreeAt ? Date.parse(card.nextFreeAt) : Number.MAX_SAFE_INTEGER,
  };
  return [values[query.sort], card.id];
}

function compareSortKeys(a: SortKey, b: SortKey): number {
  return a[0] - b[0] || a[1].localeCompare(b[1]);
}

export async function browseStylists(
  { db, now }: QueryScope,
  clientId: string,
  query: BrowseQuery,
): Promise<BrowsePage> {
  const afterKey = query.cursor && decodeCursor(query.cursor, sortKeySchema);
  const stylists = await db
    .selectFrom('stylistProfiles')
    .innerJoin('users', 'users.id', 'userId')
    .selectAll('stylistProfiles')
    .select(['id', 'name', 'photoId', servicesColumn, portfolioIdsColumn])
    .select([createBookedColumn(now), createFavouriteColumn(clientId)])
    .where(isBookableBy(clientId))
    .execute();
  const covering = stylists.filter(
    (stylist) =>
      getDistanceFromBaseKm(stylist, query) <= stylist.radiusKm && stylist.services.length > 0,
  );

  const window = getBookingWindow(now);
  const cards: StylistCard[] = [];
  for (const stylist of covering) {
    const base = getBase(stylist);
    if (!base || !stylist.name.toLowerCase().includes(query.search?.toLowerCase() ?? '')) continue;
    const calendar = toCalendar(stylist);
    const requested = getRequestedRange(query, stylist.timeZone);
    const range = requested
      ? { start: Math.max(requested.start, window.start), end: Math.min(requested.end, window.end) }
      : window;
    const services = stylist.services.filter(
      (service) =>
        service.category === (query.service ?? service.category) &&
        service.priceCents <= (query.maxPrice ?? Infinity) &&
        (!requested || findFirstFreeStart(calendar, service.durationMin, range) !== null),
    );
    if (services.length === 0) continue;
    const shortestMin = Math.min(...services.map((service) => service.durationMin));
    const nextStart = findFirstFreeStart(calendar, shortestMin, range);
    cards.push({
      ...stylist,
      ...roundPoint(base),
      photoUrl: getAvatarUrl(stylist.photoId),
      distanceKm: roundDistanceKm(calculateDistanceKm(roundPoint(base), query)),
      lowestPriceCents: Math.min(...services.map((service) => service.priceCents)),
      nextFreeAt: nextStart === null ? null : fromEpochMinute(nextStart).toISOString(),
      thumbnailUrls: stylist.portfolioIds
        .slice(0, CARD_PHOTO_COUNT)
        .map((id) => toPhoto(id).thumbnailUrl),
      services: services.slice(0, CARD_SERVICE_COUNT),
    });
  }

  const remaining = cards
    .filter((card) => !afterKey || compareSortKeys(getSortKey(card, query), afterKey) > 0)
    .sort((a, b) => compareSortKeys(getSortKey(a, query), getSortKey(b, query)));
  const lastCard = remaining.length > LIMITS.pageSize ? remaining[LIMITS.pageSize - 1] : undefined;
  return {
    items: remaining.slice(0, LIMITS.pageSize),
    nextCursor: lastCard ? encodeCursor(getSortKey(lastCard, query)) : null,
    isCovered: covering.length > 0,
  };
}
