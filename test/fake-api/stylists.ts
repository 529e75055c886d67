import { sumDurations, toEpochMinute } from '@hearthcut/core/durations';
import { DomainError } from '@hearthcut/core/errors';
import { calculateDistanceKm, type Point } from '@hearthcut/core/geo';
import { CALLED_OFF_STATUSES, hasStatus } from '@hearthcut/core/lifecycle';
import { setupStepSchema } from '@hearthcut/core/schemas/stylist-settings';
import type { StylistSummary } from '@hearthcut/core/schemas/stylists';
import { getSlotState, type Calendar } from '@hearthcut/core/slots';
import { listOwnBookings, type BookingRecord, type State, type User } from './state';

export function listMissingSteps({ settings, services, availability }: User) {
  const isDone = {
    approval: settings.status === 'approved',
    base: settings.baseLat !== null,
    services: services.length > 0,
    hours: availability.rules.length > 0,
  };
  return setupStepSchema.options.filter((step) => !isDone[step]);
}

export function isBookable(stylist: User) {
  return listMissingSteps(stylist).length === 0;
}

export function getBase({ settings }: User): Point {
  return { lat: settings.baseLat ?? 0, lng: settings.baseLng ?? 0 };
}

export function isWithinRadius(stylist: User, point: Point) {
  return calculateDistanceKm(getBase(stylist), point) <= stylist.settings.radiusKm;
}

export function getService(stylist: User, serviceId: string) {
  const service = stylist.services.find(({ id }) => id === serviceId);
  if (!service) throw new DomainError('service_unavailable');
  return service;
}

export function getCalendar(state: State, stylist: User, ignoredBookingId?: string): Calendar {
  const booked = listOwnBookings(state, stylist)
    .filter((other) => other.id !== ignoredBookingId && !hasStatus(other, CALLED_OFF_STATUSES))
    .map(({ startAt, endAt }) => ({ start: toEpochMinute(startAt), end: toEpochMinute(endAt) }));
  return { ...stylist.availability, timeZone: stylist.settings.timeZone, booked };
}

export function assertSlotFree(state: State, booking: BookingRecord, startAt: Date, now: Date) {
  const calendar = getCalendar(state, booking.stylist, booking.id);
  if (getSlotState(calendar, sumDurations(booking.items), startAt, now) !== 'free') {
    throw new DomainError('slot_taken');
  }
}

export function sumEarnings(state: State, stylist: User) {
  const jobs = state.bookings.filter((booking) => booking.stylist === stylist);
  return jobs.reduce((sum, job) => sum + job.earnedCents, 0);
}

export function listReviews(state: State, stylistId: string) {
  return state.reviews.filter((review) => review.stylistId === stylistId);
}

export function presentStylistSummary(state: State, { id, name }: User): StylistSummary {
  const reviews = listReviews(state, id);
  const ratingSum = reviews.reduce((sum, { rating }) => sum + rating, 0);
  const ratingCount = reviews.length;
  return { id, name, photoUrl: null, ratingAvg: ratingSum / (ratingCount || 1), ratingCount };
}
