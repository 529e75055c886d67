import { fromEpochMinute, toEpochMinute } from '@hearthcut/core/durations';
import { calculateDistanceKm, roundDistanceKm, roundPoint } from '@hearthcut/core/geo';
import {
  CARD_PHOTO_COUNT,
  CARD_SERVICE_COUNT,
  type BrowseQuery,
  type StylistCard,
} from '@hearthcut/core/schemas/stylists';
import { listSlotDays, type Calendar } from '@hearthcut/core/slots';
import { getZonedDay, resolveWallClockRange } from '@hearthcut/core/zoned-days';
import type { Database } from '@hearthcut/server/database/connection';
import { getAvatarUrl, toPhoto } from '@hearthcut/server/photos/photo-urls';

export type ReferenceStylist = Awaited<ReturnType<typeof loadReferenceStylists>>[number];

/** Loads every approved stylist from the source tables, without the listings or any index. */
export async function loadReferenceStylists(db: Database, clientId: string) {
  const profiles = await db
    .selectFrom('stylistProfiles')
    .innerJoin('users', 'id', 'userId')
    .selectAll()
    .where('status', '=', 'approved')
    .execute();
  const services = await db.selectFrom('services').selectAll().orderBy('sequenceNumber').execute();
  const photos = await db
    .selectFrom('photos')
    .select(['id', 'ownerId', 'kind'])
    .orderBy('sequenceNumber')
    .execute();
  const bookings = await db.selectFrom('bookings').selectAll().execute();
  const favourites = await db.selectFrom('favourites').selectAll().execute();
  const records = await db.selectFrom('clientRecords').selectAll().execute();

  return profiles.map((profile) => {
    const isOwn = (row: { stylistId: string }) => row.stylistId === profile.id;
    return {
      ...profile,
      services: services.filter((service) => isOwn(service) && service.active),
      portfolio: photos.filter(
        ({ ownerId, kind }) => ownerId === profile.id && kind === 'portfolio',
      ),
      booked: bookings
        .filter((booking) => isOwn(booking) && booking.holdsTime)
        .map(({ startAt, endAt }) => ({
          start: toEpochMinute(startAt),
          end: toEpochMinute(endAt),
        })),
      isFavourite: favourites.some((row) => isOwn(row) && row.clientId === clientId),
      isBlocked: records.some((row) => isOwn(row) && row.clientId === clientId && row.isBlocked),
    };
  });
}

/** Lists all 60 days of slots, then keeps those that the query asks for. */
function listMatchingStarts(
  calendar: Calendar,
  durationMin: number,
  query: BrowseQuery,
  now: Date,
) {
  const { at, date, startMin } = query;
  const starts = listSlotDays(calendar, durationMin, now)
    .filter((day) => !date || day.date === date)
    .flatMap((day) => day.starts);
  if (at) return starts.filter((start) => start === toEpochMinute(new Date(at)));
  if (!date || startMin === undefined) return starts;
  const day = getZonedDay(calendar.timeZone, date);
  const requested = resolveWallClockRange(day, { startMin, endMin: startMin });
  return starts.filter((start) => start === requested.start);
}

function getBase({ baseLat, baseLng }: ReferenceStylist) {
  return { lat: baseLat ?? NaN, lng: baseLng ?? NaN };
}

function toCards(stylist: ReferenceStylist, query: BrowseQuery, now: Date): StylistCard[] {
  const { id, name, ratingAvg, ratingCount, travelFeeCents, timeZone, isFavourite } = stylist;
  const calendar = { ...stylist.availability, timeZone, booked: stylist.booked };
  const services = stylist.services
    .filter((service) => !query.service || service.category === query.service)
    .filter((service) => service.priceCents <= (query.maxPrice ?? Infinity))
    .map((service) => ({
      ...service,
      starts: listMatchingStarts(calendar, service.durationMin, query, now),
    }))
    .filter((service) => service.starts.length > 0 || !(query.at || query.date));
  const [shortest] = services.toSorted((a, b) => a.durationMin - b.durationMin);
  if (!shortest) return [];

  const [nextStart] = shortest.starts;
  const pin = roundPoint(getBase(stylist));
  return [
    {
      ...{ id, name, ratingAvg, ratingCount, travelFeeCents, timeZone, isFavourite },
      ...pin,
      photoUrl: getAvatarUrl(stylist.photoId),
      distanceKm: roundDistanceKm(calculateDistanceKm(pin, query)),
      lowestPriceCents: Math.min(...services.map((service) => service.priceCents)),
      nextFreeAt: nextStart === undefined ? null : fromEpochMinute(nextStart).toISOString(),
      thumbnailUrls: stylist.portfolio
        .slice(0, CARD_PHOTO_COUNT)
        .map((photo) => toPhoto(photo.id).thumbnailUrl),
      services: services
        .slice(0, CARD_SERVICE_COUNT)
        .map(({ id, name, priceCents }) => ({ id, name, priceCents })),
    },
  ];
}

function getSortValue(card: StylistCard, query: BrowseQuery) {
  return {
    nearest: calculateDistanceKm(card, query),
    price: card.lowestPriceCents,
    rating: -card.ratingAvg,
    soonest: card.nextFreeAt ? Date.parse(card.nextFreeAt) : Number.MAX_SAFE_INTEGER,
  }[query.sort];
}

/** The plain definition of browse: every page at once. */
export function browseByReference(stylists: ReferenceStylist[], query: BrowseQuery, now: Date) {
  const covering = stylists.filter(
    (stylist) =>
      !stylist.isBlocked &&
      stylist.services.length > 0 &&
      calculateDistanceKm(getBase(stylist), query) <= stylist.radiusKm,
  );
  const items = covering
    .filter(({ name }) => name.toLowerCase().includes(query.search?.toLowerCase() ?? ''))
    .flatMap((stylist) => toCards(stylist, query, now))
    .sort(
      (a, b) =>
        getSortValue(a, query) - getSortValue(b, query) ||
        calculateDistanceKm(a, query) - calculateDistanceKm(b, query) ||
        (a.id < b.id ? -1 : 1),
    );
  return { items, isCovered: covering.length > 0 };
}
