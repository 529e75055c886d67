import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { FindSession } from './accounts/session-lookup';
import type { TokenCodec } from './accounts/token-codec';
import type { Database } from './database/connection';
import type { RateLimiter } from './http/rate-limiter';
import type { Ports } from './ports';
import type { PublishEvent } from './realtime/event-hub';
import type { Settings } from './settings';

/** The dependencies that start-up hands to every route, job and use case. */
export interface AppContext extends Required<Ports> {
  settings: Settings;
  logger: Logger;
  /** For transactions; everything else uses `db`. */
  pool: Pool;
  db: Database;
  findSession: FindSession;
  tokenCodec: TokenCodec;
  rateLimiter: RateLimiter;
  publishEvent: PublishEvent;
}
