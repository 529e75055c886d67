import { ADMIN_ENTRIES } from './admin-entries';
import { BOOKING_ENTRIES } from './booking-entries';
import { CLIENT_ENTRIES } from './client-entries';
import { SIGN_IN_ENTRIES } from './sign-in-entries';
import { BUSINESS_ENTRIES, STYLIST_ENTRIES } from './stylist-entries';

/** Every screen of every role, with its main sheets and variants. */
export const CATALOGUE = [
  ...SIGN_IN_ENTRIES,
  ...CLIENT_ENTRIES,
  ...BOOKING_ENTRIES,
  ...STYLIST_ENTRIES,
  ...BUSINESS_ENTRIES,
  ...ADMIN_ENTRIES,
];
