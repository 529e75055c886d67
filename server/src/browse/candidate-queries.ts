import type { Point } from '@hearthcut/core/geo';
import { memoize } from '@hearthcut/core/memoize';
import type { BrowseSort } from '@hearthcut/core/schemas/stylists';
import { SLOT_STEP_MIN } from '@hearthcut/core/slots';
import { sql, type RawBuilder } from 'kysely';
import { prepareQuery, type Placeholders } from '../database/prepared-query';
import { NEVER_FREE, type SortKey } from './sort-keys';

/** Where to look in the weekly hours of one time zone's stylists. Instants are epoch minutes. */
export interface HoursProbe {
  timeZone: string;
  firstStart: number;
  /** Excludes stylists whose hours allow no start before this instant. */
  startLimit: number | undefined;
  /** The instant of Sunday 00:00. The two differ if the clocks change within the next week. */
  earliestWeekStart: number;
  latestWeekStart: number;
}

interface CandidateFilters extends Point, Partial<HoursProbe> {
  /** The subscript into a listing's arrays of prices and durations. */
  categoryIndex: number;
  maxPrice?: number;
  search?: string;
  /** The exact key of the last stylist on the previous page. */
  cursorValue?: number;
  cursorId?: string;
  /** The bound of the last candidate in the previous batch. */
  afterValue?: number;
  afterId?: string;
  limit: number;
}

type Filters = Placeholders<CandidateFilters>;

function isAround({ lat, lng }: Placeholders<Point>): RawBuilder<boolean> {
  return sql`coverage_box && box(point(${lng}, ${lat}))`;
}

/** No free start is earlier than this one, which ignores bookings and blocked dates. */
function getEarliestStart(filters: Filters): RawBuilder<number> {
  const step = sql.lit(SLOT_STEP_MIN);
  const lastMinuteOfWork = sql`${filters.firstStart}::int - ${filters.latestWeekStart}::int
    + shortest_durations[${filters.categoryIndex}] - 1`;
  // `width_bucket` counts the working ranges that close too early.
  const opening = sql`${filters.earliestWeekStart}::int
    + opening_minutes[width_bucket((${lastMinuteOfWork})::smallint, closing_minutes) + 1]`;
  return sql`greatest(
    ${filters.firstStart}::int,
    coalesce((${opening} + ${step} - 1) / ${step} * ${step}, ${sql.lit(NEVER_FREE)})
  )`;
}

/** The lowest and highest values that a stylist's exact sort value can have. */
function getValueBounds(
  sort: BrowseSort,
  filters: Filters,
  clientPoint: RawBuilder<unknown>,
): { lowest: RawBuilder<number>; highest?: RawBuilder<number> } {
  switch (sort) {
    case 'nearest':
      return { lowest: sql`pin <-> ${clientPoint}` };
    case 'rating':
      return { lowest: sql`-rating_avg` };
    case 'price':
      return {
        lowest: sql`lowest_prices[${filters.categoryIndex}]`,
        // The cheapest service may be too long for the requested time; the shortest fits if any does.
        highest: sql`case when ${filters.startLimit}::int is null
          then lowest_prices[${filters.categoryIndex}]
          else shortest_service_prices[${filters.categoryIndex}] end`,
      };
    case 'soonest':
      return {
        // A stylist who loses the tie with the cursor can only come at a later start.
        lowest: sql`greatest(${getEarliestStart(filters)},
          case when (${filters.firstStart}::int, stylist_id) <= (${filters.cursorValue}::float8, ${filters.cursorId})
          then ${filters.firstStart}::int + ${sql.lit(SLOT_STEP_MIN)} end)`,
        highest: sql.lit(NEVER_FREE),
      };
  }
}

/** Reads only the index `stylist_listings_search`. Every condition admits all true matches. */
export const getCandidateQuery = memoize((sort: BrowseSort) =>
  prepareQuery((_db, filters: Filters) => {
    const clientPoint = sql`(select to_earth_point(${filters.lat}, ${filters.lng}))`;
    const { lowest, highest = lowest } = getValueBounds(sort, filters, clientPoint);
    // The index yields the nearest first, but only if distance is the sole sort column.
    const order = sort === 'nearest' ? sql`value` : sql`value, stylist_id`;
    return sql<{ bounds: SortKey[] }>`
      select coalesce(json_agg(json_build_array(value, stylist_id) order by value, stylist_id), '[]') as bounds
      from (
        select ${lowest} as value, stylist_id
        from stylist_listings
        where ${isAround(filters)}
          and (base <-> ${clientPoint}) <= radius_km
          and lowest_prices[${filters.categoryIndex}] <= coalesce(${filters.maxPrice}, 2147483647)
          and (${filters.search}::text is null
            or strpos(search_name, (select to_search_text(${filters.search}))) > 0)
          and (${filters.timeZone}::text is null or time_zone = ${filters.timeZone})
          and (${filters.startLimit}::int is null
            or ${getEarliestStart(filters)} < ${filters.startLimit})
          and (${filters.cursorId}::uuid is null
            or (${highest}, stylist_id) > (${filters.cursorValue}::float8, ${filters.cursorId}))
          and (${filters.afterId}::uuid is null
            or (${lowest}, stylist_id) > (${filters.afterValue}::float8, ${filters.afterId}))
        order by ${order}
        fetch first (${filters.limit}::int) rows with ties
      ) as candidates`;
  }),
);

/** The time zones of the stylists around a point. The recursion skips from one zone to the next. */
export const timeZonesQuery = prepareQuery(
  (_db, point: Placeholders<Point>) => sql<{ timeZone: string }>`
    with recursive zones as (
      select min(time_zone) as time_zone from stylist_listings
      union all
      select (select min(time_zone) from stylist_listings where time_zone > zones.time_zone)
      from zones where time_zone is not null
    )
    select time_zone from zones where time_zone is not null and (
      select true from stylist_listings
      where ${isAround(point)} and stylist_listings.time_zone is not distinct from zones.time_zone limit 1
    )`,
);
