import type { Availability } from '@hearthcut/core/schemas/availability';
import type { ServiceInput } from '@hearthcut/core/schemas/services';
import type { StylistStatus } from '@hearthcut/core/schemas/stylist-settings';
import type { Generated, GeneratedAlways, JSONColumnType } from 'kysely';
import type { SequencedRow } from './accounts';

interface ClientStylistPair {
  clientId: string;
  stylistId: string;
  sequenceNumber: GeneratedAlways<number>;
}

export interface StylistTables {
  stylistProfiles: {
    userId: string;
    sequenceNumber: GeneratedAlways<number>;
    status: Generated<StylistStatus>;
    rejectReason: string | null;
    licenceNumber: string | null;
    licenceKey: GeneratedAlways<string | null>;
    licenceRegion: string | null;
    licencePhotoId: string | null;
    licenceSubmittedAt: Date | null;
    isLicenceVerified: Generated<boolean>;
    ownEquipment: Generated<boolean>;
    bio: Generated<string>;
    baseLat: number | null;
    baseLng: number | null;
    baseLine: Generated<string>;
    radiusKm: Generated<number>;
    travelFeeCents: Generated<number>;
    timeZone: Generated<string>;
    availability: JSONColumnType<Availability, string | undefined>;
    autoAcceptRegulars: Generated<boolean>;
    starCounts: Generated<number[]>;
    ratingCount: Generated<number>;
    ratingAvg: Generated<number>;
  };
  services: SequencedRow & ServiceInput & { stylistId: string; active: Generated<boolean> };
  favourites: ClientStylistPair;
  clientRecords: ClientStylistPair & { notes: Generated<string>; isBlocked: Generated<boolean> };
}
