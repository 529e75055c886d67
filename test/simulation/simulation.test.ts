import { MINUTE_MS } from '@hearthcut/core/durations';
import { expect } from 'vitest';
import { test } from '../support/cluster-test';
import { runSimulation } from './run-simulation';

test(
  'random actions of every kind over two processes keep every invariant',
  { timeout: 10 * MINUTE_MS },
  async ({ cluster }) => {
    const report = await runSimulation(cluster, {
      seed: 1,
      minActionCount: 500,
      clientCount: 12,
      stylistCount: 5,
    });

    expect(report.missingOutcomes).toEqual([]);
  },
);
