import { randomUUID } from 'node:crypto';
import { getBalance } from '@hearthcut/server/earnings/balances';
import { recordPayout } from '@hearthcut/server/earnings/payouts';
import type { Demo } from '../demo';
import { getDayTime } from '../timeline';

const PAYOUT_DAY_OFFSETS = [-19, -8];

/** Each payout run clears every balance, so stylists are owed what they have earned since. */
export function schedulePayouts({ context, timeline, admin, stylists }: Demo): void {
  let transferNumber = 1040;

  async function payBalances(): Promise<void> {
    for (const { id: stylistId } of Object.values(stylists)) {
      const { owedCents } = await getBalance(context.db, stylistId);
      if (owedCents <= 0) continue;
      transferNumber += 1;
      await recordPayout(context, {
        stylistId,
        adminId: admin.id,
        idempotencyKey: randomUUID(),
        amountCents: owedCents,
        reference: `BACS ${transferNumber}`,
      });
    }
  }

  for (const dayOffset of PAYOUT_DAY_OFFSETS) {
    timeline.scheduleAction(getDayTime(timeline, dayOffset, 9), payBalances);
  }
}
