import type { StylistCard } from '@hearthcut/core/schemas/stylists';
import { toWallClock } from '@hearthcut/core/time-format';
import { router } from 'expo-router';

/** Passes on the card's next free day, so that a day filter carries over to the booking form. */
export function openStylistProfile({ id, nextFreeAt, timeZone }: StylistCard): void {
  const date = nextFreeAt ? toWallClock(nextFreeAt, timeZone).date : undefined;
  router.push({ pathname: `/stylist/${id}`, params: { date } });
}
