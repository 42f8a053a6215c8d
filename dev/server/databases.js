import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';

import { CommandError } from '@leeway/server/src/commands/runCommand.js';
import { readSettings } from '@leeway/server/src/settings.js';
import pg from 'pg';

const DEV_DATABASE_NAME = 'leeway_dev';
const MAINTENANCE_DATABASE_NAME = 'postgres';
const UNDEFINED_DATABASE = '3D000';

function getDatabaseName(databaseUrl) {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl, databaseName) {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function runStatement(databaseUrl, sql) {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    await client.query(sql);
  } finally {
    await client.end();
  }
}

function runMaintenanceStatement(databaseUrl, sql) {
  return runStatement(replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME), sql);
}

/** Returns DATABASE_URL, with defaults for the server, the role and the database name. */
export function getDevDatabaseUrl() {
  const { DATABASE_URL } = readSettings(
    { DATABASE_URL: process.env.DATABASE_URL || 'postgres://127.0.0.1:5432' },
    ['DATABASE_URL'],
  );
  if (!URL.canParse(DATABASE_URL)) {
    throw new CommandError('DATABASE_URL is not a valid URL. Percent-encode its password.');
  }

  const url = new URL(DATABASE_URL);
  // pg falls back to $USER, which containers leave empty.
  url.username ||= process.env.PGUSER || userInfo().username;
  return getDatabaseName(url) ? url.href : replaceDatabaseName(url, DEV_DATABASE_NAME);
}

export async function createDatabaseIfMissing(databaseUrl) {
  try {
    await runStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (error.code !== UNDEFINED_DATABASE) {
      throw error;
    }
    const identifier = pg.escapeIdentifier(getDatabaseName(databaseUrl));
    await runMaintenanceStatement(databaseUrl, `CREATE DATABASE ${identifier}`);
  }
}

/** Creates an empty database on the dev database's server. Returns { url, drop }. */
export async function createTemporaryDatabase() {
  const databaseName = `leeway_temporary_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(getDevDatabaseUrl(), databaseName);
  await runMaintenanceStatement(url, `CREATE DATABASE ${databaseName}`);
  return {
    url,
    drop: () => runMaintenanceStatement(url, `DROP DATABASE ${databaseName} WITH (FORCE)`),
  };
}
