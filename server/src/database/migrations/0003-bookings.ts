export const bookingsMigration = `
create extension if not exists btree_gist;

create table bookings (
  id uuid primary key default gen_random_uuid(),
  ref text not null unique check (length(ref) = 8),
  client_id uuid not null references users,
  stylist_id uuid not null references stylist_profiles,
  idempotency_key text not null,
  input_hash text not null,
  status text not null check (status in ('requested', 'confirmed', 'on_the_way', 'arrived',
    'in_progress', 'completed', 'cancelled', 'declined', 'expired')),

  start_at timestamptz not null,
  end_at timestamptz not null check (end_at > start_at),
  buffered_end_at timestamptz not null check (buffered_end_at > end_at),
  time_zone text not null,
  -- A no-show released its time, which may be rebooked before the operator corrects it.
  holds_time boolean not null generated always as
    (status not in ('cancelled', 'declined', 'expired') and not is_no_show) stored,
  move_start_at timestamptz,
  move_proposed_by text check (move_proposed_by in ('client', 'stylist')),

  -- The saved address and card are only defaults for later, so they have no foreign keys.
  address_id uuid,
  payment_method_id uuid,
  address_snapshot jsonb,
  area text not null,
  distance_km integer not null,
  items jsonb not null,
  notes text,
  patch_test text,

  currency text not null check (length(currency) = 3),
  subtotal_cents integer not null,
  travel_fee_cents integer not null,
  platform_fee_cents integer not null,
  total_cents integer not null
    check (total_cents = subtotal_cents + travel_fee_cents + platform_fee_cents),
  cancel_fee_cents integer not null default 0,
  payment_state text not null default 'unpaid'
    check (payment_state in ('unpaid', 'paid', 'refunded', 'partially_refunded')),
  is_waived boolean not null default false,
  due_cents integer not null generated always as (case
    when payment_state <> 'unpaid' or is_waived then 0
    when status = 'completed' then total_cents
    else cancel_fee_cents end) stored,

  cancelled_by text check (cancelled_by in ('client', 'stylist', 'admin', 'system')),
  cancel_reason text,
  is_no_show boolean not null default false,

  created_at timestamptz not null,
  expires_at timestamptz not null,
  accepted_at timestamptz,
  closed_at timestamptz,
  paid_at timestamptz,
  visit_notice_due_at timestamptz,
  reminder_sent_at timestamptz,
  escalated_at timestamptz,

  unique (client_id, idempotency_key),
  check ((closed_at is null) =
    (status in ('requested', 'confirmed', 'on_the_way', 'arrived', 'in_progress'))),
  constraint bookings_no_overlap
    exclude using gist (stylist_id with =, tstzrange(start_at, buffered_end_at) with &&)
    where (holds_time)
);
create index bookings_client on bookings (client_id, start_at, id);
create index bookings_stylist on bookings (stylist_id, start_at, id);
create index bookings_pair on bookings (client_id, stylist_id, created_at);
create index bookings_client_active on bookings (client_id, start_at, id) where closed_at is null;
create index bookings_stylist_active on bookings (stylist_id, start_at, id) where closed_at is null;
create index bookings_calendar on bookings (stylist_id, end_at) include (start_at) where holds_time;
create index bookings_client_due on bookings (client_id) where due_cents > 0;
create index bookings_stylist_due on bookings (stylist_id, start_at, id) where due_cents > 0;

create index bookings_expiry_timer on bookings (expires_at) where status = 'requested';
create index bookings_notice_timer on bookings (visit_notice_due_at)
  where visit_notice_due_at is not null;
create index bookings_reminder_timer on bookings (closed_at)
  where status = 'completed' and due_cents > 0 and reminder_sent_at is null;
create index bookings_escalation_timer on bookings (end_at)
  where accepted_at is not null and closed_at is null and escalated_at is null;

create table booking_events (
  booking_id uuid not null references bookings,
  sequence_number bigint generated always as identity,
  type text not null,
  actor text not null,
  reason text,
  created_at timestamptz not null,
  primary key (booking_id, sequence_number)
);

-- Unlogged: a position is replaced within seconds, and must not outlive its journey in WAL archives.
create unlogged table location_pings (
  booking_id uuid primary key references bookings,
  lat double precision not null,
  lng double precision not null,
  at timestamptz not null
);

create table reviews (
  id uuid primary key default gen_random_uuid(),
  sequence_number bigint generated always as identity,
  booking_id uuid not null unique references bookings,
  client_id uuid not null references users,
  stylist_id uuid not null references stylist_profiles,
  rating integer not null check (rating between 1 and 5),
  text text not null,
  created_at timestamptz not null
);
create index reviews_stylist on reviews (stylist_id, sequence_number);
create index reviews_stylist_rating on reviews (stylist_id, rating, sequence_number);
create index reviews_client on reviews (client_id);

create table disputes (
  id uuid primary key default gen_random_uuid(),
  sequence_number bigint generated always as identity,
  booking_id uuid not null references bookings,
  kind text not null check (kind in ('problem', 'safety', 'unfinished', 'suspension')),
  priority integer not null generated always as (case when kind = 'safety' then 0 else 1 end) stored,
  reporter_role text check (reporter_role in ('client', 'stylist')),
  text text not null,
  outcome text,
  resolution text,
  created_at timestamptz not null,
  closed_at timestamptz,
  check ((outcome is null) = (closed_at is null))
);
create index disputes_booking on disputes (booking_id);
create index disputes_open on disputes (priority, sequence_number) where closed_at is null;
create index disputes_closed on disputes (closed_at, id) where closed_at is not null;
create unique index disputes_one_open on disputes (booking_id, kind, coalesce(reporter_role, ''))
  where closed_at is null;
`;
