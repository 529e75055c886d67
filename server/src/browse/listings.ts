import { fromEpochMinute } from '@hearthcut/core/durations';
import { calculateDistanceKm, roundDistanceKm, roundPoint, type Point } from '@hearthcut/core/geo';
import type { Interval } from '@hearthcut/core/intervals';
import type { TimeOff } from '@hearthcut/core/schemas/availability';
import type { Service, ServiceCategory } from '@hearthcut/core/schemas/services';
import {
  CARD_SERVICE_COUNT,
  type BrowseQuery,
  type StylistCard,
} from '@hearthcut/core/schemas/stylists';
import { findFirstFreeStart } from '@hearthcut/core/slots';
import { getAvatarUrl, toPhoto } from '../photos/photo-urls';
import { getStartRange, hasTimeFilter } from './start-range';

export interface Listing {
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
    // Tuples take half the time of objects to parse.
    rules: [weekday: number, startMin: number, endMin: number][];
    services: [
      id: string,
      category: ServiceCategory,
      name: string,
      priceCents: number,
      durationMin: number,
    ][];
    blackouts: string[];
    timeOff: TimeOff[];
    portfolioIds: string[];
  };
}

/** What a stylist has that meets a query. */
export interface Offer {
  services: Service[];
  lowestPriceCents: number;
  /** In epoch minutes. */
  nextStart: number | null;
}

/** Applies the exact rules of coverage, category, price and time. Null if the stylist fails one. */
export function findOffer(
  { details, booked }: Listing,
  query: BrowseQuery,
  now: Date,
): Offer | null {
  const { baseLat, baseLng, blackouts, timeOff, timeZone } = details;
  if (calculateDistanceKm({ lat: baseLat, lng: baseLng }, query) > details.radiusKm) return null;

  const rules = details.rules.map(([weekday, startMin, endMin]) => ({ weekday, startMin, endMin }));
  const calendar = { rules, blackouts, timeOff, timeZone, booked };
  const startRange = getStartRange(query, timeZone, now);
  const services = details.services
    .map(([id, category, name, priceCents, durationMin]) => ({
      id,
      category,
      name,
      priceCents,
      durationMin,
    }))
    .filter(
      ({ category, priceCents, durationMin }) =>
        category === (query.service ?? category) &&
        priceCents <= (query.maxPrice ?? Infinity) &&
        (!hasTimeFilter(query) || findFirstFreeStart(calendar, durationMin, startRange) !== null),
    );
  if (services.length === 0) return null;

  const shortestMin = Math.min(...services.map((service) => service.durationMin));
  return {
    services,
    lowestPriceCents: Math.min(...services.map((service) => service.priceCents)),
    nextStart: findFirstFreeStart(calendar, shortestMin, startRange),
  };
}

export function toCard(
  { id, isFavourite, details }: Listing,
  offer: Offer,
  clientPoint: Point,
): StylistCard {
  const pin = roundPoint({ lat: details.baseLat, lng: details.baseLng });
  return {
    id,
    name: details.name,
    photoUrl: getAvatarUrl(details.photoId),
    ratingAvg: details.ratingAvg,
    ratingCount: details.ratingCount,
    travelFeeCents: details.travelFeeCents,
    timeZone: details.timeZone,
    isFavourite,
    lat: pin.lat,
    lng: pin.lng,
    distanceKm: roundDistanceKm(calculateDistanceKm(pin, clientPoint)),
    lowestPriceCents: offer.lowestPriceCents,
    nextFreeAt: offer.nextStart === null ? null : fromEpochMinute(offer.nextStart).toISOString(),
    thumbnailUrls: details.portfolioIds.map((photoId) => toPhoto(photoId).thumbnailUrl),
    services: offer.services.slice(0, CARD_SERVICE_COUNT),
  };
}
