import type { Point } from '@hearthcut/core/geo';
import type { AddressInput } from '@hearthcut/core/schemas/addresses';
import type { Appearance } from '../pictures/figure';
import type { PriceList } from '../services';
import type { WORKING_HOURS } from '../working-hours';

export interface StylistFixture {
  name: string;
  phone: string;
  bio: string;
  appearance: Appearance;
  licenceNumber: string;
  base: Point & { line: string };
  travel: { radiusKm: number; travelFeeCents: number };
  hours: keyof typeof WORKING_HOURS;
  prices: PriceList;
  /** One past visit is booked, paid and reviewed for each rating, latest first. */
  ratings: number[];
}

export interface ClientFixture {
  name: string;
  phone: string;
  appearance?: Appearance;
  /** Where the client's demo bookings take place. */
  home: Omit<AddressInput, 'label'>;
}
