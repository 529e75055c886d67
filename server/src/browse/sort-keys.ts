import { idSchema } from '@hearthcut/core/schemas/common';
import * as z from 'zod';

/** The sorted value, lowest first, then the stylist's id to break ties. */
export const sortKeySchema = z.tuple([z.number(), idSchema]);
export type SortKey = z.infer<typeof sortKeySchema>;

/** The `soonest` value of a stylist with no free start: later than any epoch minute. */
export const NEVER_FREE = 2 ** 31 - 1;

/** Orders ids by code unit, as PostgreSQL orders UUIDs. */
export function compareSortKeys(a: SortKey, b: SortKey): number {
  return a[0] - b[0] || Number(a[1] > b[1]) - Number(a[1] < b[1]);
}
