export const accountsMigration = `
create table users (
  id uuid primary key default gen_random_uuid(),
  -- The verified phone number is the sign-in subject. Deletion clears it.
  phone text unique,
  name text not null default '',
  -- Kept apart from is_admin, so that revoking the admin role restores the chosen one.
  chosen_role text check (chosen_role in ('client', 'stylist')),
  is_admin boolean not null default false,
  role text generated always as (case when is_admin then 'admin' else chosen_role end) stored,
  photo_id uuid,
  created_at timestamptz not null,
  deleted_at timestamptz
);
create index users_admins on users (id) where is_admin;
create index users_photo on users (photo_id) where photo_id is not null;

create table photos (
  id uuid primary key default gen_random_uuid(),
  sequence_number bigint generated always as identity,
  owner_id uuid not null references users,
  kind text not null check (kind in ('avatar', 'portfolio', 'licence')),
  full_size bytea not null,
  thumbnail bytea not null,
  created_at timestamptz not null
);
-- JPEG data does not compress further.
alter table photos alter full_size set storage external, alter thumbnail set storage external;
create index photos_owner on photos (owner_id, kind, sequence_number) include (id);
alter table users add foreign key (photo_id) references photos on delete set null;

create table sign_in_codes (
  phone_hash text primary key,
  code_hash text not null,
  attempt_count integer not null,
  expires_at timestamptz not null
);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  token_hash text not null unique,
  rotated_at timestamptz not null
);
create index sessions_user on sessions (user_id);
create index sessions_rotated_at on sessions (rotated_at);

create table devices (
  token text primary key,
  platform text not null check (platform in ('ios', 'android')),
  session_id uuid not null unique references sessions on delete cascade
);

create table addresses (
  id uuid primary key default gen_random_uuid(),
  sequence_number bigint generated always as identity,
  client_id uuid not null references users,
  label text not null,
  line text not null,
  area text not null,
  lat double precision not null,
  lng double precision not null,
  notes text
);
create index addresses_client on addresses (client_id);
`;
