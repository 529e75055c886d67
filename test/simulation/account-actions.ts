import type { Action } from './action-context';
import { buildDailyRules } from './marketplace';

export const ACCOUNT_ACTIONS: Record<string, Action> = {
  editPrice: {
    weight: 4,
    run: async ({ random, pickRow, pickUserId, sendAs }) => {
      const stylistId = await pickUserId('stylist');
      const { id } = await pickRow(
        'select id from services where stylist_id = $1 order by sequence_number',
        stylistId,
      );
      await sendAs(stylistId, `PATCH /me/services/${id}`, {
        priceCents: random.pickInteger(1, 9000),
      });
    },
  },
  editSettings: {
    weight: 4,
    run: async ({ random, pickUserId, sendAs }) =>
      sendAs(await pickUserId('stylist'), 'PATCH /me/stylist', {
        travelFeeCents: random.pickInteger(0, 999),
        autoAcceptRegulars: random.pickBoolean(75),
      }),
  },
  editHours: {
    weight: 2,
    run: async ({ random, now, pickUserId, sendAs }) =>
      sendAs(await pickUserId('stylist'), 'PUT /me/availability', {
        rules: buildDailyRules(random.pickInteger(0, 180), random.pickInteger(1260, 1440)),
        blackouts: random.pickBoolean(15) ? [now.toISOString().slice(0, 10)] : [],
      }),
  },
  blockClient: {
    weight: 1,
    run: async ({ pickBooking, sendAs }) => {
      const { clientId, stylistId } = await pickBooking('closed_at is null');
      await sendAs(stylistId, `PATCH /me/clients/${clientId}`, { isBlocked: true });
    },
  },
  unblockClient: {
    weight: 2,
    run: async ({ pickRow, sendAs }) => {
      const record = await pickRow(
        'select * from client_records where is_blocked order by sequence_number',
      );
      await sendAs(record.stylist_id, `PATCH /me/clients/${record.client_id}`, {
        isBlocked: false,
      });
    },
  },
  deleteAccount: {
    weight: 2,
    run: async ({ random, pickUserId, sendAs }) =>
      sendAs(await pickUserId(random.pickBoolean(70) ? 'client' : 'stylist'), 'DELETE /me'),
  },
};
