import { runInSnapshot } from '../database/transaction.js';
import { getCatalogUpdatedAt, listCatalogRecords } from './queries.js';

/**
 * Returns the records changed after updatedSince, or all of them without it.
 * syncedAt is the time of the last committed publish, not of this request. A publish that is still
 * running has a later time, so the next sync receives it.
 */
export async function readCatalog(database, updatedSince) {
  const syncedAt = await getCatalogUpdatedAt(database);
  if (updatedSince && updatedSince >= syncedAt) {
    return { coaches: [], classes: [], series: [], syncedAt };
  }
  return runInSnapshot(database, async (client) => ({
    ...(await listCatalogRecords(client, updatedSince)),
    syncedAt: await getCatalogUpdatedAt(client),
  }));
}
