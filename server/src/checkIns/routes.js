import compression from 'compression';
import { Router } from 'express';

import { createPageHandler } from '../sync/paging.js';
import { countCheckIns, listCheckIns, upsertCheckIn } from './queries.js';
import { checkInSchema } from './schemas.js';

export function createCheckInRouter({ database }) {
  const router = Router();

  router.post('/check-ins', async (request, response) => {
    await upsertCheckIn(database, request.accountId, checkInSchema.parse(request.body));
    response.sendStatus(204);
  });

  router.get(
    '/check-ins',
    compression(),
    createPageHandler(database, { listRows: listCheckIns, countRows: countCheckIns }),
  );

  return router;
}
