import type { BookingStatus } from '@hearthcut/core/lifecycle';

/** The statuses in which a client's booking opens as the tracking screen. */
export const TRACKED_STATUSES: readonly BookingStatus[] = ['on_the_way', 'arrived', 'in_progress'];
