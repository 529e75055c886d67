/** `client` and `stylist` own the records that a request names; the `other…` callers do not. */
export const CALLERS = [
  'stranger',
  'noRole',
  'otherClient',
  'otherStylist',
  'admin',
  'client',
  'stylist',
] as const;
export type Caller = (typeof CALLERS)[number];

/** A caller who is not listed gets 401 as a stranger, and otherwise 403. */
type Outcomes = Partial<Record<Caller, 'admitted' | 400 | 404>>;

const CLIENTS: Outcomes = { client: 'admitted', otherClient: 'admitted' };
const STYLISTS: Outcomes = { stylist: 'admitted', otherStylist: 'admitted' };
const ADMINS: Outcomes = { admin: 'admitted' };
const ANY_ROLE: Outcomes = { ...CLIENTS, ...STYLISTS, ...ADMINS };
const SIGNED_IN: Outcomes = { ...ANY_ROLE, noRole: 'admitted' };
const EVERYONE: Outcomes = { ...SIGNED_IN, stranger: 'admitted' };
const OWNING_CLIENT: Outcomes = { client: 'admitted', otherClient: 404 };
const OWNING_STYLIST: Outcomes = { stylist: 'admitted', otherStylist: 404 };
const PARTIES: Outcomes = { ...OWNING_CLIENT, ...OWNING_STYLIST };

/** Who may call each route. It is kept apart from `config.access`, so that it can contradict it. */
export const ACCESS_TABLE: Record<string, Outcomes> = {
  'GET /health': EVERYONE,
  'GET /openapi.json': EVERYONE,
  'POST /auth/code': EVERYONE,
  'POST /auth/verify': EVERYONE,
  'POST /auth/refresh': EVERYONE,
  'POST /auth/sign-out': EVERYONE,

  'POST /me/setup': SIGNED_IN,
  'GET /me': SIGNED_IN,
  'PATCH /me': SIGNED_IN,
  'DELETE /me': SIGNED_IN,
  'GET /me/deletion-preview': SIGNED_IN,
  'GET /me/export': { ...CLIENTS, ...STYLISTS },
  'GET /me/notifications': SIGNED_IN,
  'POST /me/notifications/read': SIGNED_IN,
  'GET /me/unread': SIGNED_IN,
  'POST /me/devices': SIGNED_IN,
  'GET /geocode': SIGNED_IN,

  'POST /photos': SIGNED_IN,
  'GET /photos/:id': EVERYONE,
  'GET /photos/:id/thumbnail': EVERYONE,
  'DELETE /photos/:id': {
    ...OWNING_STYLIST,
    noRole: 404,
    client: 404,
    otherClient: 404,
    admin: 404,
  },

  'GET /me/portfolio': STYLISTS,
  'GET /me/stylist': STYLISTS,
  'PATCH /me/stylist': STYLISTS,
  // Another stylist's photo is reported as an invalid `photoId`.
  'PUT /me/licence': { stylist: 'admitted', otherStylist: 400 },
  'GET /me/availability': STYLISTS,
  'PUT /me/availability': STYLISTS,
  'GET /me/clashes': STYLISTS,
  'GET /me/services': STYLISTS,
  'POST /me/services': STYLISTS,
  'PATCH /me/services/:id': OWNING_STYLIST,
  'DELETE /me/services/:id': OWNING_STYLIST,
  'GET /me/clients': STYLISTS,
  'GET /me/clients/:id': OWNING_STYLIST,
  'PATCH /me/clients/:id': OWNING_STYLIST,
  'GET /me/earnings': STYLISTS,
  'GET /me/earnings/week': STYLISTS,
  'GET /me/earnings/awaiting': STYLISTS,
  'GET /me/earnings.csv': STYLISTS,
  'GET /me/payouts': STYLISTS,

  'GET /me/addresses': CLIENTS,
  'POST /me/addresses': CLIENTS,
  'PUT /me/addresses/:id': OWNING_CLIENT,
  'DELETE /me/addresses/:id': OWNING_CLIENT,
  'GET /me/payment-methods': CLIENTS,
  'POST /me/payment-methods/setup': CLIENTS,
  'POST /me/payment-methods': OWNING_CLIENT,
  'POST /me/payment-methods/:id/default': OWNING_CLIENT,
  'DELETE /me/payment-methods/:id': OWNING_CLIENT,
  'GET /me/favourites': CLIENTS,
  'PUT /me/favourites/:id': CLIENTS,
  'DELETE /me/favourites/:id': CLIENTS,
  'GET /me/family-names': CLIENTS,

  'GET /stylists': ANY_ROLE,
  'GET /stylists/:id': ANY_ROLE,
  'GET /stylists/:id/slots': ANY_ROLE,
  'GET /stylists/:id/reviews': ANY_ROLE,
  'POST /reviews': OWNING_CLIENT,

  'GET /me/bookings': { ...CLIENTS, ...STYLISTS },
  'GET /me/conversations': { ...CLIENTS, ...STYLISTS },
  'POST /bookings': OWNING_CLIENT,
  'GET /bookings/:id': { ...PARTIES, ...ADMINS },
  'GET /bookings/:id/calendar.ics': PARTIES,
  'GET /bookings/:id/receipt.pdf': OWNING_CLIENT,
  'POST /bookings/:id/status': PARTIES,
  'POST /bookings/:id/no-show': OWNING_CLIENT,
  'POST /bookings/:id/location': OWNING_STYLIST,
  'POST /bookings/:id/pay': OWNING_CLIENT,
  'GET /bookings/:id/slots': PARTIES,
  'POST /bookings/:id/move': PARTIES,
  'POST /bookings/:id/move/accept': PARTIES,
  'POST /bookings/:id/move/decline': PARTIES,
  'POST /bookings/:id/disputes': PARTIES,
  'POST /bookings/:id/safety-report': PARTIES,
  // An admin is refused because the sample booking has no dispute.
  'GET /bookings/:id/messages': PARTIES,
  'POST /bookings/:id/messages': PARTIES,
  'POST /bookings/:id/messages/read': PARTIES,

  'GET /admin/queue-counts': ADMINS,
  'GET /admin/licences': ADMINS,
  'GET /admin/stylists': ADMINS,
  'GET /admin/stylists/:id': ADMINS,
  'GET /admin/stylists/:id/suspension-preview': ADMINS,
  'POST /admin/stylists/:id/status': ADMINS,
  'GET /admin/stylists/:id/payouts': ADMINS,
  'POST /admin/stylists/:id/payouts': ADMINS,
  'GET /admin/disputes': ADMINS,
  'POST /admin/disputes/:id/close': ADMINS,
  'GET /admin/bookings': ADMINS,
  'GET /admin/bookings/:id': ADMINS,
  'POST /admin/bookings/:id/refunds': ADMINS,
  'POST /admin/bookings/:id/waive': ADMINS,
  'POST /admin/bookings/:id/settle': ADMINS,
  'GET /admin/balances': ADMINS,
  'GET /admin/balances/:id': ADMINS,
  'GET /admin/log': ADMINS,
};

export function getExpectedOutcome(routeKey: string, caller: Caller) {
  return ACCESS_TABLE[routeKey]?.[caller] ?? (caller === 'stranger' ? 401 : 403);
}
