import { createHash } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { writeFileAtomically } from '../mediaStorage.js';

// /media serves no name that starts with a dot.
const CACHE_DIRECTORY_NAME = '.conversions';

function getEntryPath(mediaDirectory, cacheKey) {
  return path.join(mediaDirectory, CACHE_DIRECTORY_NAME, `${cacheKey}.json`);
}

export async function hashFile(filePath) {
  const hash = createHash('sha256');
  for await (const chunk of createReadStream(filePath)) {
    hash.update(chunk);
  }
  return hash.digest('hex');
}

/** Returns { fileName, metadata } of an earlier conversion whose output still exists, or null. */
export async function readCacheEntry(mediaDirectory, cacheKey) {
  const entryPath = getEntryPath(mediaDirectory, cacheKey);
  if (!existsSync(entryPath)) return null;
  const entry = JSON.parse(await readFile(entryPath, 'utf8'));
  return existsSync(path.join(mediaDirectory, entry.fileName)) ? entry : null;
}

export function writeCacheEntry(mediaDirectory, cacheKey, entry) {
  return writeFileAtomically(getEntryPath(mediaDirectory, cacheKey), JSON.stringify(entry));
}
