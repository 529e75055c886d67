/** Monday 14 June 2027, 09:00 in London. */
export const START_TIME = '2027-06-14T08:00:00.000Z';

/** Thursday 17 June 2027, 14:00 in London. */
export const VISIT_START = '2027-06-17T13:00:00.000Z';

export const STYLIST_BASE = { lat: 51.54123, lng: -0.14267 };

/** About 3 km from `STYLIST_BASE`. */
export const HOME_ADDRESS = {
  label: 'Home',
  line: '14 Alder Mews, London N1 2XQ',
  lat: 51.53622,
  lng: -0.10304,
  notes: 'Green door, ring the top bell',
};

/** With `TRAVEL_FEE_CENTS`, it costs £49 in all. */
export const HAIRCUT = {
  category: 'womens',
  name: 'Cut & finish',
  priceCents: 4000,
  durationMin: 60,
} as const;
export const TRAVEL_FEE_CENTS = 500;

/** 09:00–17:00 every day. */
export const WORKING_HOURS = [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({
  weekday,
  startMin: 540,
  endMin: 1020,
}));

export const APPROVED_CARD_NUMBER = '4242424242424242';
