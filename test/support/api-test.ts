import { test as baseTest } from 'vitest';
import { startTestApi, type TestApi } from './test-api';
import {
  createAdmin,
  createClient,
  createStylist,
  type TestClient,
  type TestStylist,
  type TestUser,
} from './users';

interface Fixtures {
  fileApi: TestApi;
  api: TestApi;
  admin: TestUser;
  client: TestClient;
  stylist: TestStylist;
}

/** Each file has one API and database; each test starts with them empty and at `START_TIME`. */
export const test = baseTest.extend<Fixtures>({
  fileApi: [
    async ({}, use) => {
      const api = await startTestApi();
      await use(api);
      await api.stop();
    },
    { scope: 'file' },
  ],
  api: async ({ fileApi }, use) => {
    await fileApi.reset();
    await use(fileApi);
  },
  admin: async ({ api }, use) => use(await createAdmin(api)),
  client: async ({ api }, use) => use(await createClient(api)),
  stylist: async ({ api, admin }, use) => use(await createStylist(api, { admin })),
});
