import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { test } from '../../../test/support/api-test';

test('lookups that share a query each get their own session', async ({ api, admin, client }) => {
  const [adminSessionId, clientSessionId] = [admin, client].map(
    ({ tokens }) => api.context.tokenCodec.readAccessToken(tokens!.accessToken)!.sid,
  );
  const sessionIds = [clientSessionId, randomUUID(), adminSessionId, clientSessionId];

  expect(await Promise.all(sessionIds.map(api.context.findSession))).toMatchObject([
    { userId: client.id, role: 'client' },
    undefined,
    { userId: admin.id, role: 'admin' },
    { userId: client.id, role: 'client' },
  ]);
});
