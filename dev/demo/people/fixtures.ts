import type { Point } from '@hearthcut/core/geo';
import type { AddressInput } from '@hearthcut/core/schemas/addresses';
import type { ServiceCategory } from '@hearthcut/core/schemas/services';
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
  /** The kinds of service that the client books. */
  categories: ServiceCategory[];
  /** Where the client's demo bookings take place. */
  home: Omit<AddressInput, 'label'>;
}
