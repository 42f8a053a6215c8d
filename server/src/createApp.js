import express from 'express';
import helmet from 'helmet';

import { createAccountRouter } from './account/routes.js';
import { createAuthentication } from './auth/authentication.js';
import { createOneTimeCodes } from './auth/oneTimeCodes.js';
import { createAuthRouter } from './auth/routes.js';
import { createCatalogRouter } from './catalog/routes.js';
import { createCheckInRouter } from './checkIns/routes.js';
import { createEntitlementRouter } from './entitlement/routes.js';
import { createFavouriteRouter } from './favourites/routes.js';
import { createErrorHandler } from './http/errorHandler.js';
import { ApiError } from './http/errors.js';
import { createRequestLogger } from './http/requestLogger.js';
import { createMediaRouter } from './media/routes.js';
import { createPageRouter } from './pages/routes.js';
import { createProfileRouter } from './profile/routes.js';
import { createSeriesProgressRouter } from './seriesProgress/routes.js';
import { createSessionRouter } from './sessions/routes.js';

// The largest body is an App Store receipt with its certificate chain, about 6 kB.
const MAX_BODY_SIZE = '32kb';

// The pages use only relative URLs, and this directive would break their forms on plain HTTP.
const HELMET_OPTIONS = { contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } } };

function preventCaching(request, response, next) {
  response.setHeader('Cache-Control', 'no-store');
  next();
}

/** Returns the Express app. database is a pg Pool, and clock.now() returns a Date. */
export function createApp({
  database,
  mailer,
  clock,
  logger,
  mediaDirectory,
  signingSecret,
  trustedProxyCount = 0,
  storeVerifiers = {},
  operator,
}) {
  const oneTimeCodes = createOneTimeCodes({ database, mailer, clock, signingSecret });

  const app = express();
  app.disable('x-powered-by');
  app.set('trust proxy', trustedProxyCount);

  // One playback makes many range requests, so media skips the middleware below.
  app.use(createMediaRouter({ database, clock, mediaDirectory, signingSecret }));

  app.use(createRequestLogger(logger), helmet(HELMET_OPTIONS), preventCaching);
  app.use(express.json({ limit: MAX_BODY_SIZE }));

  app.get('/healthz', async (request, response) => {
    await database.query('SELECT 1');
    response.json({ status: 'ok' });
  });
  app.use(createAuthRouter({ database, clock, oneTimeCodes }));
  app.use(createPageRouter({ logger, oneTimeCodes, signingSecret, operator }));

  app.use(createAuthentication({ database, clock }));
  app.use(createCatalogRouter({ database }));
  app.use(createCheckInRouter({ database }));
  app.use(createSessionRouter({ database }));
  app.use(createProfileRouter({ database, clock }));
  app.use(createFavouriteRouter({ database }));
  app.use(createSeriesProgressRouter({ database, clock }));
  app.use(createEntitlementRouter({ database, clock, logger, signingSecret, storeVerifiers }));
  app.use(createAccountRouter({ database, signingSecret }));

  app.use(() => {
    throw new ApiError('not_found');
  });
  app.use(createErrorHandler(logger));
  return app;
}
