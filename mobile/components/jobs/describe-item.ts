import type { BookingItem } from '@hearthcut/core/schemas/bookings';
import { i18n } from '../../i18n/i18n';

/** "Kids’ cut for Ava", or the service's name alone. */
export function describeItem({ nameSnapshot: service, forName }: BookingItem): string {
  return forName
    ? i18n.t('price.itemFor', { ns: 'booking-parts', service, name: forName })
    : service;
}
