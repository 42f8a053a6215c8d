import { hash } from 'node:crypto';
import { writeFile } from 'node:fs/promises';

import { MAX_CLASS_DURATION_SEC } from '@leeway/domain';

import { buildMediaFileName } from '../mediaStorage.js';
import { InputError } from '../problems.js';
import { readTextFile } from '../sourceFiles.js';
import { convertToWebVtt } from './captions.js';
import { hashFile, readCacheEntry } from './conversionCache.js';
import { checkImage, convertImage } from './images.js';
import { extractThumbnail, inspectVideo, transcodeVideo } from './videos.js';

/**
 * Returns functions that check the source file of a given name and plan its conversion, without
 * writing anything. A conversion is { cacheKey, outputName, fileName, isStored, writeOutput }.
 * Until it is stored, its fileName may be provisional.
 */
export function createMediaPlanner({ findFile, mediaDirectory }) {
  const conversionsByCacheKey = new Map();
  const hashesBySourcePath = new Map();

  /** Reads each file once, however many rows name it. */
  function hashSource(sourcePath) {
    if (!hashesBySourcePath.has(sourcePath)) {
      hashesBySourcePath.set(sourcePath, hashFile(sourcePath));
    }
    return hashesBySourcePath.get(sourcePath);
  }

  /** Rows that use the same content share one conversion. inspect is skipped for cached content. */
  async function planConversion({ outputName, sourceHash, inspect, convert }) {
    const cacheKey = `${sourceHash}-${outputName}`;
    if (!conversionsByCacheKey.has(cacheKey)) {
      const entry = await readCacheEntry(mediaDirectory, cacheKey);
      const metadata = entry ? entry.metadata : await inspect?.();
      conversionsByCacheKey.set(cacheKey, {
        cacheKey,
        outputName,
        metadata,
        fileName: entry?.fileName ?? buildMediaFileName(outputName, cacheKey),
        isStored: entry !== null,
        writeOutput: (outputPath) => convert(outputPath, metadata),
      });
    }
    return conversionsByCacheKey.get(cacheKey);
  }

  async function planImage(sourcePath) {
    return planConversion({
      outputName: 'image.webp',
      sourceHash: await hashSource(sourcePath),
      inspect: () => checkImage(sourcePath),
      convert: (outputPath) => convertImage(sourcePath, outputPath),
    });
  }

  /** Returns { durationSec, transcoding, thumbnail }, of which the last two are conversions. */
  async function planVideo(sourcePath) {
    const sourceHash = await hashSource(sourcePath);
    const transcoding = await planConversion({
      outputName: 'video.mp4',
      sourceHash,
      inspect: () => inspectVideo(sourcePath),
      convert: (outputPath, metadata) => transcodeVideo({ sourcePath, ...metadata }, outputPath),
    });
    const thumbnail = await planConversion({
      outputName: 'frame.webp',
      sourceHash,
      convert: (outputPath) =>
        extractThumbnail({ sourcePath, ...transcoding.metadata }, outputPath),
    });
    return { durationSec: transcoding.metadata.durationSec, transcoding, thumbnail };
  }

  async function planCaptions(sourcePath, durationSec = MAX_CLASS_DURATION_SEC) {
    const track = convertToWebVtt(await readTextFile(sourcePath), durationSec);
    return planConversion({
      outputName: 'captions.vtt',
      sourceHash: hash('sha256', track),
      convert: (outputPath) => writeFile(outputPath, track),
    });
  }

  /** Calls planSource with the path of the named file, and puts the name in any error about it. */
  async function planNamedFile(name, planSource) {
    const sourcePath = findFile(name);
    if (!sourcePath) throw new InputError(`"${name}" is not in the directory.`);
    try {
      return await planSource(sourcePath);
    } catch (error) {
      if (error instanceof InputError) throw new InputError(`"${name}" ${error.message}`);
      if (error.syscall) throw new InputError(`"${name}" cannot be read: ${error.message}`);
      throw error;
    }
  }

  return {
    planImage: (name) => planNamedFile(name, planImage),
    planVideo: (name) => planNamedFile(name, planVideo),
    planCaptions: (name, durationSec) =>
      planNamedFile(name, (sourcePath) => planCaptions(sourcePath, durationSec)),
  };
}
