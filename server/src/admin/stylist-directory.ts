import { memoize } from '@hearthcut/core/memoize';
import { normalizePhone } from '@hearthcut/core/phone';
import type { AdminStylist, AdminStylistQuery } from '@hearthcut/core/schemas/admin';
import type { Page } from '@hearthcut/core/schemas/common';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { PartyRow } from '../bookings/parties';
import type { Database, Tables } from '../database/connection';
import {
  instantKeySchema,
  prepareNewestFirstQuery,
  preparePagedQuery,
} from '../database/pagination';
import { prepareQuery, type Placeholders } from '../database/prepared-query';
import { createNotFoundError, toContainsPattern } from '../database/rows';
import { getAvatarUrl } from '../photos/photo-urls';
import { getLicence, type StylistRow } from '../stylists/stylist-rows';

const PROFILE_COLUMNS = [
  'sequenceNumber',
  'status',
  'rejectReason',
  'ownEquipment',
  'ratingAvg',
  'ratingCount',
  'licenceNumber',
  'licenceRegion',
  'licencePhotoId',
  'licenceSubmittedAt',
] as const;

type DirectoryRow = Pick<StylistRow, (typeof PROFILE_COLUMNS)[number]> &
  PartyRow &
  Pick<AdminStylist, 'id' | 'licenceDuplicates'>;

const licenceDuplicatesColumn = sql<AdminStylist['licenceDuplicates']>`to_json(array(
  select json_build_object('id', holder.id, 'name', holder.name)
  from stylist_profiles other join users holder on holder.id = other.user_id
  where other.licence_key = stylist_profiles.licence_key and other.user_id <> stylist_profiles.user_id
  limit 5
))`.as('licenceDuplicates');

function selectStylists(
  db: Database,
): SelectQueryBuilder<Tables, 'stylistProfiles' | 'users', DirectoryRow> {
  return db
    .selectFrom('stylistProfiles')
    .innerJoin('users', 'users.id', 'userId')
    .select(PROFILE_COLUMNS)
    .select(['id', 'name', 'phone', 'photoId', licenceDuplicatesColumn])
    .where('deletedAt', 'is', null);
}

function toAdminStylist(row: DirectoryRow): AdminStylist {
  return { photoUrl: getAvatarUrl(row.photoId), licence: getLicence(row), ...row };
}

interface DirectoryFilters {
  status?: string;
  search: string;
  namePattern: string;
  phone: string | null;
}

function matchesSearch({
  search,
  namePattern,
  phone,
}: Placeholders<DirectoryFilters>): RawBuilder<boolean> {
  return sql<boolean>`user_id in (
    select id from users where chosen_role = 'stylist' and name ilike ${namePattern}
    union all select id from users where phone = ${phone}
    union all select user_id from stylist_profiles where licence_key = to_licence_key(${search})
  )`;
}

const stylistQuery = prepareQuery((db, { stylistId }: Placeholders<{ stylistId: string }>) =>
  selectStylists(db).where('userId', '=', stylistId),
);

const getDirectoryQuery = memoize((hasStatus: boolean) =>
  memoize((hasSearch: boolean) =>
    prepareNewestFirstQuery(
      (db: Database, filters: Placeholders<DirectoryFilters>) =>
        selectStylists(db)
          .$if(hasStatus, (query) => query.where(sql<boolean>`status = ${filters.status}`))
          .$if(hasSearch, (query) => query.where(matchesSearch(filters))),
      'sequenceNumber',
    ),
  ),
);

const pendingLicencesQuery = preparePagedQuery(
  (db: Database) => selectStylists(db).where('status', '=', sql.lit('pending')),
  {
    columns: ['licenceSubmittedAt', 'userId'],
    direction: 'asc',
    keySchema: instantKeySchema,
    getKey: (row) => [row.licenceSubmittedAt, row.id],
  },
);

export async function getAdminStylist(db: Database, stylistId: string): Promise<AdminStylist> {
  return toAdminStylist(
    await stylistQuery.executeTakeFirstOrThrow(db, { stylistId }, createNotFoundError),
  );
}

export function searchStylists(
  db: Database,
  { search = '', status, cursor }: AdminStylistQuery,
): Promise<Page<AdminStylist>> {
  const query = getDirectoryQuery(status !== undefined)(search !== '');
  const namePattern = toContainsPattern(search);
  return query.fetchPage(
    db,
    { status, search, namePattern, phone: normalizePhone(search), cursor },
    toAdminStylist,
  );
}

export function listPendingLicences(
  db: Database,
  cursor: string | undefined,
): Promise<Page<AdminStylist>> {
  return pendingLicencesQuery.fetchPage(db, { cursor }, toAdminStylist);
}
