import { fromEpochMinute, sumDurations } from '@hearthcut/core/durations';
import { calculateDistanceKm, roundDistanceKm, roundPoint } from '@hearthcut/core/geo';
import { addressInputSchema, geocodeQuerySchema } from '@hearthcut/core/schemas/addresses';
import { slotsQuerySchema, type Slots } from '@hearthcut/core/schemas/availability';
import {
  browseQuerySchema,
  CARD_PHOTO_COUNT,
  CARD_SERVICE_COUNT,
  type BrowsePage,
  type BrowseQuery,
  type BrowseSort,
  type StylistCard,
  type StylistProfile,
} from '@hearthcut/core/schemas/stylists';
import {
  findFirstFreeStart,
  getBookingWindow,
  getSlotState,
  listSlotDays,
  type Calendar,
} from '@hearthcut/core/slots';
import { randomUUID } from 'node:crypto';
import { HOME_ADDRESS } from '../../support/defaults';
import { getOwnBooking } from '../bookings';
import { ALL_ROLES, defineRoute, PARTIES, toPage, type RouteContext } from '../route';
import { getById, type State, type User } from '../state';
import {
  getBase,
  getCalendar,
  getService,
  isBookable,
  isWithinRadius,
  listReviews,
  presentStylistSummary,
} from '../stylists';

const LONDON = { label: 'London', lat: HOME_ADDRESS.lat, lng: HOME_ADDRESS.lng, precision: 'town' };

const SORT_KEYS: Record<BrowseSort, (card: StylistCard) => number> = {
  nearest: (card) => card.distanceKm,
  price: (card) => card.lowestPriceCents,
  rating: (card) => -card.ratingAvg,
  soonest: (card) => (card.nextFreeAt ? Date.parse(card.nextFreeAt) : Number.MAX_VALUE),
};

function toInstant(epochMinute: number) {
  return fromEpochMinute(epochMinute).toISOString();
}

function presentSlots(calendar: Calendar, durationMin: number, now: Date): Slots {
  const days = listSlotDays(calendar, durationMin, now);
  return {
    timeZone: calendar.timeZone,
    days: days.map(({ date, starts }) => ({ date, starts: starts.map(toInstant) })),
  };
}

function presentPublicStylist(state: State, stylist: User) {
  const { travelFeeCents, timeZone } = stylist.settings;
  const summary = presentStylistSummary(state, stylist);
  return {
    ...summary,
    ...roundPoint(getBase(stylist)),
    travelFeeCents,
    timeZone,
    isFavourite: false,
  };
}

/** Null if none of the stylist's services matches `filters`. */
function presentCard(
  { state, now }: RouteContext,
  stylist: User,
  filters: BrowseQuery,
): StylistCard | null {
  const { service: category, maxPrice = Infinity, at } = filters;
  const calendar = getCalendar(state, stylist);
  const services = stylist.services.filter(
    (service) =>
      (!category || service.category === category) &&
      service.priceCents <= maxPrice &&
      (!at || getSlotState(calendar, service.durationMin, new Date(at), now) === 'free'),
  );
  if (services.length === 0) return null;

  const shortestMin = Math.min(...services.map((service) => service.durationMin));
  const firstStart = findFirstFreeStart(calendar, shortestMin, getBookingWindow(now));
  const publicStylist = presentPublicStylist(state, stylist);
  return {
    ...publicStylist,
    distanceKm: roundDistanceKm(calculateDistanceKm(publicStylist, filters)),
    lowestPriceCents: Math.min(...services.map((service) => service.priceCents)),
    nextFreeAt: firstStart === null ? null : toInstant(firstStart),
    thumbnailUrls: stylist.portfolio.slice(0, CARD_PHOTO_COUNT).map((photo) => photo.thumbnailUrl),
    services: services
      .slice(0, CARD_SERVICE_COUNT)
      .map(({ id, name, priceCents }) => ({ id, name, priceCents })),
  };
}

export const browseRoutes = [
  defineRoute('GET /geocode', ALL_ROLES, ({ query }) =>
    toPage(geocodeQuerySchema.parse(query).text.includes(LONDON.label) ? [LONDON] : []),
  ),

  defineRoute('GET /me/addresses', ['client'], ({ user }) => toPage(user.addresses)),

  defineRoute('POST /me/addresses', ['client'], ({ user, body }) => {
    const input = addressInputSchema.parse(body);
    const address = { ...input, id: randomUUID(), notes: input.notes || null };
    user.addresses.push(address);
    return address;
  }),

  defineRoute('GET /stylists', ALL_ROLES, (context): BrowsePage => {
    const filters = browseQuerySchema.parse(context.query);
    if (filters.date || filters.search) {
      throw new Error('The fake API does not implement the `date` and `search` filters.');
    }
    const getSortKey = SORT_KEYS[filters.sort];
    const nearby = context.state.users.filter(
      (user) => isBookable(user) && isWithinRadius(user, filters),
    );
    const cards = nearby
      .flatMap((stylist) => presentCard(context, stylist, filters) ?? [])
      .sort((a, b) => getSortKey(a) - getSortKey(b));
    return { ...toPage(cards), isCovered: nearby.length > 0 };
  }),

  defineRoute('GET /stylists/:id', ALL_ROLES, ({ state, id }): StylistProfile => {
    const stylist = getById(state.users.filter(isBookable), id);
    const reviews = listReviews(state, id);
    return {
      ...presentPublicStylist(state, stylist),
      bio: stylist.settings.bio,
      isLicenceVerified: true,
      ownEquipment: true,
      isBookable: true,
      starCounts: [1, 2, 3, 4, 5].map(
        (stars) => reviews.filter(({ rating }) => rating === stars).length,
      ),
      portfolio: stylist.portfolio,
      services: stylist.services,
    };
  }),

  defineRoute('GET /stylists/:id/reviews', ALL_ROLES, ({ state, id }) =>
    toPage(listReviews(state, id).reverse()),
  ),

  defineRoute('GET /stylists/:id/slots', ALL_ROLES, ({ state, id, query, now }): Slots => {
    const stylist = getById(state.users.filter(isBookable), id);
    const { serviceIds } = slotsQuerySchema.parse(query);
    const durationMin = sumDurations(serviceIds.map((serviceId) => getService(stylist, serviceId)));
    return presentSlots(getCalendar(state, stylist), durationMin, now);
  }),

  defineRoute('GET /bookings/:id/slots', PARTIES, (context) => {
    const { id, stylist, items } = getOwnBooking(context);
    return presentSlots(getCalendar(context.state, stylist, id), sumDurations(items), context.now);
  }),
];
