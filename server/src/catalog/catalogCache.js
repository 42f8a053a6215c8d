import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import { runInSnapshot } from '../database/transaction.js';
import { getCatalogUpdatedAt, hasCatalogPublish, listCatalogRecords } from './queries.js';

const MAX_ENTRY_COUNT = 16;

const gzipText = promisify(gzip);

async function readCatalog(client, updatedSince) {
  const records = await listCatalogRecords(client, updatedSince);
  const syncedAt = await getCatalogUpdatedAt(client);
  if (updatedSince && !(await hasCatalogPublish(client, updatedSince))) {
    return { ...records, syncedAt, needsFullSync: true };
  }
  return { ...records, syncedAt };
}

async function buildGzippedCatalog(database, updatedSince) {
  const catalog = await runInSnapshot(database, (client) => readCatalog(client, updatedSince));
  return gzipText(JSON.stringify(catalog));
}

/**
 * Returns getGzippedCatalog({ updatedSince, syncedAt }), which resolves to the gzipped JSON of the
 * records changed after updatedSince. Every new phone asks for the same body, and so does every
 * phone after a publish, so each body is built once and concurrent requests share its promise.
 */
export function createCatalogCache(database) {
  const bodiesByKey = new Map();

  return async function getGzippedCatalog({ updatedSince, syncedAt }) {
    const key = `${updatedSince} to ${syncedAt}`;
    if (!bodiesByKey.has(key)) {
      bodiesByKey.set(key, buildGzippedCatalog(database, updatedSince));
    }
    if (bodiesByKey.size > MAX_ENTRY_COUNT) {
      const [oldestKey] = bodiesByKey.keys();
      bodiesByKey.delete(oldestKey);
    }

    try {
      return await bodiesByKey.get(key);
    } catch (error) {
      bodiesByKey.delete(key);
      throw error;
    }
  };
}
