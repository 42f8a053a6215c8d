import { Router } from 'express';

import { listSeriesProgress } from './queries.js';
import { saveSeriesProgress } from './saveSeriesProgress.js';
import { seriesProgressSchema } from './schemas.js';

export function createSeriesProgressRouter({ database, clock }) {
  const router = Router();

  router.get('/series-progress', async (request, response) => {
    response.json({ items: await listSeriesProgress(database, request.accountId) });
  });

  router.put('/series-progress/:seriesId', async (request, response) => {
    const progress = seriesProgressSchema.parse({
      updatedAt: clock.now().toISOString(),
      ...request.body,
      seriesId: request.params.seriesId,
    });
    await saveSeriesProgress(database, request.accountId, progress);
    response.sendStatus(204);
  });

  return router;
}
