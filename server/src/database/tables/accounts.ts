import type { PartyRole, Role } from '@hearthcut/core/schemas/accounts';
import type { AddressSnapshot } from '@hearthcut/core/schemas/addresses';
import type { Device } from '@hearthcut/core/schemas/notifications';
import type { PhotoKind } from '@hearthcut/core/schemas/photos';
import type { Generated, GeneratedAlways } from 'kysely';

/** `sequenceNumber` gives the insertion order, which equal timestamps would not. */
export interface SequencedRow {
  id: Generated<string>;
  sequenceNumber: GeneratedAlways<number>;
}

export interface AccountTables {
  users: {
    id: Generated<string>;
    phone: string | null;
    name: Generated<string>;
    chosenRole: PartyRole | null;
    isAdmin: Generated<boolean>;
    role: GeneratedAlways<Role | null>;
    photoId: string | null;
    createdAt: Date;
    deletedAt: Date | null;
  };
  photos: SequencedRow & {
    ownerId: string;
    kind: PhotoKind;
    fullSize: Buffer;
    thumbnail: Buffer;
    createdAt: Date;
  };
  signInCodes: { phoneHash: string; codeHash: string; attemptCount: number; expiresAt: Date };
  sessions: { id: Generated<string>; userId: string; tokenHash: string; rotatedAt: Date };
  devices: Device & { sessionId: string };
  addresses: SequencedRow & AddressSnapshot & { clientId: string; area: string };
}
