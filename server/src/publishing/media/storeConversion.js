import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { storeMediaFile } from '../mediaStorage.js';
import { writeCacheEntry } from './conversionCache.js';

/** Runs a planned conversion, stores its output and sets the conversion's final fileName. */
export async function storeConversion(mediaDirectory, conversion) {
  const { cacheKey, outputName, metadata, writeOutput } = conversion;
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'leeway-publish-'));
  try {
    const outputPath = path.join(outputDirectory, outputName);
    await writeOutput(outputPath);
    const fileName = await storeMediaFile(mediaDirectory, outputPath);
    await writeCacheEntry(mediaDirectory, cacheKey, { fileName, metadata });
    Object.assign(conversion, { fileName, isStored: true });
  } finally {
    await rm(outputDirectory, { recursive: true });
  }
}
