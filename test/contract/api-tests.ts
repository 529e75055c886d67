import { test as baseTest } from 'vitest';
import { createFakeApi, type FakeApi } from '../fake-api/fake-api';
import {
  createFakeAdmin,
  createFakeClient,
  createFakeStylist,
  FakeHttpClient,
} from '../fake-api/fake-users';
import { test as apiTest } from '../support/api-test';
import { START_TIME } from '../support/defaults';
import { HttpClient } from '../support/http-client';
import { readLatestCode, type TestClient, type TestStylist, type TestUser } from '../support/users';

interface SignInFixtures {
  /** A caller with no tokens. */
  stranger: HttpClient;
  readCode: (phone: string) => Promise<string | undefined>;
}

interface FakeFixtures extends SignInFixtures {
  api: FakeApi;
  admin: TestUser;
  client: TestClient;
  stylist: TestStylist;
}

const realTest = apiTest.extend<SignInFixtures>({
  stranger: ({ api }, use) => use(new HttpClient(api.url)),
  readCode: ({ api }, use) => use((phone) => readLatestCode(api, phone)),
});

const fakeTest = baseTest.extend<FakeFixtures>({
  api: ({}, use) => {
    let currentTime = new Date(START_TIME);
    return use(createFakeApi({ now: () => currentTime, setNow: (now) => (currentTime = now) }));
  },
  stranger: ({ api }, use) => use(new FakeHttpClient(api)),
  readCode: ({ api }, use) => use(async (phone) => api.state.codesByPhone.get(phone)),
  admin: ({ api }, use) => use(createFakeAdmin(api)),
  client: ({ api }, use) => use(createFakeClient(api)),
  stylist: ({ api }, use) => use(createFakeStylist(api)),
});

/** A `test` function for each implementation, with the same users at the same time. */
export const API_TESTS = [
  { name: 'fake', test: fakeTest },
  { name: 'real', test: realTest },
];
