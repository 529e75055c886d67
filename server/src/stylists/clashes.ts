import { sumDurations, toEpochMinute } from '@hearthcut/core/durations';
import { getFirstName } from '@hearthcut/core/names';
import type { Clash } from '@hearthcut/core/schemas/availability';
import { isStartFree } from '@hearthcut/core/slots';
import { partyColumns, type BookingRow } from '../bookings/booking-rows';
import { toCalendar } from '../bookings/calendars';
import type { Database } from '../database/connection';
import { prepareQuery, type Placeholders } from '../database/prepared-query';
import { listServices } from './services';
import { getDistanceFromBaseKm, getStylistRow, type StylistRow } from './stylist-rows';

const upcomingJobsQuery = prepareQuery((db, { stylistId }: Placeholders<{ stylistId: string }>) =>
  db
    .selectFrom('bookings')
    .select(['id', 'status', 'startAt', 'timeZone', 'items', 'addressSnapshot', 'distanceKm'])
    .select(partyColumns)
    .where('stylistId', '=', stylistId)
    .where('closedAt', 'is', null)
    .where('status', 'in', ['requested', 'confirmed'])
    .orderBy('startAt'),
);

function listCauses(
  booking: Pick<BookingRow, 'status' | 'startAt' | 'items' | 'addressSnapshot' | 'distanceKm'>,
  stylist: StylistRow,
  activeServiceIds: string[],
): Clash['causes'] {
  const causes: Clash['causes'] = [];
  const calendar = toCalendar({ ...stylist, booked: [] });
  if (!isStartFree(calendar, sumDurations(booking.items), toEpochMinute(booking.startAt))) {
    causes.push('hours');
  }
  // A request uses its stored, rounded distance: moving the base must not locate a hidden address.
  const distanceKm =
    booking.status === 'confirmed' && booking.addressSnapshot
      ? getDistanceFromBaseKm(stylist, booking.addressSnapshot)
      : booking.distanceKm;
  if (distanceKm > stylist.radiusKm) causes.push('radius');
  if (booking.items.some((item) => !activeServiceIds.includes(item.serviceId))) {
    causes.push('service');
  }
  return causes;
}

export async function listClashes(db: Database, stylistId: string): Promise<Clash[]> {
  const stylist = await getStylistRow(db, stylistId);
  const activeServiceIds = (await listServices(db, stylistId)).map((service) => service.id);
  const bookings = await upcomingJobsQuery.execute(db, { stylistId });

  return bookings
    .map((booking) => ({
      bookingId: booking.id,
      clientName: getFirstName(booking.client.name),
      startAt: booking.startAt.toISOString(),
      timeZone: booking.timeZone,
      causes: listCauses(booking, stylist, activeServiceIds),
    }))
    .filter((clash) => clash.causes.length > 0);
}
