import type { Availability, AvailabilityInput } from '@hearthcut/core/schemas/availability';
import { toWallClock } from '@hearthcut/core/time-format';
import { mergeAvailabilityRules } from '@hearthcut/core/weekly-hours';
import type { AppContext } from '../context';
import { runInTransaction } from '../database/unit-of-work';
import { getStylistRow, lockStylist } from './stylist-rows';

/** Merges and sorts the entries, and drops dates that have passed in `timeZone`. */
function normalizeAvailability(
  availability: Availability,
  timeZone: string,
  now: Date,
): Availability {
  const today = toWallClock(now, timeZone).date;
  return {
    rules: mergeAvailabilityRules(availability.rules),
    blackouts: [...new Set(availability.blackouts)].filter((date) => date >= today).sort(),
    timeOff: availability.timeOff
      .filter(({ date }) => date >= today)
      .sort((a, b) => a.date.localeCompare(b.date) || a.startMin - b.startMin),
  };
}

export async function getAvailability(
  context: AppContext,
  stylistId: string,
): Promise<Availability> {
  const stylist = await getStylistRow(context.db, stylistId);
  return normalizeAvailability(stylist.availability, stylist.timeZone, context.clock.now());
}

export function saveAvailability(
  context: AppContext,
  stylistId: string,
  input: AvailabilityInput,
): Promise<Availability> {
  return runInTransaction(context, async (work) => {
    const stylist = await lockStylist(work, stylistId);
    const timeOff = input.timeOff ?? stylist.availability.timeOff;
    const availability = normalizeAvailability({ ...input, timeOff }, stylist.timeZone, work.now);
    await work.db
      .updateTable('stylistProfiles')
      .set({ availability: JSON.stringify(availability) })
      .where('userId', '=', stylistId)
      .execute();
    return availability;
  });
}
