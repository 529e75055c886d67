import { createApp } from '@hearthcut/server/http/app';
import { expect } from 'vitest';
import { test } from '../support/route-test';
import { createSampleRequest, sendSampleRequest } from '../support/sample-requests';
import { createScenario, invalidatesScenario } from '../support/scenario';
import type { TestApi } from '../support/test-api';
import { createAccount, createAdmin, signIn } from '../support/users';
import { ACCESS_TABLE, CALLERS, getExpectedOutcome } from './access-table';

/** A 409 comes from a business rule, which is applied only after access is granted. */
const ADMITTED_STATUSES = [200, 409];

async function createCallers(api: TestApi) {
  return {
    ...(await createScenario(api, await createAdmin(api))),
    stranger: api.stranger,
    noRole: await signIn(api),
    otherClient: await createAccount(api, 'client', 'Ben Carter'),
    otherStylist: await createAccount(api, 'stylist', 'Nia Campbell'),
  };
}

test('the access table has an entry for every registered route, and no other', ({ api }) => {
  expect([...api.routes.keys()].sort()).toEqual(Object.keys(ACCESS_TABLE).sort());
});

test('a route with no stated access rule cannot be registered', async ({ api }) => {
  const app = await createApp(api.context);

  expect(() => app.get('/unguarded', () => ({}))).toThrow('has no config.access');
});

test('every route admits exactly the callers in the access table', async ({ api }) => {
  let callers = await createCallers(api);

  for (const routeKey of api.routes.keys()) {
    let request = await createSampleRequest(routeKey, callers);
    for (const caller of CALLERS) {
      const { status } = await sendSampleRequest(callers[caller], routeKey, request);
      const outcome = ADMITTED_STATUSES.includes(status) ? 'admitted' : status;
      expect.soft(outcome, `${routeKey} as ${caller}`).toBe(getExpectedOutcome(routeKey, caller));
      // Sending is limited per phone, and a code works once.
      if (/auth\/(code|verify)/.test(routeKey))
        request = await createSampleRequest(routeKey, callers);
    }
    if (invalidatesScenario(routeKey)) callers = await createCallers(api);
  }
});

test('/openapi.json lists every route, and asks for a token unless it is public', async ({
  api,
}) => {
  const { paths } = await api.stranger.get('/openapi.json');

  for (const routeKey of Object.keys(ACCESS_TABLE).filter((key) => key !== 'GET /openapi.json')) {
    const [method = '', path = ''] = routeKey.toLowerCase().replace(':id', '{id}').split(' ');
    const isPublic = getExpectedOutcome(routeKey, 'stranger') === 'admitted';
    expect
      .soft(paths[path]?.[method]?.security, routeKey)
      .toEqual(isPublic ? [] : [{ bearer: [] }]);
  }
});
