import { DomainError } from '@hearthcut/core/errors';
import { LIMITS } from '@hearthcut/core/limits';
import { sql, type RawBuilder } from 'kysely';
import { hasOpenDispute } from './booking-rows';

export interface ClientStanding {
  openRequestCount: number;
  unpaidCount: number;
}

export function selectClientStanding(
  clientId: RawBuilder<string>,
  now: RawBuilder<Date>,
): RawBuilder<ClientStanding> {
  const countBookings = sql`select count(*) from bookings where client_id = ${clientId}`;
  return sql`json_build_object(
    'openRequestCount',
    (${countBookings} and closed_at is null and status = 'requested' and expires_at > ${now}),
    'unpaidCount', (${countBookings} and due_cents > 0 and not ${hasOpenDispute})
  )`;
}

export function assertClientMayBook({ unpaidCount, openRequestCount }: ClientStanding): void {
  if (unpaidCount >= LIMITS.maxUnpaidBookings) throw new DomainError('too_many_unpaid_bookings');
  if (openRequestCount >= LIMITS.maxOpenRequests) throw new DomainError('too_many_open_requests');
}
