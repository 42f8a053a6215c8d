import compression from 'compression';
import { Router } from 'express';
import { readCatalog } from './readCatalog.js';
import { catalogQuerySchema } from './schemas.js';

export function createCatalogRouter({ database }) {
  const router = Router();

  router.get('/catalog', compression(), async (request, response) => {
    const { updatedSince } = catalogQuerySchema.parse(request.query);
    response.json(await readCatalog(database, updatedSince));
  });

  return router;
}
