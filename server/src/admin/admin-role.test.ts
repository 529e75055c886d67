import { execa } from 'execa';
import { expect } from 'vitest';
import { test } from '../../../test/support/api-test';
import type { TestApi } from '../../../test/support/test-api';
import { createPendingStylist, signIn } from '../../../test/support/users';
import { requestBooking } from '../../../test/support/visits';
import { grantAdminRole, revokeAdminRole } from './admin-role';

function runOperatorCommand(api: TestApi, ...commandArguments: string[]) {
  return execa('tsx', ['server/src/cli.ts', ...commandArguments], {
    preferLocal: true,
    env: { DATABASE_URL: api.databaseUrl },
  });
}

test('grant-admin creates an admin from a typed phone number', async ({ api }) => {
  await runOperatorCommand(api, 'grant-admin', '07700 900150');

  const admin = await signIn(api, '+447700900150');

  expect((await admin.get('/admin/log')).items).toMatchObject([
    { type: 'grant_admin', subjectId: admin.id },
  ]);
});

test('revoke-admin applies at once to a token that still claims the role', async ({
  api,
  admin,
}) => {
  await runOperatorCommand(api, 'revoke-admin', admin.phone);

  await expect(admin.get('/admin/log')).rejects.toMatchObject({
    status: 403,
    message: 'Not allowed',
  });
});

test('revoking restores the role that the user chose', async ({ api, client }) => {
  await grantAdminRole(api.context.db, client.phone, api.clock.now());
  expect(await client.get('/me')).toMatchObject({ role: 'admin', name: client.name });

  await revokeAdminRole(api.context.db, client.phone, api.clock.now());
  expect(await client.get('/me')).toMatchObject({ role: 'client' });
});

test('revoking fails for a number that is not an admin', async ({ api, client }) => {
  await expect(revokeAdminRole(api.context.db, client.phone, api.clock.now())).rejects.toThrow(
    'is not an admin',
  );
});

test('a stylist cannot become the reviewer of their own licence', async ({ api }) => {
  const stylist = await createPendingStylist(api);

  await expect(grantAdminRole(api.context.db, stylist.phone, api.clock.now())).rejects.toThrow(
    'submitted licence',
  );
  expect(await stylist.get('/me')).toMatchObject({ role: 'stylist' });
});

test('a client with an active booking cannot become an admin', async ({ api, client, stylist }) => {
  await requestBooking(client, stylist);

  await expect(grantAdminRole(api.context.db, client.phone, api.clock.now())).rejects.toThrow(
    'unsettled bookings',
  );
});
