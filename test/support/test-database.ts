import { randomBytes } from 'node:crypto';
import {
  createDatabaseIfMissing,
  replaceDatabaseName,
  resolveDatabaseUrl,
} from '../../dev/server/database-setup';

/** Creates an empty database on the development server and returns its URL. The caller drops it. */
export async function createTestDatabase() {
  const databaseName = `hearthcut_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(resolveDatabaseUrl(), databaseName);
  await createDatabaseIfMissing(databaseUrl);
  return databaseUrl;
}
