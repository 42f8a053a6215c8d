import { runCommand } from '@leeway/server/src/commands/runCommand.js';
import { createDatabase } from '@leeway/server/src/database/createDatabase.js';
import { formatChangeCounts } from '@leeway/server/src/publishing/formatChanges.js';
import { readSettings } from '@leeway/server/src/settings.js';

import { publishStarterLibrary } from '../index.js';

await runCommand(async () => {
  const settings = readSettings(process.env, ['DATABASE_URL', 'MEDIA_DIRECTORY']);
  const database = createDatabase(settings.DATABASE_URL);
  try {
    const changes = await publishStarterLibrary({
      database,
      mediaDirectory: settings.MEDIA_DIRECTORY,
    });
    console.log(formatChangeCounts(changes));
  } finally {
    await database.end();
  }
});
