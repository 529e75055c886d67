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

/** Rejects with a `RateLimiterRes` once the limit is exceeded. */
type Counter = (key: string, count?: number) => Promise<unknown>;

interface Limit {
  keyPrefix: string;
  points: number;
  /** The window, in seconds. */
  duration: number;
}

/** The number of database writes that it takes to use up a batched limit. */
const BATCHES_PER_LIMIT = 30;

function getRemainingSeconds({ msBeforeNext }: RateLimiterRes): number {
  return Math.max(1, msBeforeNext) / SECOND_MS;
}

/** Counts in PostgreSQL, so the limit is shared across processes. */
function createCounter(pool: Pool, limit: Limit): Counter {
  const limiter = new RateLimiterPostgres({
    ...limit,
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
  });
  return (key, count) => limiter.consume(key, count);
}

/** Spares most requests a database write. Each process can overshoot by at most one batch. */
function createBatchedCounter(pool: Pool, limit: Limit): Counter {
  const batchSize = Math.ceil(limit.points / BATCHES_PER_LIMIT);
  const localLimiter = new RateLimiterMemory(limit);
  const countInDatabase = createCounter(pool, limit);

  return async (key) => {
    const { consumedPoints } = await localLimiter.consume(key);
    if (consumedPoints % batchSize !== 0) return;
    try {
      await countInDatabase(key, batchSize);
    } catch (rejection) {
      if (rejection instanceof RateLimiterRes) {
        await localLimiter.block(key, getRemainingSeconds(rejection));
      }
      throw rejection;
    }
  };
}

export function createRateLimiter(pool: Pool, settings: Settings): RateLimiter {
  const counters: Record<RateLimitName, Counter> = {
    requestsPerAddress: createBatchedCounter(pool, {
      keyPrefix: 'address',
      points: settings.REQUESTS_PER_ADDRESS_PER_MINUTE,
      duration: 60,
    }),
    requestsPerUser: createBatchedCounter(pool, {
      keyPrefix: 'user',
      points: settings.REQUESTS_PER_USER_PER_MINUTE,
      duration: 60,
    }),
    codesPerAddress: createCounter(pool, {
      keyPrefix: 'code-address',
      points: settings.CODES_PER_ADDRESS_PER_HOUR,
      duration: 3600,
    }),
    codesPerPhone: createCounter(pool, { keyPrefix: 'code-phone', points: 5, duration: 15 * 60 }),
    messagesPerUser: createCounter(pool, { keyPrefix: 'message', points: 30, duration: 60 }),
    filesPerUser: createCounter(pool, { keyPrefix: 'file', points: 60, duration: 60 }),
    cardSetupsPerUser: createCounter(pool, { keyPrefix: 'card-setup', points: 20, duration: 3600 }),
  };

  return {
    async consume(name, key) {
      try {
        await counters[name](key);
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        throw new RateLimitError(Math.ceil(getRemainingSeconds(rejection)));
      }
    },
  };
}
