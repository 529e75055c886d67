import type { Pool } from 'pg';

/** The stand-ins keep their state in PostgreSQL, so it survives restarts and is shared by processes. */
export async function createDevSchema(pool: Pool): Promise<void> {
  await pool.query(`
    select pg_advisory_xact_lock(hashtext('hearthcut.dev-schema'));
    create schema if not exists dev;

    create table if not exists dev.state (
      is_only_row boolean primary key default true check (is_only_row),
      signing_secret text not null default gen_random_uuid()::text || gen_random_uuid()::text,
      clock_offset_ms bigint not null default 0,
      charge_delay_ms integer not null default 0,
      seed_status text not null default 'none'
    );
    insert into dev.state default values on conflict do nothing;

    create table if not exists dev.sms (id serial primary key, phone text, text text);
    create table if not exists dev.pushes (id serial primary key, message jsonb);
    create table if not exists dev.cards (
      setup_id text primary key default 'setup_' || gen_random_uuid(),
      token text unique default 'card_' || gen_random_uuid(),
      return_url text not null,
      brand text,
      last4 text,
      decline_reason text
    );
    create table if not exists dev.charges (
      id serial primary key,
      key text not null unique,
      booking_id text not null,
      amount_cents integer not null,
      refunded_cents integer not null default 0,
      failure_reason text
    );
    create table if not exists dev.refunds (
      id serial primary key,
      key text not null unique,
      amount_cents integer not null,
      failure_reason text
    );
  `);
}
