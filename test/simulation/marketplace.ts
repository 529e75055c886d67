import type { Role } from '@hearthcut/core/schemas/accounts';
import type { Booking } from '@hearthcut/core/schemas/bookings';
import { DECLINING_CARD_NUMBER } from '../../dev/server/card-processor';
import type { ApiCluster, ClusterProcess } from '../support/api-cluster';
import { HAIRCUT } from '../support/defaults';
import { HttpError, HttpClient, type Json } from '../support/http-client';
import {
  createAdmin,
  createClient,
  createStylist,
  saveCard,
  type TestUser,
} from '../support/users';
import type { Random } from './random';

const BEARD_TRIM = {
  category: 'beard',
  name: 'Beard trim',
  priceCents: 1995,
  durationMin: 20,
} as const;

export function buildDailyRules(startMin: number, endMin: number) {
  return [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, startMin, endMin }));
}

/** The simulated users, and what the API has acknowledged to them. */
export class Marketplace {
  readonly users = new Map<string, TestUser>();
  /** Each booking as the API first returned it. */
  readonly createdBookings: Booking[] = [];
  readonly acknowledgedReviews: { stylistId: string; rating: number }[] = [];
  private readonly tokenRefreshes = new Map<string, Promise<void>>();

  constructor(
    readonly cluster: ApiCluster,
    private readonly processes: ClusterProcess[],
  ) {}

  async queryRows(query: string, ...values: unknown[]): Promise<Json[]> {
    return (await this.cluster.pool.query(query, values)).rows;
  }

  async setNow(now: Date) {
    await this.cluster.setNow(now);
    this.tokenRefreshes.clear();
  }

  /** Sends one request as `userId` to a random process. */
  async sendRequest(random: Random, userId: string, route: string, body?: object): Promise<Json> {
    const user = this.users.get(userId)!;
    // One refresh for each clock move: parallel refreshes could rotate the token twice.
    if (!this.tokenRefreshes.has(userId)) this.tokenRefreshes.set(userId, user.refreshTokens());
    await this.tokenRefreshes.get(userId);

    const [method, path] = route.split(' ') as [string, string];
    const client = new HttpClient(random.pickItem(this.processes).url, user.tokens);
    const reply = await client.sendOnce(method, path, body);
    if (reply.status !== 200) throw new HttpError(route, reply.status, reply.body);
    return reply.body;
  }

  /** Signs up users until `count` of them have `role`, which replaces deleted accounts. */
  async fillRole(random: Random, role: Role, count: number) {
    const rows = await this.queryRows(
      'select from users where role = $1 and deleted_at is null',
      role,
    );
    for (let index = rows.length; index < count; index++) {
      const user = await this.signUp(random.pickItem(this.processes), role);
      this.users.set(user.id, user);
    }
  }

  private async signUp(api: ClusterProcess, role: Role) {
    if (role === 'admin') return createAdmin(api);
    if (role === 'stylist') {
      const [admin] = this.users.values();
      return createStylist(api, {
        admin,
        services: [HAIRCUT, BEARD_TRIM],
        rules: buildDailyRules(0, 1440),
      });
    }
    const client = await createClient(api);
    await saveCard(client, DECLINING_CARD_NUMBER);
    return client;
  }
}
