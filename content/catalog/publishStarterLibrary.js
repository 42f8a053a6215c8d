import { publishCatalog } from '@leeway/server/src/catalog/publishCatalog.js';
import { listCatalogRecords } from '@leeway/server/src/catalog/queries.js';
import { storeMediaContent } from '@leeway/server/src/publishing/mediaStorage.js';

import { buildStarterCatalog } from './buildStarterCatalog.js';

function getWithdrawnIds(records) {
  return new Set(records.filter(({ isWithdrawn }) => isWithdrawn).map(({ id }) => id));
}

/**
 * Omits what the content team has withdrawn, so that it does not return with a new release. A
 * series that includes a withdrawn class is omitted too, and keeps the replacement that they chose.
 */
function omitWithdrawnRecords({ coaches, classes, series }, storedCatalog) {
  const withdrawnClassIds = getWithdrawnIds(storedCatalog.classes);
  const withdrawnSeriesIds = getWithdrawnIds(storedCatalog.series);
  return {
    coaches,
    classes: classes.filter(({ id }) => !withdrawnClassIds.has(id)),
    series: series
      .filter(({ id }) => !withdrawnSeriesIds.has(id))
      .filter(({ classIds }) => !classIds.some((classId) => withdrawnClassIds.has(classId))),
  };
}

/** Copies the starter media to mediaDirectory, and returns the result of publishCatalog. */
export async function publishStarterLibrary({ database, mediaDirectory }) {
  const storedCatalog = await listCatalogRecords(database);
  const starterCatalog = await buildStarterCatalog({
    storeMedia: (name, content) => storeMediaContent(mediaDirectory, name, content),
  });
  return publishCatalog(database, omitWithdrawnRecords(starterCatalog, storedCatalog));
}
