import type { Address } from '@hearthcut/core/schemas/addresses';
import type { Booking, BookingItem } from '@hearthcut/core/schemas/bookings';
import type { Service } from '@hearthcut/core/schemas/services';
import type { StylistProfile } from '@hearthcut/core/schemas/stylists';

export type RebookChange =
  | { type: 'price' | 'duration'; service: string; previous: number; current: number }
  | { type: 'name'; service: string; previous: string }
  | { type: 'removed'; service: string }
  | { type: 'travelFee'; previous: number; current: number }
  | { type: 'addressEdited'; line: string }
  | { type: 'addressRemoved' };

type PreviousBooking = Pick<Booking, 'items' | 'travelFeeCents' | 'addressId' | 'addressSnapshot'>;

function listServiceChanges(item: BookingItem, services: readonly Service[]): RebookChange[] {
  const offered = services.find(({ id }) => id === item.serviceId);
  if (!offered) return [{ type: 'removed', service: item.nameSnapshot }];

  const { name: service, priceCents, durationMin } = offered;
  const changes: RebookChange[] = [];
  if (service !== item.nameSnapshot) {
    changes.push({ type: 'name', service, previous: item.nameSnapshot });
  }
  if (priceCents !== item.priceCents) {
    changes.push({ type: 'price', service, previous: item.priceCents, current: priceCents });
  }
  if (durationMin !== item.durationMin) {
    changes.push({ type: 'duration', service, previous: item.durationMin, current: durationMin });
  }
  return changes;
}

/** How booking the same visit today would differ from `previous`. */
export function listRebookChanges(
  previous: PreviousBooking,
  { services, travelFeeCents }: Pick<StylistProfile, 'services' | 'travelFeeCents'>,
  addresses: readonly Address[],
): RebookChange[] {
  const itemsByServiceId = new Map(previous.items.map((item) => [item.serviceId, item]));
  const changes = [...itemsByServiceId.values()].flatMap((item) =>
    listServiceChanges(item, services),
  );
  if (travelFeeCents !== previous.travelFeeCents) {
    changes.push({ type: 'travelFee', previous: previous.travelFeeCents, current: travelFeeCents });
  }

  const address = addresses.find(({ id }) => id === previous.addressId);
  if (!address) {
    changes.push({ type: 'addressRemoved' });
  } else if (address.line !== previous.addressSnapshot?.line) {
    changes.push({ type: 'addressEdited', line: address.line });
  }
  return changes;
}
