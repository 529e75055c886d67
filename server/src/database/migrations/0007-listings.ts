export const listingsMigration = `
create extension if not exists cube;
create extension if not exists unaccent;

-- Kilometres from the Earth's centre. A chord between two such points sorts like the great-circle
-- distance, and is never longer.
create function to_earth_point(lat float8, lng float8) returns cube language sql immutable
  return cube(array[6371 * cosd(lat) * cosd(lng), 6371 * cosd(lat) * sind(lng), 6371 * sind(lat)]);

-- Encloses the circle, in degrees. One that reaches a pole or the antimeridian spans all longitudes.
create function to_coverage_box(lat float8, lng float8, radius_km float8) returns box
language plpgsql immutable as $$
declare
  lat_span float8 := radius_km / 111;
  lng_span float8 := lat_span / greatest(cosd(abs(lat) + lat_span), 1e-9);
begin
  if abs(lng) + lng_span > 180 then lng_span := 360; end if;
  return box(point(lng - lng_span, lat - lat_span), point(lng + lng_span, lat + lat_span));
end $$;

create function to_search_text(value text) returns text language sql stable
  return lower(unaccent(value));

create function to_search_pattern(value text) returns text language sql stable
  return '%' || regexp_replace(to_search_text(value), '[\\\\%_]', '\\\\\\&', 'g') || '%';

-- The definition of a listing: one row for each stylist whom browse can show.
create view stylist_listing_sources as
select
  user_id as stylist_id,
  to_earth_point(floor(base_lat * 100 + 0.5) / 100, floor(base_lng * 100 + 0.5) / 100) as pin,
  to_coverage_box(base_lat, base_lng, radius_km) as coverage_box,
  to_earth_point(base_lat, base_lng) as base,
  radius_km::float8,
  rating_avg::float8,
  time_zone,
  to_search_text(name) as search_name,
  weekly_hours,
  days.*,
  offers.*,
  (select to_json(details) from (
    select name, photo_id as "photoId", base_lat as "baseLat", base_lng as "baseLng",
      radius_km as "radiusKm", travel_fee_cents as "travelFeeCents", rating_avg as "ratingAvg",
      rating_count as "ratingCount", time_zone as "timeZone",
      availability -> 'blackouts' as blackouts, availability -> 'timeOff' as "timeOff", rules,
      array(
        select id from photos where owner_id = user_id and kind = 'portfolio'
        order by sequence_number limit 5
      ) as "portfolioIds",
      array(
        select json_build_array(id, category, name, price_cents, duration_min)
        from services where stylist_id = user_id and active order by sequence_number
      ) as services
  ) as details) as details
from stylist_profiles
join users on users.id = user_id
-- Wall-clock minutes from Sunday 00:00, over two weeks so that a search can wrap.
cross join lateral (
  select coalesce(range_agg(int4range(day * 1440 + "startMin", day * 1440 + "endMin")), '{}')
      as weekly_hours,
    coalesce(array_agg(array[weekday, "startMin", "endMin"]) filter (where day < 7), '{}') as rules
  from jsonb_to_recordset(availability -> 'rules') as rule(weekday int, "startMin" int, "endMin" int),
    unnest(array[weekday, weekday + 7]) as day
) as hours
-- Minutes from each weekday's midnight. On a day off, the opening is that of the next working day.
cross join lateral (
  select array_agg(coalesce(opening - midnight, 32767)::smallint order by midnight) as openings,
    array_agg(coalesce(closing - midnight, -32767)::smallint order by midnight) as closings
  from generate_series(0, 6 * 1440, 1440) as midnight,
    lower(weekly_hours * int4multirange(int4range(midnight, null))) as opening,
    upper(weekly_hours * int4multirange(int4range(midnight, midnight + 1440))) as closing
) as days
-- Element 1 summarises all services and the others one category each.
cross join lateral (
  select array_agg(coalesce(lowest_price, 2147483647) order by ordinal) as lowest_prices,
    array_agg(shortest[1]::smallint order by ordinal) as shortest_durations,
    array_agg(shortest[2] order by ordinal) as shortest_service_prices
  from (
    select ordinal, min(price_cents) as lowest_price, min(duration_and_price) as shortest
    from unnest('{all,mens,beard,womens,colour,kids}'::text[]) with ordinality as scope(name, ordinal)
    left join (
      select category, price_cents, array[duration_min, price_cents] as duration_and_price
      from services where stylist_id = user_id and active
    ) as service on scope.name in ('all', category)
    group by ordinal
  ) as offer
) as offers
where status = 'approved' and base_lat is not null and base_lng is not null
  and shortest_durations[1] is not null;

create table stylist_listings as select * from stylist_listing_sources;
alter table stylist_listings add primary key (stylist_id);
create index stylist_listings_time_zone on stylist_listings (time_zone);
-- Every sort and filter is a key, so a search reads only the rows that it is likely to return.
-- The first key only decides how pages split: by base, which keeps neighbouring pins together.
create index stylist_listings_search on stylist_listings using gist (
  center(coverage_box), coverage_box, rating_avg, hashtext(time_zone),
  (lowest_prices[1]), (lowest_prices[2]), (lowest_prices[3]),
  (lowest_prices[4]), (lowest_prices[5]), (lowest_prices[6]),
  (openings[1]), (openings[2]), (openings[3]), (openings[4]), (openings[5]), (openings[6]), (openings[7]),
  (closings[1]), (closings[2]), (closings[3]), (closings[4]), (closings[5]), (closings[6]), (closings[7]),
  pin, search_name gist_trgm_ops
);

-- The trigger's argument names the column that holds the stylist's id.
create function refresh_stylist_listing() returns trigger language plpgsql as $$
declare
  changed_id uuid;
begin
  execute format('select ($1).%I', tg_argv[0]) into changed_id using coalesce(new, old);
  -- Of two concurrent writers, the second waits here and then reads what the first committed.
  perform pg_advisory_xact_lock(hashtext('hearthcut.listing'), hashtext(changed_id::text) & 1023);
  delete from stylist_listings where stylist_id = changed_id;
  insert into stylist_listings select * from stylist_listing_sources where stylist_id = changed_id;
  return null;
end $$;

-- Deferred to the commit, so that the lock above is the last one that a transaction takes.
create constraint trigger refresh_listing after insert or update or delete on stylist_profiles
  initially deferred for each row execute function refresh_stylist_listing('user_id');
create constraint trigger refresh_listing after insert or update or delete on services
  initially deferred for each row execute function refresh_stylist_listing('stylist_id');
create constraint trigger refresh_listing after update of name, photo_id on users
  initially deferred for each row when (new.chosen_role = 'stylist')
  execute function refresh_stylist_listing('id');
create constraint trigger refresh_listing_on_insert after insert on photos
  initially deferred for each row when (new.kind = 'portfolio')
  execute function refresh_stylist_listing('owner_id');
create constraint trigger refresh_listing_on_delete after delete on photos
  initially deferred for each row when (old.kind = 'portfolio')
  execute function refresh_stylist_listing('owner_id');
`;
