import type { TestApi } from './test-api';

/** Counts simultaneous calls by result: `ok`, or the error code. */
export async function countOutcomes(calls: Promise<unknown>[]) {
  const counts: Record<string, number> = {};
  for (const result of await Promise.allSettled(calls)) {
    const outcome = result.status === 'fulfilled' ? 'ok' : (result.reason.code ?? result.reason);
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

export async function listCharges(api: TestApi) {
  return (await api.readOutbox()).charges;
}

export async function listPushes(api: TestApi, kind: string) {
  return (await api.readOutbox()).pushes.filter((push) => push.kind === kind);
}

/** The pushes that `action` causes. */
export async function capturePushes(api: TestApi, action: () => Promise<unknown>) {
  const earlierCount = (await api.readOutbox()).pushes.length;
  await action();
  return (await api.readOutbox()).pushes.slice(earlierCount);
}
