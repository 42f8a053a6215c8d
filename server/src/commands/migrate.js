import { createDatabase } from '../database/createDatabase.js';
import { migrateDatabase } from '../database/migrateDatabase.js';
import { readSettings } from '../settings.js';
import { runCommand } from './runCommand.js';

await runCommand(async () => {
  const { DATABASE_URL } = readSettings(process.env, ['DATABASE_URL']);
  const database = createDatabase(DATABASE_URL);
  try {
    const names = await migrateDatabase(database);
    names.forEach((name) => console.log(`Applied ${name}`));
    console.log('The database is up to date.');
  } finally {
    await database.end();
  }
});
