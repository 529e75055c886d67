import type { AppContext } from '@hearthcut/server/context';
import { createPool, NO_QUERY_TIMEOUT } from '@hearthcut/server/database/connection';
import { DEMO_LOGINS } from '../demo/demo-logins';
import { seedDemoData } from '../demo/seed';
import { DECLINING_CARD_NUMBER } from './card-processor';
import {
  createDatabaseIfMissing,
  describeDatabaseFailure,
  resolveDatabaseUrl,
} from './database-setup';
import { deleteAllRows } from './delete-all-rows';
import { startDevServer, type DevServer } from './start-dev-server';

async function seedOnce(context: AppContext): Promise<void> {
  const pool = createPool(context.settings.DATABASE_URL, context.logger, NO_QUERY_TIMEOUT);
  const lockHolder = await pool.connect();
  try {
    await lockHolder.query(`select pg_advisory_lock(hashtext('hearthcut.seed'))`);
    const { rows } = await pool.query(
      'select seed_status, exists (select from users) as has_users from dev.state',
    );
    if (rows[0].seed_status === 'done') return;
    if (rows[0].seed_status === 'none' && rows[0].has_users) {
      throw new Error('DATABASE_URL names a database with real accounts; expected an empty one.');
    }

    console.log('Creating the demo data. This happens once.');
    await pool.query(`update dev.state set seed_status = 'started'`);
    // An interrupted seed leaves rows behind.
    await deleteAllRows(pool);
    await seedDemoData(context, pool);
    await pool.query(`
      select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs));
      update dev.state set seed_status = 'done'`);
  } finally {
    lockHolder.release();
    await pool.end();
  }
}

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

/** Creates, migrates and seeds the development database, then serves it. */
export async function startDemoApi(): Promise<DevServer> {
  const databaseUrl = resolveDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl).catch((error) =>
    exitWithMessage(describeDatabaseFailure(error)),
  );
  return startDevServer({
    databaseUrl,
    environment: process.env,
    extendApp: (_app, context) => seedOnce(context),
  }).catch((error) => {
    if (error.code !== 'EADDRINUSE') throw error;
    return exitWithMessage(`Port ${error.port} is in use. Stop what is using it, or set PORT.`);
  });
}

export function describeDemoApi(apiUrl: string): string {
  const logins = DEMO_LOGINS.map(
    ({ phone, name, description }) => `  ${phone}  ${name.padEnd(15)} ${description}`,
  );
  return [
    `API          ${apiUrl}`,
    `Dev console  ${apiUrl}/dev`,
    '',
    'Test logins (the dev panel and the dev console show each code):',
    ...logins,
    `Test cards: 4242424242424242 is approved; ${DECLINING_CARD_NUMBER} declines.`,
  ].join('\n');
}
