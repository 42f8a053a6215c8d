// Runs the real server for the app tests. It cannot run inside Jest, where jose does not load.
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createTemporaryDatabase } from '@leeway/dev/server/databases.js';
import { startDevServer } from '@leeway/dev/server/startDevServer.js';
import { publishCatalog } from '@leeway/server/src/catalog/publishCatalog.js';
import { runCommand } from '@leeway/server/src/commands/runCommand.js';

runCommand(async () => {
  const [{ catalog, mediaFiles }] = await once(process, 'message');
  const temporaryDatabase = await createTemporaryDatabase();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'leeway-media-'));
  const server = await startDevServer({
    databaseUrl: temporaryDatabase.url,
    mediaDirectory,
    trustedProxyCount: 1,
  });

  try {
    for (const [fileName, content] of Object.entries(mediaFiles)) {
      await writeFile(path.join(mediaDirectory, fileName), content);
    }
    await publishCatalog(server.database, catalog);
    process.send({ apiUrl: server.url });
    await once(process, 'disconnect');
  } finally {
    await server.stop();
    await temporaryDatabase.drop();
    await rm(mediaDirectory, { recursive: true });
  }
});
