import { statSync } from 'node:fs';

import { startPurging } from './auth/purgeExpiredRows.js';
import { systemClock } from './clock.js';
import { CommandError, runCommand } from './commands/runCommand.js';
import { createApp } from './createApp.js';
import { createDatabase } from './database/createDatabase.js';
import { listPendingMigrations } from './database/migrateDatabase.js';
import { createStoreVerifiers } from './entitlement/storeVerifiers.js';
import { startHttpServer } from './http/startHttpServer.js';
import { createLogger } from './logger.js';
import { createMailer } from './mail/createMailer.js';
import { readSettings } from './settings.js';

// Without it, a connection that stops answering would hold its request until TCP gives up.
const QUERY_TIMEOUT_MS = 10_000;

function checkMediaDirectory(mediaDirectory) {
  if (!statSync(mediaDirectory, { throwIfNoEntry: false })?.isDirectory()) {
    throw new CommandError(`MEDIA_DIRECTORY must be an existing directory: ${mediaDirectory}`);
  }
}

async function checkMigrations(database) {
  const names = await listPendingMigrations(database);
  if (names.length > 0) {
    throw new CommandError(`The database lacks ${names.join(', ')}. Run "npm run migrate" first.`);
  }
}

/** The listeners stay registered, because npm forwards a second copy of a terminal's signal. */
function waitForStopSignal() {
  return new Promise((resolve) => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
}

await runCommand(async () => {
  const settings = readSettings(process.env);
  const storeVerifiers = createStoreVerifiers(process.env);
  checkMediaDirectory(settings.MEDIA_DIRECTORY);

  const logger = createLogger();
  const database = createDatabase(settings.DATABASE_URL, logger, {
    query_timeout: QUERY_TIMEOUT_MS,
  });
  const mailer = createMailer({ smtpUrl: settings.SMTP_URL, from: settings.MAIL_FROM, logger });
  const app = createApp({
    database,
    mailer,
    clock: systemClock,
    logger,
    mediaDirectory: settings.MEDIA_DIRECTORY,
    signingSecret: settings.SIGNING_SECRET,
    trustedProxyCount: settings.TRUSTED_PROXY_COUNT,
    storeVerifiers,
    operator: { name: settings.OPERATOR_NAME, email: settings.OPERATOR_EMAIL },
  });

  try {
    await checkMigrations(database);
    const httpServer = await startHttpServer(app, { host: settings.HOST, port: settings.PORT });
    const stopPurging = startPurging({ database, clock: systemClock, logger });
    const stopSignal = waitForStopSignal();
    logger.info({ port: httpServer.port }, 'Server started');

    logger.info({ signal: await stopSignal }, 'Server stopping');
    stopPurging();
    await httpServer.stop();
  } finally {
    mailer.close();
    await database.end();
  }
});
