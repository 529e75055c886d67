import { test as baseTest } from 'vitest';
import { createApiCluster, type ApiCluster } from './api-cluster';

/** Each test has its own database, and starts the API processes that it needs. */
export const test = baseTest.extend<{ cluster: ApiCluster }>({
  cluster: async ({}, use) => {
    const cluster = await createApiCluster();
    await use(cluster);
    await cluster.destroy();
  },
});
