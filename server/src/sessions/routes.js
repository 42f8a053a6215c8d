import compression from 'compression';
import { Router } from 'express';

import { createPageHandler } from '../sync/paging.js';
import { countSessions, listSessions, upsertSession } from './queries.js';
import { sessionSchema } from './schemas.js';

export function createSessionRouter({ database }) {
  const router = Router();

  router.post('/sessions', async (request, response) => {
    await upsertSession(database, request.accountId, sessionSchema.parse(request.body));
    response.sendStatus(204);
  });

  router.get(
    '/sessions',
    compression(),
    createPageHandler(database, { listRows: listSessions, countRows: countSessions }),
  );

  return router;
}
