import { CALLED_OFF_STATUSES, hasStatus } from '@hearthcut/core/lifecycle';
import { calculatePrice, type PriceBreakdown } from '@hearthcut/core/pricing';
import type { Booking, BookingItem, PatchTest } from '@hearthcut/core/schemas/bookings';
import type { StylistProfile } from '@hearthcut/core/schemas/stylists';
import { toWallClock } from '@hearthcut/core/time-format';
import { type SlotSelection } from '../booking-parts/slot-picker';

export type DraftItem = Pick<BookingItem, 'serviceId' | 'forName'>;

/** What the client has entered. Prices are not part of it: they come from the current profile. */
export interface BookingDraft {
  items: DraftItem[];
  patchTest: PatchTest | null;
  slot: SlotSelection;
  /** Null means the address that the client browses from. */
  addressId: string | null;
  /** Null means the default card. */
  paymentMethodId: string | null;
  notes: string;
}

export type Quote = PriceBreakdown & { items: BookingItem[] };

export function createDraft(serviceId?: string, date?: string): BookingDraft {
  return {
    items: serviceId ? [{ serviceId, forName: null }] : [],
    patchTest: null,
    slot: { date: date ?? null, startAt: null },
    addressId: null,
    paymentMethodId: null,
    notes: '',
  };
}

/** Leaves the time empty. A booking that was called off reopens on its own day. */
export function createRebookDraft(previous: Booking): BookingDraft {
  const { date } = toWallClock(previous.startAt, previous.timeZone);
  return {
    ...createDraft(),
    items: previous.items,
    slot: { date: hasStatus(previous, CALLED_OFF_STATUSES) ? date : null, startAt: null },
    addressId: previous.addressId,
  };
}

/** Prices the items as the stylist offers them now, and omits any that are no longer offered. */
export function quoteItems(draftItems: readonly DraftItem[], stylist: StylistProfile): Quote {
  const items = draftItems.flatMap(({ serviceId, forName }) => {
    const service = stylist.services.find(({ id }) => id === serviceId);
    if (!service) return [];
    const { name, category, priceCents, durationMin } = service;
    return { serviceId, forName, nameSnapshot: name, category, priceCents, durationMin };
  });
  return { ...calculatePrice(items, stylist.travelFeeCents), items };
}

/** Whether leaving would lose notes, or a name that `initialDraft` did not have. */
export function hasTypedText(draft: BookingDraft, initialDraft: BookingDraft): boolean {
  const initialNames = initialDraft.items.map(({ forName }) => forName);
  return (
    draft.notes !== '' ||
    draft.items.some(({ forName }) => forName && !initialNames.includes(forName))
  );
}
