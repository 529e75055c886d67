export const infrastructureMigration = `
create table postcodes (
  code text collate "C" primary key,
  lat double precision not null,
  lng double precision not null
);
create table postcode_districts (like postcodes including all);

-- The layout that rate-limiter-flexible expects.
create unlogged table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);

-- The layout that @socket.io/postgres-adapter expects.
create table socket_io_attachments (
  id bigserial unique,
  created_at timestamptz default now(),
  payload bytea
);
`;
