import { publishCatalog } from '@leeway/server/src/catalog/publishCatalog.js';
import { listCatalogRecords } from '@leeway/server/src/catalog/queries.js';
import { storeMediaContent } from '@leeway/server/src/publishing/mediaStorage.js';
import { buildStarterCatalog } from './buildStarterCatalog.js';

/** A record that the content team has withdrawn must not return with a new release. */
function keepWithdrawals(records, storedRecords) {
  const withdrawnIds = new Set(
    storedRecords.filter(({ isWithdrawn }) => isWithdrawn).map(({ id }) => id),
  );
  return records.map((record) => ({ ...record, isWithdrawn: withdrawnIds.has(record.id) }));
}

/** Copies the starter media to mediaDirectory, and returns the result of publishCatalog. */
export async function publishStarterLibrary({ database, mediaDirectory }) {
  const storedCatalog = await listCatalogRecords(database);
  const { coaches, classes, series } = await buildStarterCatalog({
    storeMedia: (name, content) => storeMediaContent(mediaDirectory, name, content),
  });
  return publishCatalog(database, {
    coaches,
    classes: keepWithdrawals(classes, storedCatalog.classes),
    series: keepWithdrawals(series, storedCatalog.series),
  });
}
