import { createTemporaryDatabase } from '../../../dev/server/databases.js';
import { createDatabase } from '../../src/database/createDatabase.js';
import { migrateDatabase } from '../../src/database/migrateDatabase.js';

/** Creates a migrated temporary database. Returns { database, url, drop }. */
export async function createTestDatabase() {
  const temporaryDatabase = await createTemporaryDatabase();
  const database = createDatabase(temporaryDatabase.url);
  await migrateDatabase(database);

  async function dropDatabase() {
    await database.end();
    await temporaryDatabase.drop();
  }

  return { database, url: temporaryDatabase.url, drop: dropDatabase };
}
