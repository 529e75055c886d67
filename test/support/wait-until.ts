import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 25;
const TIMEOUT_MS = 90_000;

/** Polls until `condition` is truthy. Unlike `vi.waitUntil`, it also works outside Vitest. */
export async function waitUntil(condition: () => unknown) {
  const deadline = performance.now() + TIMEOUT_MS;
  while (!(await condition())) {
    if (performance.now() > deadline) throw new Error(`Timed out waiting until ${condition}`);
    await delay(POLL_INTERVAL_MS);
  }
}
