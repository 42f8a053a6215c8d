import compression from 'compression';
import { Router } from 'express';

import { runInTransaction } from '../database/transaction.js';
import { deleteAccount } from './deleteAccount.js';
import { exportAccount } from './exportAccount.js';
import { findAccountEmail } from './queries.js';

export function createAccountRouter({ database, signingSecret }) {
  const router = Router();

  router.get('/account/export', compression(), async (request, response) => {
    response.json(await exportAccount(database, request.accountId));
  });

  router.delete('/account', async (request, response) => {
    const email = await findAccountEmail(database, request.accountId);
    await runInTransaction(database, (client) => deleteAccount(client, { email, signingSecret }));
    response.sendStatus(204);
  });

  return router;
}
