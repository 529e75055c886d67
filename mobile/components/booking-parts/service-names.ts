import type { BookingItem } from '@hearthcut/core/schemas/bookings';

/** "Cut & finish, Kids’ cut × 2" */
export function formatServiceNames(items: readonly BookingItem[]): string {
  const names = items.map((item) => item.nameSnapshot);
  return [...new Set(names)]
    .map((name) => {
      const count = names.filter((other) => other === name).length;
      return count > 1 ? `${name}\u00a0×\u00a0${count}` : name;
    })
    .join(', ');
}
