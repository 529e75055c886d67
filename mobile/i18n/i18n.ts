import { createInstance } from 'i18next';
import account from './en/account.json';
import addresses from './en/addresses.json';
import admin from './en/admin.json';
import auth from './en/auth.json';
import bookingForm from './en/booking-form.json';
import bookingParts from './en/booking-parts.json';
import bookings from './en/bookings.json';
import browse from './en/browse.json';
import business from './en/business.json';
import common from './en/common.json';
import earnings from './en/earnings.json';
import favourites from './en/favourites.json';
import inbox from './en/inbox.json';
import jobs from './en/jobs.json';
import messages from './en/messages.json';
import moves from './en/moves.json';
import payments from './en/payments.json';
import photos from './en/photos.json';
import reviews from './en/reviews.json';
import safety from './en/safety.json';
import stylistProfile from './en/stylist-profile.json';
import tracking from './en/tracking.json';

const en = {
  account,
  addresses,
  admin,
  auth,
  'booking-form': bookingForm,
  'booking-parts': bookingParts,
  bookings,
  browse,
  business,
  common,
  earnings,
  favourites,
  inbox,
  jobs,
  messages,
  moves,
  payments,
  photos,
  reviews,
  safety,
  'stylist-profile': stylistProfile,
  tracking,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en },
  defaultNS: 'common',
  initAsync: false,
  // React renders interpolated values as text, so HTML escaping would show up on screen.
  interpolation: { escapeValue: false },
});
