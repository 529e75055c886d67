export const messagingMigration = `
create table messages (
  sequence_number bigint primary key generated always as identity,
  booking_id uuid not null references bookings,
  id uuid not null default gen_random_uuid(),
  sender_role text not null check (sender_role in ('client', 'stylist')),
  text text not null,
  created_at timestamptz not null,
  unique (booking_id, id)
);
create index messages_booking on messages (booking_id, sequence_number);

-- One row for each party to a booking that has messages.
create table conversations (
  booking_id uuid not null references bookings,
  user_id uuid not null references users,
  last_message_number bigint not null,
  unread_count integer not null,
  primary key (booking_id, user_id)
);
create index conversations_user on conversations (user_id, last_message_number);
create index conversations_unread on conversations (user_id) where unread_count > 0;

create table notifications (
  id uuid primary key default gen_random_uuid(),
  sequence_number bigint generated always as identity,
  user_id uuid not null references users,
  booking_id uuid references bookings,
  kind text not null,
  title text not null,
  body text not null,
  is_read boolean not null default false,
  created_at timestamptz not null
);
create index notifications_user on notifications (user_id, sequence_number);
create index notifications_unread on notifications (user_id) where not is_read;
create index notifications_booking on notifications (booking_id);
`;
