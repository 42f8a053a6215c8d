import { buildDocument, DOCUMENT_IDS } from '@leeway/domain';
import { Router } from 'express';

import { createDeletionPageRouter } from './deletionRoutes.js';
import { renderPage } from './renderPage.js';

export function createPageRouter({ logger, oneTimeCodes, signingSecret, operator }) {
  const router = Router();

  router.get('/', (request, response) => response.redirect('/help'));

  for (const pageId of DOCUMENT_IDS) {
    const html = renderPage('document', { ...buildDocument(pageId, operator), pageId });
    router.get(`/${pageId}`, (request, response) => response.send(html));
  }

  router.use(createDeletionPageRouter({ logger, oneTimeCodes, signingSecret }));
  return router;
}
