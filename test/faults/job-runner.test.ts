import { expect } from 'vitest';
import { test } from '../support/cluster-test';
import { createStylist } from '../support/users';
import { waitUntil } from '../support/wait-until';

const LISTENER_QUERY = `select query_start::text from pg_stat_activity
  where datname = current_database() and state = 'idle' and query like 'LISTEN "jobs:insert"%'`;

test('a job runner that exits is replaced', async ({ cluster }) => {
  const api = await cluster.startProcess();
  const readListenTime = async () =>
    (await cluster.pool.query(LISTENER_QUERY)).rows[0]?.query_start;
  await waitUntil(readListenTime);
  const firstListenTime = await readListenTime();

  // This makes the runner exit at once, where an outage would take minutes.
  await cluster.pool.query(`notify "worker:migrate", '{"breaking": true}'`);
  await waitUntil(async () => ![undefined, firstListenTime].includes(await readListenTime()));
  await createStylist(api);

  const { pushes } = await cluster.readOutbox();
  expect(pushes.map(({ kind }) => kind)).toContain('licence_approved');
});
