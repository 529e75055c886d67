import { createFieldError, DomainError } from '@hearthcut/core/errors';
import { formatShortMoney } from '@hearthcut/core/money';
import type { PayoutInput } from '@hearthcut/core/schemas/admin';
import type { Page } from '@hearthcut/core/schemas/common';
import type { Payout } from '@hearthcut/core/schemas/earnings';
import { logAdminAction } from '../admin/admin-log';
import type { AppContext } from '../context';
import type { Database } from '../database/connection';
import { prepareNewestFirstQuery } from '../database/pagination';
import type { Placeholders } from '../database/prepared-query';
import { createNotFoundError, withIsoCreatedAt } from '../database/rows';
import { runInTransaction } from '../database/unit-of-work';
import { notifyUser } from '../notifications/notify';

interface PayoutRecord extends PayoutInput {
  stylistId: string;
  adminId: string;
  idempotencyKey: string;
}

const payoutsQuery = prepareNewestFirstQuery(
  (db: Database, { stylistId }: Placeholders<{ stylistId: string }>) =>
    db
      .selectFrom('payouts')
      .select(['id', 'sequenceNumber', 'amountCents', 'reference', 'createdAt'])
      .where('stylistId', '=', stylistId),
  'sequenceNumber',
);

export function listPayouts(
  db: Database,
  stylistId: string,
  cursor: string | undefined,
): Promise<Page<Payout>> {
  return payoutsQuery.fetchPage(db, { stylistId, cursor }, withIsoCreatedAt);
}

/** Records a transfer that the operator made outside the app. */
export function recordPayout(context: AppContext, record: PayoutRecord): Promise<Payout> {
  const { stylistId, adminId, idempotencyKey, amountCents } = record;
  return runInTransaction(context, async (work) => {
    const { db, now } = work;
    const balance = await db
      .selectFrom('stylistBalances')
      .selectAll()
      .where('stylistId', '=', stylistId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(createNotFoundError);

    const replayed = await db
      .selectFrom('payouts')
      .selectAll()
      .where((eb) => eb.and({ stylistId, idempotencyKey }))
      .executeTakeFirst();
    if (replayed && replayed.amountCents !== amountCents)
      throw new DomainError('idempotency_key_reused');
    if (replayed) return withIsoCreatedAt(replayed);
    if (amountCents > balance.owedCents)
      throw createFieldError('amountCents', 'payout_exceeds_balance');

    work.defer(
      db
        .updateTable('stylistBalances')
        .set({ paidOutCents: balance.paidOutCents + amountCents, lastPayoutAt: now })
        .where('stylistId', '=', stylistId)
        .execute(),
    );
    const payout = await db
      .insertInto('payouts')
      .values({ ...record, createdAt: now })
      .returningAll()
      .executeTakeFirstOrThrow();
    await logAdminAction(work, {
      type: 'record_payout',
      adminId,
      subjectId: stylistId,
      amountCents,
    });
    notifyUser(work, stylistId, {
      kind: 'payout',
      title: 'Payout sent',
      body: `Hearthcut has paid you ${formatShortMoney(amountCents, context.settings.CURRENCY)}.`,
    });
    return withIsoCreatedAt(payout);
  });
}
