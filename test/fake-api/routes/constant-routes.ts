import { ALL_ROLES, defineRoute, PARTIES, toPage } from '../route';

const listNothing = () => toPage([]);

/** Routes that screens call, whose subjects the fake does not store. They reply as for a new account. */
export const constantRoutes = [
  defineRoute('GET /health', 'public', () => ({})),
  defineRoute('GET /me/unread', ALL_ROLES, () => ({ notificationCount: 0, messageCount: 0 })),
  defineRoute('GET /me/notifications', ALL_ROLES, listNothing),
  defineRoute('GET /me/conversations', PARTIES, listNothing),
  defineRoute('POST /bookings/:id/messages/read', PARTIES, () => ({})),
  defineRoute('GET /me/favourites', ['client'], listNothing),
  defineRoute('GET /me/family-names', ['client'], listNothing),
  defineRoute('GET /me/clashes', ['stylist'], listNothing),
  defineRoute('GET /me/clients', ['stylist'], listNothing),
  defineRoute('GET /me/earnings/awaiting', ['stylist'], listNothing),
  defineRoute('GET /me/payouts', ['stylist'], listNothing),
  defineRoute('GET /admin/disputes', ['admin'], listNothing),
  defineRoute('GET /admin/log', ['admin'], listNothing),
  defineRoute('GET /admin/stylists/:id/payouts', ['admin'], listNothing),
  defineRoute('GET /admin/balances', ['admin'], listNothing),
];
