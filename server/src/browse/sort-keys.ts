import { idSchema } from '@hearthcut/core/schemas/common';
import * as z from 'zod';

/** The sorted value, lowest first; ties go by the distance of the rounded point, then by id. */
export const sortKeySchema = z.tuple([z.number(), z.number(), idSchema]);
export type SortKey = z.infer<typeof sortKeySchema>;

/** The `soonest` value of a stylist with no free start: later than any epoch minute. */
export const NEVER_FREE = 2 ** 31 - 1;

/** Orders ids by code unit, as PostgreSQL orders UUIDs. */
export function compareSortKeys(a: SortKey, b: SortKey): number {
  return a[0] - b[0] || a[1] - b[1] || Number(a[2] > b[2]) - Number(a[2] < b[2]);
}
