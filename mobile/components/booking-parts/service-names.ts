import type { BookingItem } from '@hearthcut/core/schemas/bookings';

/** "Cut & finish, Kids’ cut" */
export function formatServiceNames(items: readonly BookingItem[]): string {
  return items.map((item) => item.nameSnapshot).join(', ');
}
