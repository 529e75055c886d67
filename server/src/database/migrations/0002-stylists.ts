export const stylistsMigration = `
create extension if not exists pg_trgm;
create index users_stylist_name on users using gin (name gin_trgm_ops) where chosen_role = 'stylist';

create function to_licence_key(licence_number text) returns text language sql immutable
  return upper(regexp_replace(licence_number, '[^[:alnum:]]', '', 'g'));

create table stylist_profiles (
  user_id uuid primary key references users,
  sequence_number bigint generated always as identity unique,
  status text not null default 'unsubmitted'
    check (status in ('unsubmitted', 'pending', 'approved', 'rejected', 'suspended')),
  reject_reason text,
  licence_number text,
  licence_key text generated always as (to_licence_key(licence_number)) stored,
  licence_region text,
  licence_photo_id uuid references photos,
  licence_submitted_at timestamptz,
  is_licence_verified boolean not null default false,
  own_equipment boolean not null default false,
  bio text not null default '',
  base_lat double precision,
  base_lng double precision,
  base_line text not null default '',
  radius_km integer not null default 10 check (radius_km between 1 and 50),
  travel_fee_cents integer not null default 0 check (travel_fee_cents >= 0),
  time_zone text not null default 'Europe/London',
  -- Weekly rules, blackouts and time off are always read and replaced together.
  availability jsonb not null default '{"rules": [], "blackouts": [], "timeOff": []}',
  auto_accept_regulars boolean not null default false,
  star_counts integer[] not null default '{0,0,0,0,0}',
  rating_count integer not null default 0,
  rating_avg numeric(3, 2) not null default 0
);
create index stylist_profiles_status on stylist_profiles (status, sequence_number);
create index stylist_profiles_licence_key on stylist_profiles (licence_key);
create index stylist_profiles_licence_photo on stylist_profiles (licence_photo_id);
create index stylist_profiles_queue on stylist_profiles (licence_submitted_at, user_id)
  where status = 'pending';

create table services (
  id uuid primary key default gen_random_uuid(),
  sequence_number bigint generated always as identity,
  stylist_id uuid not null references stylist_profiles,
  category text not null check (category in ('mens', 'beard', 'womens', 'colour', 'kids')),
  name text not null,
  price_cents integer not null check (price_cents between 1 and 100000),
  duration_min integer not null check (duration_min between 15 and 480),
  active boolean not null default true
);
create index services_stylist on services (stylist_id, sequence_number);

create table favourites (
  client_id uuid not null references users,
  stylist_id uuid not null references stylist_profiles,
  sequence_number bigint generated always as identity,
  primary key (client_id, stylist_id)
);

create table client_records (
  client_id uuid not null references users,
  stylist_id uuid not null references stylist_profiles,
  sequence_number bigint generated always as identity,
  notes text not null default '',
  is_blocked boolean not null default false,
  primary key (client_id, stylist_id)
);
create index client_records_stylist on client_records (stylist_id, sequence_number);
`;
