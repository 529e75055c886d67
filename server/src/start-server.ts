import type { Logger } from 'pino';
import { createSessionFinder } from './accounts/session-lookup';
import { createTokenCodec } from './accounts/token-codec';
import type { AppContext } from './context';
import { createDatabase, createPool } from './database/connection';
import { migrateDatabase } from './database/migrate';
import { createGazetteer } from './gazetteer/gazetteer';
import { createApp, type App } from './http/app';
import { createRateLimiter } from './http/rate-limiter';
import { registerRoutes } from './http/routes';
import { startWorker } from './jobs/worker';
import { createLogger } from './logger';
import type { Ports } from './ports';
import { startEventHub } from './realtime/event-hub';
import { serveSockets } from './realtime/serve-sockets';
import type { Settings } from './settings';

export interface ServerOptions {
  settings: Settings;
  ports: Ports;
  logger?: Logger;
  /** Runs after the migrations and before our routes are added, to add hooks or routes. */
  extendApp?: (app: App, context: AppContext) => Promise<void> | void;
}

export interface RunningServer {
  url: string;
  context: AppContext;
  /** Finishes the requests and jobs in progress, then closes every connection. */
  stop(): Promise<void>;
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { settings, ports, logger = createLogger(settings.LOG_LEVEL) } = options;
  await migrateDatabase(settings.DATABASE_URL, logger);

  const pool = createPool(settings.DATABASE_URL, logger, {
    max: settings.DATABASE_POOL_SIZE,
    pipeline: true,
  });
  const db = createDatabase(pool);
  const eventHub = await startEventHub(settings, logger);
  const context: AppContext = {
    ...ports,
    geocoder: ports.geocoder ?? createGazetteer(pool),
    settings,
    logger,
    pool,
    db,
    findSession: createSessionFinder(db),
    tokenCodec: createTokenCodec(settings.SIGNING_SECRET),
    rateLimiter: createRateLimiter(pool, settings),
    publishEvent: eventHub.publishEvent,
  };

  const app = await createApp(context);
  await options.extendApp?.(app, context);
  registerRoutes(app, context);
  serveSockets(eventHub.io, app, context);
  const worker = await startWorker(context);

  async function stop(): Promise<void> {
    await Promise.all([app.close(), worker.stop()]);
    await eventHub.close();
    await pool.end();
  }

  try {
    // Last, so that a healthy reply means that everything has started.
    return { url: await app.listen({ host: settings.HOST, port: settings.PORT }), context, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
