import { isContactShared } from '@hearthcut/core/booking-windows';
import type { BookingStatus } from '@hearthcut/core/lifecycle';
import { getFirstName } from '@hearthcut/core/names';
import type { PartyRole, Role } from '@hearthcut/core/schemas/accounts';
import type { BookingParty } from '@hearthcut/core/schemas/bookings';
import { getAvatarUrl } from '../photos/photo-urls';

export interface BookingIdentity {
  id: string;
  clientId: string;
  stylistId: string;
}

export interface PartyRow {
  name: string;
  phone: string | null;
  photoId: string | null;
}

export const PARTY_ID_COLUMNS = { client: 'clientId', stylist: 'stylistId' } as const;

export function getPartyId(booking: BookingIdentity, role: PartyRole): string {
  return booking[PARTY_ID_COLUMNS[role]];
}

export function getOtherRole(role: PartyRole): PartyRole {
  return role === 'client' ? 'stylist' : 'client';
}

/** What `viewerRole` may see of the booking's party in `role`. */
export function presentParty(
  booking: Record<PartyRole, PartyRow> & { status: BookingStatus; endAt: Date },
  role: PartyRole,
  viewerRole: Role,
  now: Date,
): BookingParty {
  const { name, phone, photoId } = booking[role];
  const isShared = viewerRole !== getOtherRole(role) || isContactShared(booking, now);
  const isClientSeenByStylist = role === 'client' && viewerRole === 'stylist';
  return {
    name: isClientSeenByStylist ? getFirstName(name) : name,
    photoUrl: isClientSeenByStylist && !isShared ? null : getAvatarUrl(photoId),
    phone: isShared ? phone : null,
  };
}
