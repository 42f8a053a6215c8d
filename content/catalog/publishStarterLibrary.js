import { publishCatalog } from '@leeway/server/src/catalog/publishCatalog.js';
import { storeMediaContent } from '@leeway/server/src/publishing/mediaStorage.js';
import { buildStarterCatalog } from './buildStarterCatalog.js';

/** Copies the starter media to mediaDirectory, and returns the result of publishCatalog. */
export async function publishStarterLibrary({ database, mediaDirectory }) {
  const catalog = await buildStarterCatalog({
    storeMedia: (name, content) => storeMediaContent(mediaDirectory, name, content),
  });
  return publishCatalog(database, catalog);
}
