import { calculateDistanceKm, getBasePoint, type Point } from '@hearthcut/core/geo';
import type { Licence } from '@hearthcut/core/schemas/stylist-settings';
import { sql, type RawBuilder, type Selectable } from 'kysely';
import type { Database, Tables } from '../database/connection';
import { prepareQuery, type Operand, type Placeholders } from '../database/prepared-query';
import { createNotFoundError } from '../database/rows';
import type { UnitOfWork } from '../database/unit-of-work';
import { toPhoto } from '../photos/photo-urls';

export type StylistRow = Selectable<Tables['stylistProfiles']>;

type StylistLookup = Placeholders<{ stylistId: string }>;

const stylistQuery = prepareQuery((db, { stylistId }: StylistLookup) =>
  db.selectFrom('stylistProfiles').selectAll().where('userId', '=', stylistId),
);

const stylistLockQuery = prepareQuery((db, { stylistId }: StylistLookup) =>
  db.selectFrom('stylistProfiles').selectAll().where('userId', '=', stylistId).forNoKeyUpdate(),
);

export function getStylistRow(db: Database, stylistId: string): Promise<StylistRow> {
  return stylistQuery.executeTakeFirstOrThrow(db, { stylistId }, createNotFoundError);
}

/** Serialises changes to one stylist's calendar: the overlap constraint alone can deadlock. */
export function lockStylist({ db }: UnitOfWork, stylistId: string): Promise<StylistRow> {
  return stylistLockQuery.executeTakeFirstOrThrow(db, { stylistId }, createNotFoundError);
}

/** A block looks the same to the client as a stylist who is not approved. */
export function isBookableBy(clientId: Operand<string>): RawBuilder<boolean> {
  return sql<boolean>`(
    stylist_profiles.status = 'approved' and not exists (
      select from client_records
      where client_id = ${clientId} and stylist_id = stylist_profiles.user_id and is_blocked
    )
  )`;
}

/** Infinite for a stylist who has no base. */
export function getDistanceFromBaseKm(stylist: StylistRow, point: Point): number {
  const base = getBasePoint(stylist);
  return base ? calculateDistanceKm(base, point) : Infinity;
}

export function getLicence(
  stylist: Pick<
    StylistRow,
    'licenceNumber' | 'licenceRegion' | 'licencePhotoId' | 'licenceSubmittedAt'
  >,
): Licence | null {
  const { licenceNumber, licenceRegion, licencePhotoId, licenceSubmittedAt } = stylist;
  if (!licenceNumber || !licenceRegion || !licencePhotoId || !licenceSubmittedAt) return null;
  return {
    number: licenceNumber,
    region: licenceRegion,
    photo: toPhoto(licencePhotoId),
    submittedAt: licenceSubmittedAt.toISOString(),
  };
}
