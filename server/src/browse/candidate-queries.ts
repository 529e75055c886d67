import { MINUTES_PER_DAY } from '@hearthcut/core/durations';
import type { Point } from '@hearthcut/core/geo';
import { LIMITS } from '@hearthcut/core/limits';
import { memoize } from '@hearthcut/core/memoize';
import { SERVICE_CATEGORIES } from '@hearthcut/core/schemas/services';
import type { BrowseQuery } from '@hearthcut/core/schemas/stylists';
import { sql, type RawBuilder } from 'kysely';
import { selectBookedIntervals } from '../bookings/calendars';
import { prepareQuery, type Placeholders } from '../database/prepared-query';
import type { QueryScope } from '../database/unit-of-work';
import type { HoursFilter, IndexScan } from './index-scans';
import type { Listing } from './listings';
import type { SortKey } from './sort-keys';

export interface Search {
  clientId: string;
  query: BrowseQuery;
  /** The key of the last stylist on the previous page. */
  cursorKey?: SortKey;
}

/** A stylist who may match. If they do, their sort value is `valueBound` or more. */
export interface Candidate extends Listing {
  valueBound: number;
  pinDistance: number;
}

/** What the SQL text depends on: the index serves only literal array subscripts. */
interface QueryShape {
  order: IndexScan['order'];
  /** 1 for any category, then 2 onwards in the order of `SERVICE_CATEGORIES`. */
  categoryIndex: number;
  weekday?: number;
  hasStartFilter: boolean;
  hasSearch: boolean;
}

interface CandidateFilters extends Point, Partial<HoursFilter> {
  clientId: string;
  now: Date;
  maxPrice: number;
  search?: string;
  valueOffset: number;
  limit: number;
  /** `cursor…` skips earlier pages, and `after…` skips earlier batches of this scan. */
  cursorValue?: number;
  cursorDistance?: number;
  cursorId?: string;
  afterValue?: number;
  afterDistance?: number;
  afterId?: string;
}

type Filters = Placeholders<CandidateFilters>;

function isAround({ lat, lng }: Placeholders<Point>): RawBuilder<boolean> {
  return sql`coverage_box && box(point(${lng}, ${lat}))`;
}

/** Each condition admits every true match. */
function listConditions(shape: QueryShape, filters: Filters): RawBuilder<unknown>[] {
  const category = sql.lit(shape.categoryIndex);
  const conditions = [isAround(filters), sql`lowest_prices[${category}] <= ${filters.maxPrice}`];
  if (shape.hasSearch) {
    conditions.push(sql`search_name like (select to_search_pattern(${filters.search}))`);
  }
  if (shape.weekday === undefined) return conditions;

  const day = sql.lit(shape.weekday + 1);
  conditions.push(
    sql`hashtext(time_zone) = hashtext(${filters.timeZone})`,
    sql`openings[${day}] between ${filters.minOpening} and ${filters.maxOpening}`,
  );
  if (!shape.hasStartFilter) return conditions;

  const midnight = sql.lit(shape.weekday * MINUTES_PER_DAY);
  const isWorking = (offset: RawBuilder<unknown>): RawBuilder<unknown> => sql`weekly_hours &&
    int4range(${filters.minStart}::int + ${offset}, ${filters.maxStart}::int + ${offset}, '[]')`;
  return [
    ...conditions,
    sql`closings[${day}] > ${filters.minStart}`,
    isWorking(midnight),
    isWorking(sql`${midnight} + shortest_durations[${category}] - 1`),
  ];
}

function buildCandidateQuery(shape: QueryShape, filters: Filters): RawBuilder<Candidate> {
  const category = sql.lit(shape.categoryIndex);
  const clientPoint = sql`(select to_earth_point(${filters.lat}, ${filters.lng}))`;
  const distance = sql`pin <-> ${clientPoint}`;
  // A GiST index yields rows in order only for a distance operator.
  const orderedColumn = {
    nearest: undefined,
    price: sql`lowest_prices[${category}] <-> 0`,
    rating: sql`rating_avg <-> 5`,
    opening: sql`openings[${sql.lit(Number(shape.weekday) + 1)}] <-> 0::smallint`,
  }[shape.order];
  const lowestValue = sql`${filters.valueOffset}::float8 + (${orderedColumn ?? sql.lit(0)})`;
  // The cheapest service may be too long for the time, but the shortest fits if any does.
  const highestValue =
    shape.order === 'price' && shape.hasStartFilter
      ? sql`shortest_service_prices[${category}]`
      : lowestValue;

  return sql`
    select stylist_id as id, value_bound, pin_distance, details,
      ${selectBookedIntervals(sql`candidate.stylist_id`, filters.now)} as booked,
      stylist_id = any(array(
        select stylist_id from favourites where client_id = ${filters.clientId}
      )) as is_favourite
    from (
      select stylist_id, details, ${lowestValue} as value_bound, ${distance} as pin_distance
      from stylist_listings
      where ${sql.join(listConditions(shape, filters), sql` and `)}
        and (base <-> ${clientPoint}) <= radius_km
        and stylist_id <> all(array(
          select stylist_id from client_records where client_id = ${filters.clientId} and is_blocked
        ))
        and (${filters.cursorId}::uuid is null or (${highestValue}, ${distance}, stylist_id)
          > (${filters.cursorValue}::float8, ${filters.cursorDistance}, ${filters.cursorId}))
        and (${filters.afterId}::uuid is null or (${lowestValue}, ${distance}, stylist_id)
          > (${filters.afterValue}, ${filters.afterDistance}, ${filters.afterId}))
      order by ${orderedColumn ? sql`${orderedColumn}, pin_distance` : sql`pin_distance`}
      fetch first (${filters.limit}::int) rows with ties
    ) as candidate
    order by value_bound, pin_distance, stylist_id
    limit ${filters.limit}`;
}

const getCandidateQuery = memoize((shapeJson: string) =>
  prepareQuery((_db, filters: Filters) => buildCandidateQuery(JSON.parse(shapeJson), filters)),
);

/** The next `limit` candidates of `scan`, after the one whose bound is `afterKey`. */
export function fetchCandidates(
  { db, now }: QueryScope,
  { clientId, query, cursorKey }: Search,
  { order, valueOffset, hours }: IndexScan,
  { afterKey, limit }: { afterKey?: SortKey; limit: number },
): Promise<Candidate[]> {
  const shape: QueryShape = {
    order,
    categoryIndex: query.service ? SERVICE_CATEGORIES.indexOf(query.service) + 2 : 1,
    weekday: hours?.weekday,
    hasStartFilter: hours?.minStart !== undefined,
    hasSearch: Boolean(query.search),
  };
  // An opening says nothing of how late a stylist is first free, so it cannot be compared.
  const skippedKey = order === 'opening' ? undefined : cursorKey;
  return getCandidateQuery(JSON.stringify(shape)).execute(db, {
    clientId,
    now,
    lat: query.lat,
    lng: query.lng,
    maxPrice: query.maxPrice ?? LIMITS.maxPriceCents,
    search: query.search,
    valueOffset,
    limit,
    cursorValue: skippedKey?.[0],
    cursorDistance: skippedKey?.[1],
    cursorId: skippedKey?.[2],
    afterValue: afterKey?.[0],
    afterDistance: afterKey?.[1],
    afterId: afterKey?.[2],
    ...hours,
  });
}

/** The time zones of the stylists around a point. The recursion skips from one zone to the next. */
export const timeZonesQuery = prepareQuery(
  (_db, point: Placeholders<Point>) => sql<{ timeZone: string }>`
    with recursive zones as (
      select min(time_zone) as time_zone from stylist_listings
      union all
      select (select min(time_zone) from stylist_listings where time_zone > zones.time_zone)
      from zones where time_zone is not null
    )
    select time_zone from zones where (
      select true from stylist_listings
      where ${isAround(point)} and hashtext(time_zone) = hashtext(zones.time_zone) limit 1
    )`,
);
