import { systemClock } from '@leeway/server/src/clock.js';
import { createApp } from '@leeway/server/src/createApp.js';
import { createDatabase } from '@leeway/server/src/database/createDatabase.js';
import { migrateDatabase } from '@leeway/server/src/database/migrateDatabase.js';
import { startHttpServer } from '@leeway/server/src/http/startHttpServer.js';
import { createLogger } from '@leeway/server/src/logger.js';
import { createMailer } from '@leeway/server/src/mail/createMailer.js';
import cors from 'cors';
import express from 'express';

import { FAKE_STORE } from '../fakeReceipt.js';
import { createFakeStoreVerifier } from './fakeStoreVerifier.js';
import { startMailInbox } from './mailInbox.js';

export const DEV_SIGNING_SECRET = 'signing-secret-for-development-only';

/** Wraps the production app with what only the browser preview and the tests need. */
function createDevApp(productionApp, inbox) {
  const app = express();
  app.disable('x-powered-by');
  app.use(cors({ exposedHeaders: ['Retry-After'], maxAge: 600 }));

  app.get('/dev/sign-in-code', (request, response) => {
    const message = inbox.findLatestMessage(request.query.email);
    response.set('Cache-Control', 'no-store');
    if (message) {
      response.json({ email: message.email, code: message.code });
    } else {
      response.sendStatus(204);
    }
  });

  app.use(productionApp);
  return app;
}

/**
 * Migrates the database and starts the API with a local SMTP inbox and the fake store.
 * onMessage receives each email. Any other option overrides that dependency of createApp.
 */
export async function startDevServer({
  databaseUrl,
  host = '127.0.0.1',
  port = 0,
  logger = createLogger({ level: 'error' }),
  storeVerifiers,
  onMessage,
  ...dependencies
}) {
  const database = createDatabase(databaseUrl, logger);
  const inbox = await startMailInbox({ onMessage });
  const mailer = createMailer({
    smtpUrl: `${inbox.url}?pool=true`,
    from: 'Leeway <hello@example.com>',
    logger,
  });
  let httpServer;

  async function stopServer() {
    await httpServer?.stop({ timeoutMs: 0 });
    mailer.close();
    await Promise.all([inbox.stop(), database.end()]);
  }

  try {
    await migrateDatabase(database);
    const productionApp = createApp({
      database,
      mailer,
      logger,
      clock: systemClock,
      signingSecret: DEV_SIGNING_SECRET,
      storeVerifiers: { [FAKE_STORE]: createFakeStoreVerifier(), ...storeVerifiers },
      ...dependencies,
    });
    httpServer = await startHttpServer(createDevApp(productionApp, inbox), { host, port });
  } catch (error) {
    await stopServer();
    throw error;
  }

  return { url: `http://127.0.0.1:${httpServer.port}`, database, inbox, stop: stopServer };
}
