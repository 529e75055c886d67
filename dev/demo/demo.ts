import { addMilliseconds, DAY_MS } from '@hearthcut/core/durations';
import type { Viewer } from '@hearthcut/server/accounts/viewer';
import type { AppContext } from '@hearthcut/server/context';
import type { Pool } from 'pg';
import {
  createAdmin,
  createClient,
  createStylist,
  type DemoClient,
  type DemoStylist,
} from './accounts';
import { LONDON_CLIENTS, MANCHESTER_CLIENTS } from './people/clients';
import type { ClientFixture, StylistFixture } from './people/fixtures';
import { LONDON_STYLISTS } from './people/london-stylists';
import { MANCHESTER_STYLISTS } from './people/manchester-stylists';
import { UNLISTED_STYLISTS } from './people/unlisted-stylists';
import { createTimeline, type Timeline } from './timeline';

const CLIENTS = { ...LONDON_CLIENTS, ...MANCHESTER_CLIENTS };
const STYLISTS = { ...LONDON_STYLISTS, ...MANCHESTER_STYLISTS, ...UNLISTED_STYLISTS };

const HISTORY_MS = 60 * DAY_MS;

/** What a scenario works with. */
export interface Demo {
  /** The server's context, on the timeline's clock. */
  context: AppContext;
  timeline: Timeline;
  admin: Viewer;
  clients: Record<keyof typeof CLIENTS, DemoClient>;
  stylists: Record<keyof typeof STYLISTS, DemoStylist>;
}

async function createAccounts<Key extends string, Fixture, Account>(
  fixtures: Record<Key, Fixture>,
  createAccount: (fixture: Fixture, index: number) => Promise<Account>,
): Promise<Record<Key, Account>> {
  const entries = Object.entries<Fixture>(fixtures).map(async ([key, fixture], index) => [
    key,
    await createAccount(fixture, index),
  ]);
  return Object.fromEntries(await Promise.all(entries));
}

/** Creates every demo account, dated at the start of the demo's history. */
export async function createDemo(serverContext: AppContext, pool: Pool): Promise<Demo> {
  const present = serverContext.clock.now();
  const timeline = createTimeline(addMilliseconds(present, -HISTORY_MS), present);
  const context: AppContext = {
    ...serverContext,
    clock: timeline.clock,
    // Rate limits run on real time, so seeding would use up the demo accounts' allowances.
    rateLimiter: { consume: async () => undefined },
    publishEvent: () => undefined,
  };
  return {
    context,
    timeline,
    admin: await createAdmin(context),
    clients: await createAccounts(CLIENTS, (fixture: ClientFixture) =>
      createClient(context, pool, fixture),
    ),
    stylists: await createAccounts(STYLISTS, (fixture: StylistFixture, index) =>
      createStylist(context, fixture, index),
    ),
  };
}
