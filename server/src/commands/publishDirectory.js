import path from 'node:path';
import { parseArgs } from 'node:util';

import cliProgress from 'cli-progress';

import { createDatabase } from '../database/createDatabase.js';
import { formatChangeCounts, listChangeLines } from '../publishing/formatChanges.js';
import { publishDirectory } from '../publishing/publishDirectory.js';
import { readSettings } from '../settings.js';
import { CommandError, runCommand } from './runCommand.js';

const USAGE =
  'Usage: npm run catalog:publish -- DIRECTORY [--dry-run]\ndocs/publishing.md describes the files.';

function readArguments() {
  const { values, positionals } = parseArgs({ strict: false });
  const optionNames = Object.keys(values);
  if (positionals.length !== 1 || optionNames.some((name) => name !== 'dry-run')) {
    throw new CommandError(USAGE);
  }
  return {
    // npm runs scripts in the repository's root, and passes the caller's directory as INIT_CWD.
    directory: path.resolve(process.env.INIT_CWD ?? '', positionals[0]),
    // npm consumes a --dry-run that is not preceded by "--", and passes it as npm_config_dry_run.
    isDryRun: optionNames.includes('dry-run') || process.env.npm_config_dry_run === 'true',
  };
}

const progressBar = new cliProgress.SingleBar({
  format: '{stage} [{bar}] {value}/{total}',
  noTTYOutput: true,
});

function showProgress({ stage, completedCount, totalCount }) {
  if (!progressBar.isActive) progressBar.start(totalCount, completedCount, { stage });
  progressBar.update(completedCount);
  if (completedCount === totalCount) progressBar.stop();
}

await runCommand(async () => {
  const { directory, isDryRun } = readArguments();
  const settings = readSettings(process.env, ['DATABASE_URL', 'MEDIA_DIRECTORY']);
  const database = createDatabase(settings.DATABASE_URL);
  try {
    const changes = await publishDirectory({
      database,
      mediaDirectory: settings.MEDIA_DIRECTORY,
      directory,
      isDryRun,
      onProgress: showProgress,
    });
    const outcome = isDryRun ? 'Dry run: nothing was published.' : 'Published.';
    console.log([...listChangeLines(changes), formatChangeCounts(changes), outcome].join('\n'));
  } finally {
    progressBar.stop();
    await database.end();
  }
});
