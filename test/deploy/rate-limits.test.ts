import { createRateLimiter } from '@hearthcut/server/http/rate-limiter';
import { expect, onTestFinished, test } from 'vitest';
import { startTestApi, type TestApi } from '../support/test-api';

async function startApiWith(environment: NodeJS.ProcessEnv) {
  const api = await startTestApi({
    environment: { REQUESTS_PER_ADDRESS_PER_MINUTE: '2', ...environment },
  });
  onTestFinished(api.stop);
  return api;
}

async function listStatuses(api: TestApi, forwardedForValues: string[]) {
  const statuses = [];
  for (const value of forwardedForValues) {
    const reply = await api.stranger.send('GET', '/health', undefined, {
      'x-forwarded-for': value,
    });
    statuses.push(reply.status);
  }
  return statuses;
}

test('behind a trusted proxy, each forwarded address has its own limit', async () => {
  const api = await startApiWith({ TRUSTED_PROXIES: '10.0.0.0/8, 127.0.0.1' });

  expect(await listStatuses(api, ['192.0.2.1', '192.0.2.1', '192.0.2.1', '192.0.2.2'])).toEqual([
    200, 200, 429, 200,
  ]);
});

test('behind a trusted proxy, an address that the caller prepends is ignored', async () => {
  const api = await startApiWith({ TRUSTED_PROXIES: '127.0.0.1' });
  const forgedValues = [1, 2, 3].map((host) => `198.51.100.${host}, 192.0.2.1`);

  expect(await listStatuses(api, forgedValues)).toEqual([200, 200, 429]);
});

test('without a trusted proxy, the forwarded address is ignored', async () => {
  const api = await startApiWith({});

  expect(await listStatuses(api, ['192.0.2.1', '192.0.2.2', '192.0.2.3'])).toEqual([200, 200, 429]);
});

test('a refused request is told when to retry', async () => {
  const api = await startApiWith({ REQUESTS_PER_ADDRESS_PER_MINUTE: '1' });
  await api.stranger.get('/health');

  const { headers, body } = await api.stranger.send('GET', '/health');

  expect(body.code).toBe('rate_limited');
  expect(Number(headers.get('retry-after'))).toBeGreaterThan(0);
});

test('two limiters on one database overshoot a batched limit by at most a batch each', async () => {
  const api = await startApiWith({ REQUESTS_PER_USER_PER_MINUTE: '600' });
  const limiters = [api.context.rateLimiter, createRateLimiter(api.pool, api.context.settings)];

  let admittedCount = 0;
  for (let index = 0; index < 600; index++) {
    const results = await Promise.allSettled(
      limiters.map((limiter) => limiter.consume('requestsPerUser', 'user')),
    );
    admittedCount += results.filter(({ status }) => status === 'fulfilled').length;
  }

  expect(admittedCount).toBeGreaterThanOrEqual(600);
  expect(admittedCount).toBeLessThanOrEqual(640);
});
