import { SECOND_MS } from '@hearthcut/core/durations';
import { DomainError } from '@hearthcut/core/errors';
import { formatDuration } from '@hearthcut/core/time-format';
import type { Pool } from 'pg';
import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Settings } from '../settings';

export class RateLimitError extends DomainError {
  constructor(readonly retryAfterSeconds: number) {
    const delay = formatDuration(Math.ceil(retryAfterSeconds / 60));
    super('rate_limited', { message: `Too many tries. Please try again in ${delay}.` });
  }
}

type RateLimitName =
  | 'requestsPerAddress'
  | 'requestsPerUser'
  | 'codesPerAddress'
  | 'codesPerPhone'
  | 'messagesPerUser'
  | 'filesPerUser'
  | 'cardSetupsPerUser';

export interface RateLimiter {
  /** Counts one use by `key`, and throws `RateLimitError` once the limit is exceeded. */
  consume(name: RateLimitName, key: string): Promise<void>;
}

type Counter = (key: string) => Promise<void>;

/** The number of database writes that it takes to use up a large limit. */
const BATCHES_PER_LIMIT = 30;

/**
 * Counts in PostgreSQL, so the limit is shared across processes. A large limit is counted in
 * batches, which spares most requests a write; each process can overshoot by at most one batch.
 */
function createCounter(
  pool: Pool,
  keyPrefix: string,
  points: number,
  windowSeconds: number,
): Counter {
  const batchSize = Math.ceil(points / BATCHES_PER_LIMIT);
  const limit = { keyPrefix, points, duration: windowSeconds };
  const localLimiter = new RateLimiterMemory(limit);
  const sharedLimiter = new RateLimiterPostgres({
    ...limit,
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
  });

  return async (key) => {
    try {
      const { consumedPoints } = await localLimiter.consume(key);
      if (consumedPoints % batchSize === 0) await sharedLimiter.consume(key, batchSize);
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) throw rejection;
      const remainingSeconds = Math.max(1, rejection.msBeforeNext) / SECOND_MS;
      await localLimiter.block(key, remainingSeconds);
      throw new RateLimitError(Math.ceil(remainingSeconds));
    }
  };
}

export function createRateLimiter(pool: Pool, settings: Settings): RateLimiter {
  const counters: Record<RateLimitName, Counter> = {
    requestsPerAddress: createCounter(
      pool,
      'address',
      settings.REQUESTS_PER_ADDRESS_PER_MINUTE,
      60,
    ),
    requestsPerUser: createCounter(pool, 'user', settings.REQUESTS_PER_USER_PER_MINUTE, 60),
    codesPerAddress: createCounter(pool, 'code-address', settings.CODES_PER_ADDRESS_PER_HOUR, 3600),
    codesPerPhone: createCounter(pool, 'code-phone', 5, 15 * 60),
    messagesPerUser: createCounter(pool, 'message', 30, 60),
    filesPerUser: createCounter(pool, 'file', 60, 60),
    cardSetupsPerUser: createCounter(pool, 'card-setup', 20, 3600),
  };
  return { consume: (name, key) => counters[name](key) };
}
