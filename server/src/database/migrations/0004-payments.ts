export const paymentsMigration = `
create table card_setups (
  id text primary key,
  client_id uuid not null references users,
  created_at timestamptz not null
);

create table payment_methods (
  id uuid primary key default gen_random_uuid(),
  sequence_number bigint generated always as identity,
  client_id uuid not null references users,
  setup_id text not null unique,
  provider_token text not null,
  brand text not null,
  last4 text not null check (length(last4) = 4),
  is_default boolean not null
);
create index payment_methods_client on payment_methods (client_id);
create unique index payment_methods_one_default on payment_methods (client_id) where is_default;

create table payments (
  id uuid primary key default gen_random_uuid(),
  booking_id uuid not null references bookings,
  attempt integer not null,
  kind text not null check (kind in ('visit', 'late_cancel_fee')),
  status text not null check (status in ('pending', 'settled', 'failed', 'refunded')),
  amount_cents integer not null check (amount_cents > 0),
  tip_cents integer not null check (tip_cents >= 0),
  stylist_share_cents integer not null check (stylist_share_cents between 0 and amount_cents),
  -- Held only while pending, to resend a charge that the processor never received.
  provider_token text check ((provider_token is not null) = (status = 'pending')),
  provider_txn_id text,
  brand text,
  last4 text,
  failure_reason text,
  created_at timestamptz not null,
  unique (booking_id, attempt)
);
create unique index payments_one_live on payments (booking_id) where status <> 'failed';
create index payments_pending on payments (created_at) where status = 'pending';
create index bookings_stylist_paid on bookings (stylist_id, paid_at) where paid_at is not null;

create table refunds (
  id uuid primary key default gen_random_uuid(),
  sequence_number bigint generated always as identity,
  payment_id uuid not null references payments,
  booking_id uuid not null references bookings,
  stylist_id uuid not null references stylist_profiles,
  admin_id uuid not null references users,
  idempotency_key text not null,
  status text not null check (status in ('pending', 'settled', 'failed')),
  amount_cents integer not null check (amount_cents > 0),
  stylist_share_cents integer not null check (stylist_share_cents between 0 and amount_cents),
  reason text not null,
  provider_txn_id text,
  created_at timestamptz not null,
  unique (booking_id, idempotency_key)
);
create index refunds_stylist on refunds (stylist_id, created_at);
create index refunds_pending on refunds (created_at) where status = 'pending';

-- Running totals, changed in the same transaction as each payment, refund and payout.
create table stylist_balances (
  stylist_id uuid primary key references stylist_profiles,
  earned_cents bigint not null default 0,
  paid_out_cents bigint not null default 0,
  owed_cents bigint not null generated always as (earned_cents - paid_out_cents) stored,
  last_payout_at timestamptz
);
create index stylist_balances_owed on stylist_balances (owed_cents, stylist_id)
  where earned_cents > 0 or paid_out_cents > 0;

create table payouts (
  id uuid primary key default gen_random_uuid(),
  sequence_number bigint generated always as identity,
  stylist_id uuid not null references stylist_profiles,
  admin_id uuid not null references users,
  idempotency_key text not null,
  amount_cents integer not null check (amount_cents > 0),
  reference text not null,
  created_at timestamptz not null,
  unique (stylist_id, idempotency_key)
);
create index payouts_stylist on payouts (stylist_id, sequence_number);

create table admin_actions (
  id bigint primary key generated always as identity,
  type text not null,
  admin_id uuid references users,
  subject_id uuid references users,
  booking_id uuid references bookings,
  amount_cents integer,
  reason text,
  created_at timestamptz not null
);
create index admin_actions_subject on admin_actions (subject_id);
create index admin_actions_booking on admin_actions (booking_id);
`;
