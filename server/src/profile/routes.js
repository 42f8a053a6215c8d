import { Router } from 'express';

import { getProfile, updateProfile } from './queries.js';
import { profileSchema } from './schemas.js';

export function createProfileRouter({ database, clock }) {
  const router = Router();

  router.get('/profile', async (request, response) => {
    response.json(await getProfile(database, request.accountId));
  });

  router.put('/profile', async (request, response) => {
    const profile = profileSchema.parse(request.body);
    await updateProfile(database, request.accountId, profile, clock.now());
    response.sendStatus(204);
  });

  return router;
}
