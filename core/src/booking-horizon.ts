/** Kept out of slots.ts, so that the app can import it without Temporal. */
export const BOOKING_HORIZON_DAYS = 60;
