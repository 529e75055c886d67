import { addDays, getWeekStart } from '@hearthcut/core/calendar-dates';
import { calculateJobEarnings } from '@hearthcut/core/job-earnings';
import { getFirstName } from '@hearthcut/core/names';
import { availabilityInputSchema } from '@hearthcut/core/schemas/availability';
import type { ClientRecord } from '@hearthcut/core/schemas/client-records';
import type { EarningsSummary, EarningsWeek } from '@hearthcut/core/schemas/earnings';
import { photoUploadQuerySchema, type Photo } from '@hearthcut/core/schemas/photos';
import { serviceInputSchema, serviceUpdateSchema } from '@hearthcut/core/schemas/services';
import {
  licenceInputSchema,
  stylistSettingsUpdateSchema,
  type StylistSettings,
} from '@hearthcut/core/schemas/stylist-settings';
import { toWallClock } from '@hearthcut/core/time-format';
import { randomUUID } from 'node:crypto';
import { defineRoute, toPage } from '../route';
import { getById, listOwnBookings, type User } from '../state';
import { listMissingSteps, sumEarnings } from '../stylists';

function presentPhoto(id: string): Photo {
  return { id, url: `/photos/${id}`, thumbnailUrl: `/photos/${id}/thumbnail` };
}

function presentSettings(stylist: User): StylistSettings {
  return { ...stylist.settings, missingSteps: listMissingSteps(stylist) };
}

export const businessRoutes = [
  // The file is discarded.
  defineRoute('POST /photos', 'signed_in', ({ user, query }) => {
    const photo = presentPhoto(randomUUID());
    if (photoUploadQuerySchema.parse(query).kind === 'portfolio') user.portfolio.push(photo);
    return photo;
  }),

  defineRoute('GET /me/portfolio', ['stylist'], ({ user }) => toPage(user.portfolio)),

  defineRoute('PUT /me/licence', ['stylist'], ({ user, body, now }) => {
    const { number, region, photoId } = licenceInputSchema.parse(body);
    const photo = presentPhoto(photoId);
    user.settings.licence = { number, region, photo, submittedAt: now.toISOString() };
    user.settings.status = 'pending';
    return presentSettings(user);
  }),

  defineRoute('GET /me/stylist', ['stylist'], ({ user }) => presentSettings(user)),

  defineRoute('PATCH /me/stylist', ['stylist'], ({ user, body }) => {
    Object.assign(user.settings, stylistSettingsUpdateSchema.parse(body));
    return presentSettings(user);
  }),

  defineRoute('GET /me/availability', ['stylist'], ({ user }) => user.availability),

  defineRoute('PUT /me/availability', ['stylist'], ({ user, body }) =>
    Object.assign(user.availability, availabilityInputSchema.parse(body)),
  ),

  defineRoute('GET /me/services', ['stylist'], ({ user }) => toPage(user.services)),

  defineRoute('POST /me/services', ['stylist'], ({ user, body }) => {
    const service = { id: randomUUID(), ...serviceInputSchema.parse(body) };
    user.services.push(service);
    return service;
  }),

  defineRoute('PATCH /me/services/:id', ['stylist'], ({ user, id, body }) =>
    Object.assign(getById(user.services, id), serviceUpdateSchema.parse(body)),
  ),

  defineRoute('DELETE /me/services/:id', ['stylist'], ({ user, id }) => {
    user.services.splice(user.services.indexOf(getById(user.services, id)), 1);
    return { id };
  }),

  defineRoute('GET /me/clients/:id', ['stylist'], ({ state, id }): ClientRecord => {
    const firstName = getFirstName(getById(state.users, id).name);
    return { clientId: id, firstName, notes: '', isBlocked: false };
  }),

  defineRoute('GET /me/earnings', ['stylist'], ({ state, user }): EarningsSummary => {
    const unpaidJobs = listOwnBookings(state, user).filter((job) => job.dueCents > 0);
    return {
      earnedCents: sumEarnings(state, user),
      awaitingCents: unpaidJobs.reduce((sum, job) => sum + calculateJobEarnings(job, 0), 0),
      paidOutCents: 0,
      lastPayoutAt: null,
      timeZone: user.settings.timeZone,
    };
  }),

  // Always the current week, with no entries.
  defineRoute('GET /me/earnings/week', ['stylist'], ({ user, now }): EarningsWeek => {
    const monday = getWeekStart(toWallClock(now, user.settings.timeZone).date);
    const dates = Array.from({ length: 7 }, (_, index) => addDays(monday, index));
    return { days: dates.map((date) => ({ date, amountCents: 0 })), entries: [] };
  }),
];
