import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';

import { Router } from 'express';

import { createCatalogCache } from './catalogCache.js';
import { getCatalogUpdatedAt } from './queries.js';
import { catalogQuerySchema } from './schemas.js';

const gunzipBuffer = promisify(gunzip);

async function sendGzippedJson(request, response, gzippedBody) {
  response.type('json').vary('Accept-Encoding');
  if (request.acceptsEncodings('gzip')) {
    response.set('Content-Encoding', 'gzip').send(gzippedBody);
  } else {
    response.send(await gunzipBuffer(gzippedBody));
  }
}

export function createCatalogRouter({ database }) {
  const router = Router();
  const getGzippedCatalog = createCatalogCache(database);

  router.get('/catalog', async (request, response) => {
    const { updatedSince } = catalogQuerySchema.parse(request.query);
    // The time of the last committed publish, not of this request. A publish that is still running
    // has a later time, so the client's next sync receives it.
    const syncedAt = await getCatalogUpdatedAt(database);
    if (updatedSince === syncedAt) {
      response.json({ coaches: [], classes: [], series: [], syncedAt });
    } else {
      await sendGzippedJson(request, response, await getGzippedCatalog({ updatedSince, syncedAt }));
    }
  });

  return router;
}
