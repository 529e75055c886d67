import { DomainError } from '@hearthcut/core/errors';
import type {
  ChargeRequest,
  PaymentProcessor,
  RefundRequest,
  TransferResult,
} from '@hearthcut/server/ports';
import { setTimeout as delay } from 'node:timers/promises';
import type { DatabaseError, Pool } from 'pg';

export const DECLINING_CARD_NUMBER = '4000000000000002';

const BRANDS_BY_FIRST_DIGIT: Record<string, string> = { 3: 'Amex', 4: 'Visa', 5: 'Mastercard' };
const UNIQUE_VIOLATION = '23505';

/** What the card page does with a typed number. Returns the URL to send the client back to. */
export async function submitCardNumber(
  pool: Pool,
  setupId: string,
  number: string,
): Promise<string> {
  const brand = BRANDS_BY_FIRST_DIGIT[number.charAt(0)] ?? 'Card';
  const declineReason = number === DECLINING_CARD_NUMBER ? 'Your card was declined.' : null;
  const { rows } = await pool.query(
    `update dev.cards set brand = $2, last4 = $3, decline_reason = $4
     where setup_id = $1 returning return_url`,
    [setupId, brand, number.slice(-4), declineReason],
  );
  if (!rows[0]) throw new DomainError('not_found');
  return rows[0].return_url;
}

async function findTransfer(
  pool: Pool,
  table: 'charges' | 'refunds',
  key: string,
): Promise<TransferResult | null> {
  const { rows } = await pool.query(`select id, failure_reason from dev.${table} where key = $1`, [
    key,
  ]);
  if (!rows[0]) return null;
  const { id, failure_reason: reason } = rows[0];
  return reason ? { status: 'failed', reason } : { status: 'settled', transactionId: String(id) };
}

async function chargeCard(pool: Pool, request: ChargeRequest): Promise<TransferResult> {
  await pool.query(
    `insert into dev.charges (key, booking_id, amount_cents, failure_reason)
     select $1, $2, $3, decline_reason from dev.cards where token = $4
     on conflict (key) do nothing`,
    [request.key, request.bookingId, request.amountCents, request.cardToken],
  );
  const result = await findTransfer(pool, 'charges', request.key);
  const { rows } = await pool.query('select charge_delay_ms from dev.state');
  await delay(rows[0].charge_delay_ms, undefined, { ref: false });
  return result ?? { status: 'failed', reason: 'That card isn’t recognised.' };
}

async function refundCharge(pool: Pool, request: RefundRequest): Promise<TransferResult> {
  await pool
    .query(
      `with charge as (
         update dev.charges set refunded_cents = refunded_cents + $2
         where id::text = $3 and failure_reason is null and refunded_cents + $2 <= amount_cents
         returning id
       )
       insert into dev.refunds (key, amount_cents, failure_reason)
       values ($1, $2, case when not exists (select from charge) then 'Exceeds the charge.' end)`,
      [request.key, request.amountCents, request.chargeTransactionId],
    )
    .catch((error: DatabaseError) => {
      // A repeated key rolls the whole statement back, which leaves the first result.
      if (error.code !== UNIQUE_VIOLATION) throw error;
    });
  const result = await findTransfer(pool, 'refunds', request.key);
  if (!result) throw new Error(`Refund ${request.key} was not recorded`);
  return result;
}

/** Approves every card except `DECLINING_CARD_NUMBER`. */
export function createStandInProcessor(pool: Pool, getApiUrl: () => string): PaymentProcessor {
  return {
    beginCardSetup: async ({ returnUrl }) => {
      const { rows } = await pool.query(
        'insert into dev.cards (return_url) values ($1) returning setup_id',
        [returnUrl],
      );
      const setupId = rows[0].setup_id;
      return { setupId, url: `${getApiUrl()}/dev/card-page?setupId=${setupId}` };
    },
    finishCardSetup: async (setupId) => {
      const { rows } = await pool.query(
        'select token, brand, last4 from dev.cards where setup_id = $1 and last4 is not null',
        [setupId],
      );
      return rows[0] ?? null;
    },
    removeCard: async (cardToken) => {
      await pool.query(
        `update dev.cards set decline_reason = 'That card was removed.' where token = $1`,
        [cardToken],
      );
    },
    charge: (request) => chargeCard(pool, request),
    findCharge: (key) => findTransfer(pool, 'charges', key),
    refund: (request) => refundCharge(pool, request),
  };
}
