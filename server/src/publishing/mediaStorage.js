import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { CommandError } from '../commands/runCommand.js';

const HASH_LENGTH = 12;

/** Returns name with a hash of content before its extension: `box.mp4` → `box.1f0c….mp4`. */
export function buildMediaFileName(name, content) {
  const { name: stem, ext: extension } = path.parse(name);
  const hash = createHash('sha256').update(content).digest('hex').slice(0, HASH_LENGTH);
  return `${stem.replace(/[^A-Za-z0-9]+/g, '-')}.${hash}${extension}`;
}

/** Writes through a rename, so an interrupted write never leaves a partial file at filePath. */
export async function writeFileAtomically(filePath, content) {
  const directory = path.dirname(filePath);
  const temporaryPath = path.join(directory, `.${randomUUID()}.tmp`);
  try {
    await mkdir(directory, { recursive: true });
    await writeFile(temporaryPath, content);
    await rename(temporaryPath, filePath);
  } catch (error) {
    throw new CommandError(`Cannot write to MEDIA_DIRECTORY: ${error.message}`);
  }
}

/** Writes content to mediaDirectory, unless it is already there, and returns its file name. */
export async function storeMediaContent(mediaDirectory, name, content) {
  const fileName = buildMediaFileName(name, content);
  const filePath = path.join(mediaDirectory, fileName);
  if (!existsSync(filePath)) {
    await writeFileAtomically(filePath, content);
  }
  return fileName;
}

/** Copies the file at sourcePath to mediaDirectory and returns its file name there. */
export async function storeMediaFile(mediaDirectory, sourcePath) {
  return storeMediaContent(mediaDirectory, path.basename(sourcePath), await readFile(sourcePath));
}
