import { readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { CommandError } from '../commands/runCommand.js';
import { InputError } from './problems.js';

const MAX_TEXT_FILE_MB = 10;

// macOS stores accents decomposed, Windows separates with backslashes, and both ignore case.
function normalizePath(relativePath) {
  return path.posix.normalize(relativePath.replaceAll('\\', '/')).normalize('NFKC').toLowerCase();
}

async function listRelativePaths(directory) {
  try {
    return await readdir(directory, { recursive: true });
  } catch (error) {
    throw new CommandError(`Cannot read the directory "${directory}": ${error.message}`);
  }
}

/**
 * Returns findFile(name), which gives the absolute path of an entry of directory, or null.
 * It matches against the directory's listing, so a name can refer to nothing outside it.
 */
export async function createFileFinder(directory) {
  const relativePaths = new Set(await listRelativePaths(directory));
  const pathsByNormalizedPath = new Map();
  for (const relativePath of relativePaths) {
    const key = normalizePath(relativePath);
    pathsByNormalizedPath.set(key, [...(pathsByNormalizedPath.get(key) ?? []), relativePath]);
  }

  return function findFile(name) {
    const matches = relativePaths.has(name)
      ? [name]
      : pathsByNormalizedPath.get(normalizePath(name));
    if (!matches) return null;
    if (matches.length > 1) {
      throw new InputError(`"${name}" could be ${matches.join(' or ')}. Rename one of them.`);
    }
    return path.resolve(directory, matches[0]);
  };
}

export async function readTextFile(filePath) {
  const { size } = await stat(filePath);
  if (size > MAX_TEXT_FILE_MB * 1_000_000) {
    throw new InputError(`is larger than the limit of ${MAX_TEXT_FILE_MB} MB for a text file.`);
  }
  const bytes = await readFile(filePath);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new InputError(
      'is not UTF-8 text. Use Save As, and choose "CSV UTF-8" in a spreadsheet or the encoding "UTF-8" in an editor.',
    );
  }
}
