import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { runner } from 'node-pg-migrate';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Applies the pending migrations in one transaction and returns their names. */
export async function migrateDatabase(database) {
  const client = await database.connect();
  try {
    const migrations = await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: () => {},
    });
    return migrations.map((migration) => migration.name);
  } finally {
    client.release();
  }
}

export async function listPendingMigrations(database) {
  const { rows } = await database.query('SELECT name FROM migrations');
  const appliedNames = rows.map(({ name }) => name);
  const fileNames = await readdir(MIGRATIONS_DIRECTORY);
  return fileNames
    .filter((fileName) => fileName.endsWith('.sql'))
    .map((fileName) => path.basename(fileName, '.sql'))
    .filter((name) => !appliedNames.includes(name));
}
