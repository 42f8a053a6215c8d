import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { MEDIA_URL_PREFIX } from '@leeway/server/src/media/fileNames.js';
import { buildMediaFileName } from '@leeway/server/src/publishing/mediaStorage.js';

import { COACHES } from '../library/coaches.js';
import { SERIES } from '../library/series/index.js';
import { buildCaptionTrack } from './buildCaptionTrack.js';
import { planClasses } from './planClasses.js';

const RENDERED_MEDIA_URL = new URL('../media/', import.meta.url);
const NON_BREAKING_HYPHEN = '\u2011';

/** Returns a function that stores a file of content/media once, however many classes share it. */
function createRenderedFileStore(storeMedia) {
  const fileNamesByPath = new Map();
  return async function storeRenderedFile(relativePath) {
    if (!fileNamesByPath.has(relativePath)) {
      const content = await readFile(new URL(relativePath, RENDERED_MEDIA_URL));
      fileNamesByPath.set(relativePath, await storeMedia(path.basename(relativePath), content));
    }
    return fileNamesByPath.get(relativePath);
  };
}

function buildTitle({ situation, exercise }) {
  // Keeps a name such as "4-7-8" on one line.
  const name = exercise.name.replaceAll('-', NON_BREAKING_HYPHEN);
  return `${situation.title}: ${name[0].toLowerCase()}${name.slice(1)}`;
}

async function buildClass(classPlan, { storeMedia, storeRenderedFile }) {
  const { id, situation, exercise, thumbnailName } = classPlan;
  return {
    id,
    title: buildTitle(classPlan),
    coachId: exercise.coachId,
    durationSec: exercise.steps.reduce((total, step) => total + step.durationSec, 0),
    technique: exercise.technique,
    concerns: [situation.concern],
    causes: [situation.cause],
    videoPath: await storeRenderedFile(`videos/${exercise.id}.mp4`),
    thumbPath: await storeRenderedFile(`thumbnails/${thumbnailName}.webp`),
    captionsPath: await storeMedia(`${id}.vtt`, buildCaptionTrack(classPlan)),
    isFree: exercise.isFree,
    isWithdrawn: false,
  };
}

/**
 * Returns the starter library as { coaches, classes, series }, in the API's shapes.
 * storeMedia(name, content) returns a file's published name. The default writes nothing.
 */
export async function buildStarterCatalog({ storeMedia = buildMediaFileName } = {}) {
  const storeRenderedFile = createRenderedFileStore(storeMedia);
  const classPlans = planClasses();

  const coaches = [];
  for (const coach of COACHES) {
    const photoFileName = await storeRenderedFile(`portraits/${coach.id}.webp`);
    coaches.push({ ...coach, photoUrl: MEDIA_URL_PREFIX + photoFileName });
  }
  const classes = [];
  for (const classPlan of classPlans) {
    classes.push(await buildClass(classPlan, { storeMedia, storeRenderedFile }));
  }
  const series = SERIES.map((entry) => ({
    ...entry,
    days: entry.classIds.length,
    isWithdrawn: false,
  }));
  return { coaches, classes, series };
}
