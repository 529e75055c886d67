import { createFieldError, DomainError } from '@hearthcut/core/errors';
import { ACTIVE_STATUSES, hasStatus } from '@hearthcut/core/lifecycle';
import {
  accountSetupSchema,
  codeRequestSchema,
  codeVerificationSchema,
  refreshInputSchema,
  type Account,
  type DeletionPreview,
} from '@hearthcut/core/schemas/accounts';
import { deviceSchema } from '@hearthcut/core/schemas/notifications';
import { randomInt } from 'node:crypto';
import { ALL_ROLES, defineRoute, type RouteContext } from '../route';
import { issueTokens, startSession } from '../sessions';
import { addUser, CURRENCY, listOwnBookings, type State, type User } from '../state';
import { sumEarnings } from '../stylists';

function findSession({ state, body }: RouteContext) {
  const { refreshToken } = refreshInputSchema.parse(body);
  return state.sessions.find((session) => session.refreshToken === refreshToken);
}

function countBlockingBookings(state: State, user: User) {
  return listOwnBookings(state, user).filter(
    (booking) =>
      hasStatus(booking, ACTIVE_STATUSES) || (booking.client === user && booking.dueCents > 0),
  ).length;
}

export const accountRoutes = [
  defineRoute('POST /auth/code', 'public', ({ state, body }) => {
    const { phone } = codeRequestSchema.parse(body);
    state.codesByPhone.set(phone, String(randomInt(100_000, 1_000_000)));
  }),

  defineRoute('POST /auth/verify', 'public', ({ state, body, now }) => {
    const { phone, code } = codeVerificationSchema.parse(body);
    if (state.codesByPhone.get(phone) !== code) throw createFieldError('code', 'invalid_code');
    state.codesByPhone.delete(phone);
    const user = state.users.find((existing) => existing.phone === phone) ?? addUser(state, phone);
    return startSession(state, user, now);
  }),

  defineRoute('POST /auth/refresh', 'public', (context) => {
    const session = findSession(context);
    if (!session) throw new DomainError('unauthenticated');
    return issueTokens(session, context.now);
  }),

  defineRoute('POST /auth/sign-out', 'public', (context) => {
    const endedSession = findSession(context);
    context.state.sessions = context.state.sessions.filter((session) => session !== endedSession);
  }),

  defineRoute('POST /me/setup', 'signed_in', ({ session, user, body, now }) => {
    if (user.role) throw new DomainError('role_already_chosen');
    Object.assign(user, accountSetupSchema.parse(body));
    return issueTokens(session, now);
  }),

  defineRoute('GET /me', 'signed_in', ({ user: { id, role, name, phone } }): Account => {
    return { id, role, name, phone, photoId: null, photoUrl: null, currency: CURRENCY };
  }),

  defineRoute('GET /me/deletion-preview', 'signed_in', ({ state, user }): DeletionPreview => ({
    blockingBookingCount: countBlockingBookings(state, user),
    owedCents: sumEarnings(state, user),
  })),

  defineRoute('DELETE /me', 'signed_in', ({ state, user }) => {
    if (countBlockingBookings(state, user) > 0)
      throw new DomainError('account_has_active_bookings');
    state.users = state.users.filter((other) => other !== user);
    state.sessions = state.sessions.filter((session) => session.user !== user);
  }),

  defineRoute('POST /me/devices', ALL_ROLES, ({ session, body }) => {
    session.device = deviceSchema.parse(body);
  }),
];
