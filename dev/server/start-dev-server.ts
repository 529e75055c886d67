import type { AppContext } from '@hearthcut/server/context';
import { createPool } from '@hearthcut/server/database/connection';
import type { App } from '@hearthcut/server/http/app';
import { createLogger } from '@hearthcut/server/logger';
import { parseSettings } from '@hearthcut/server/settings';
import { startServer, type RunningServer } from '@hearthcut/server/start-server';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { createStandInProcessor } from './card-processor';
import { startSharedClock, type MovableClock } from './dev-clock';
import { registerDevRoutes } from './dev-routes';
import { createDevSchema } from './dev-schema';
import { createRecordingNotifier, createRecordingSmsSender } from './outbox';

export interface DevServerOptions {
  databaseUrl: string;
  /** Settings, as environment variables, that override the development defaults. */
  environment?: NodeJS.ProcessEnv;
  /** Defaults to a clock shared through the database. */
  clock?: MovableClock;
  logger?: Logger;
  /** Runs after the migrations, before the routes are added and the server listens. */
  extendApp?: (app: App, context: AppContext) => Promise<void> | void;
}

export interface DevServer extends RunningServer {
  /** The stand-ins' own connections. */
  standInPool: Pool;
}

const UNLIMITED = '1000000000';

const DEVELOPMENT_DEFAULTS = {
  CORS_ORIGINS: '*',
  REQUESTS_PER_USER_PER_MINUTE: UNLIMITED,
  REQUESTS_PER_ADDRESS_PER_MINUTE: UNLIMITED,
};

/** The real server, with stand-ins handed in for the vendors and the clock. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const { databaseUrl, logger = createLogger('warn') } = options;
  const pool = createPool(databaseUrl, logger, { max: 3 });
  await createDevSchema(pool);
  const { rows } = await pool.query('select signing_secret from dev.state');
  const clock = options.clock ?? (await startSharedClock(pool));

  // The port may be chosen by the system, so the address is known only once the server listens.
  let apiUrl = '';
  const server = await startServer({
    logger,
    settings: parseSettings({
      ...DEVELOPMENT_DEFAULTS,
      SIGNING_SECRET: rows[0].signing_secret,
      ...options.environment,
      DATABASE_URL: databaseUrl,
    }),
    ports: {
      clock,
      smsSender: createRecordingSmsSender(pool),
      notifier: createRecordingNotifier(pool),
      paymentProcessor: createStandInProcessor(pool, () => apiUrl),
    },
    extendApp: async (app, context) => {
      registerDevRoutes(app, context, pool, clock);
      await options.extendApp?.(app, context);
    },
  });
  apiUrl = server.url;
  return { ...server, standInPool: pool, stop: () => server.stop().finally(() => pool.end()) };
}
