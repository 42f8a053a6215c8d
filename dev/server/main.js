import { parseArgs } from 'node:util';

import { publishStarterLibrary } from '@leeway/content';
import { runCommand } from '@leeway/server/src/commands/runCommand.js';
import { createStoreVerifiers } from '@leeway/server/src/entitlement/storeVerifiers.js';

import { createDatabaseIfMissing, getDevDatabaseUrl } from './databases.js';
import { runMetro } from './metro.js';
import { getLanHost, readFreePort } from './network.js';
import { APP_DIRECTORY, DEV_DIRECTORY, MEDIA_DIRECTORY } from './paths.js';
import { startDevServer } from './startDevServer.js';
import { printMessage, printQrCode, printTestLogins } from './terminalOutput.js';
import { seedTestLogins } from './testLogins.js';

const DEFAULT_API_PORT = 4000;
const DEFAULT_METRO_PORT = 8081;

/** Serves dev/index.js, which passes in the stand-ins for billing, push and health. */
function serveDevEntry({ apiPort, metroPort }) {
  console.log(`Preview: http://localhost:${metroPort}`);
  console.log("Stand-in controls: beside the preview, at /#controls, or in a phone's dev menu");
  const environment = { EXPO_PUBLIC_API_PORT: apiPort };
  return runMetro({ projectDirectory: DEV_DIRECTORY, port: metroPort, environment });
}

/** Serves app/index.js, which passes in the real adapters. */
function serveProductionEntry({ apiPort, metroPort }) {
  const environment = { EXPO_PUBLIC_API_URL: `http://${getLanHost()}:${apiPort}` };
  return runMetro({ projectDirectory: APP_DIRECTORY, port: metroPort, environment });
}

await runCommand(async () => {
  const { values: options } = parseArgs({ options: { device: { type: 'boolean' } } });
  const port = await readFreePort('PORT', DEFAULT_API_PORT);
  const metroPort = await readFreePort('METRO_PORT', DEFAULT_METRO_PORT);

  const databaseUrl = getDevDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  const server = await startDevServer({
    databaseUrl,
    mediaDirectory: MEDIA_DIRECTORY,
    // A phone connects over the local network.
    host: '0.0.0.0',
    port,
    storeVerifiers: createStoreVerifiers(process.env),
    onMessage: printMessage,
  });

  try {
    console.log('Publishing the starter library...');
    await publishStarterLibrary({ database: server.database, mediaDirectory: MEDIA_DIRECTORY });
    await seedTestLogins(server.database);

    printQrCode(`http://${getLanHost()}:${metroPort}`);
    printTestLogins();
    console.log(`API:     ${server.url}`);
    const serveEntry = options.device ? serveProductionEntry : serveDevEntry;
    await serveEntry({ apiPort: new URL(server.url).port, metroPort });
  } finally {
    await server.stop();
  }
});
