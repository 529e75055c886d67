import { normalizePhone } from '@hearthcut/core/phone';
import { InvalidArgumentError, program } from 'commander';
import type { Pool } from 'pg';
import { grantAdminRole, revokeAdminRole } from './admin/admin-role';
import { createDatabase, createPool, NO_QUERY_TIMEOUT } from './database/connection';
import { migrateDatabase } from './database/migrate';
import { importPostcodes } from './gazetteer/import-postcodes';
import { createLogger } from './logger';
import { databaseEnvironmentSchema, parseEnvironment } from './settings';

function parsePhoneArgument(text: string): string {
  const phone = normalizePhone(text);
  if (!phone) throw new InvalidArgumentError('Expected a phone number, such as +447700900123.');
  return phone;
}

async function runWithPool<Result>(operation: (pool: Pool) => Promise<Result>): Promise<Result> {
  const { DATABASE_URL } = parseEnvironment(databaseEnvironmentSchema, process.env);
  const logger = createLogger('error');
  await migrateDatabase(DATABASE_URL, logger);
  const pool = createPool(DATABASE_URL, logger, NO_QUERY_TIMEOUT);
  return operation(pool).finally(() => pool.end());
}

program.name('npm run operator --').description('Operator commands. Each needs DATABASE_URL.');

program
  .command('grant-admin')
  .description('give the admin role to a phone number, creating its account if needed')
  .argument('<phone>', 'the number that the admin signs in with', parsePhoneArgument)
  .action(async (phone: string) => {
    await runWithPool((pool) => grantAdminRole(createDatabase(pool), phone, new Date()));
    console.log(`${phone} is an admin.`);
  });

program
  .command('revoke-admin')
  .description('remove the admin role from a phone number')
  .argument('<phone>', 'the number that the admin signs in with', parsePhoneArgument)
  .action(async (phone: string) => {
    await runWithPool((pool) => revokeAdminRole(createDatabase(pool), phone, new Date()));
    console.log(`${phone} is no longer an admin.`);
  });

program
  .command('import-postcodes')
  .description('add or update postcodes from a CSV file')
  .argument('<file>', 'the ONS Postcode Directory, or a CSV of postcode, latitude and longitude')
  .action(async (filePath: string) => {
    const reportProgress = (rowCount: number): void => console.error(`${rowCount} rows read`);
    const result = await runWithPool((pool) => importPostcodes(pool, filePath, reportProgress));
    console.log(`Imported ${result.importedCount} postcodes; skipped ${result.skippedCount}.`);
  });

await program.parseAsync().catch((error: NodeJS.ErrnoException) => {
  program.error(`error: ${error.message || error.code}`);
});
