import type { Role } from '@hearthcut/core/schemas/accounts';
import type { Marketplace } from './marketplace';
import type { Random } from './random';

export type ActionContext = ReturnType<typeof createActionContext>;

export interface Action {
  weight: number;
  /** Results besides plain success, each of which a run must produce at least once. */
  outcomes?: string[];
  /** Resolves with one of `outcomes` where it applies. */
  run(context: ActionContext): Promise<unknown>;
}

const WRONG_TARGET_PERCENT = 8;

/** Targets are read from the database; every change goes through the API. */
export function createActionContext(marketplace: Marketplace, random: Random, now: Date) {
  async function pickRow(query: string, ...values: unknown[]) {
    return random.pickItem(await marketplace.queryRows(query, ...values));
  }

  async function pickUserId(role: Role): Promise<string> {
    const query = 'select id from users where role = $1 and deleted_at is null order by created_at';
    return (await pickRow(query, role)).id;
  }

  /** `condition` may name `clock.now`. It is sometimes ignored, to send what must be refused. */
  function pickBooking(condition: string) {
    return pickRow(
      `select id, client_id as "clientId", stylist_id as "stylistId", move_proposed_by as "moveProposedBy"
       from bookings, (select $1::timestamptz as now) as clock
       where $2 or (${condition}) order by created_at`,
      now,
      random.pickBoolean(WRONG_TARGET_PERCENT),
    );
  }

  const sendAs = marketplace.sendRequest.bind(marketplace, random);
  const sendAsAdmin = async (route: string, body?: object) =>
    sendAs(await pickUserId('admin'), route, body);
  const pickPartyId = (booking: { clientId: string; stylistId: string }) =>
    random.pickItem([booking.clientId, booking.stylistId]);

  return {
    marketplace,
    random,
    now,
    pickRow,
    pickUserId,
    pickBooking,
    pickPartyId,
    sendAs,
    sendAsAdmin,
  };
}
