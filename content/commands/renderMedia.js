import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { CommandError, runCommand } from '@leeway/server/src/commands/runCommand.js';
import cliProgress from 'cli-progress';

import { EXERCISES } from '../library/exercises/index.js';
import { createShot } from '../renderer/scenes/shot.js';
import { STILL_SETS } from '../renderer/stills/stillSets.js';
import { encodeVideo, getFrameCount } from '../renderer/video/encodeVideo.js';
import { writeScriptHash } from '../renderer/video/scriptHashes.js';

const REPOSITORY_DIRECTORY = path.resolve(import.meta.dirname, '../..');

async function prepareOutputPath(relativePath) {
  const outputPath = path.join(REPOSITORY_DIRECTORY, relativePath);
  await mkdir(path.dirname(outputPath), { recursive: true });
  return outputPath;
}

function createStillsJob([name, stills]) {
  async function renderFiles(onFrame) {
    for (const still of stills) {
      await writeFile(await prepareOutputPath(still.path), await still.encode());
      onFrame();
    }
  }
  return { name, frameCount: stills.length, renderFiles };
}

function createVideoJob(exercise) {
  const shot = createShot(exercise);
  async function renderFiles(onFrame) {
    await encodeVideo(
      shot,
      await prepareOutputPath(`content/media/videos/${exercise.id}.mp4`),
      onFrame,
    );
    await writeScriptHash(exercise);
  }
  return { name: exercise.id, frameCount: getFrameCount(shot), renderFiles };
}

/** Returns the jobs with the given names, or every job when names is empty. */
function selectJobs(names) {
  const jobs = [
    ...Object.entries(STILL_SETS).map(createStillsJob),
    ...EXERCISES.map(createVideoJob),
  ];
  const knownNames = jobs.map(({ name }) => name);
  const unknownNames = names.filter((name) => !knownNames.includes(name));
  if (unknownNames.length > 0) {
    throw new CommandError(
      `Unknown NAME: ${unknownNames.join(', ')}\n` +
        'Usage: npm run content:render -- [NAME...]\n' +
        `NAME is one of: ${knownNames.join(', ')}`,
    );
  }
  return names.length === 0 ? jobs : jobs.filter(({ name }) => names.includes(name));
}

await runCommand(async () => {
  const jobs = selectJobs(process.argv.slice(2));
  const totalFrameCount = jobs.reduce((sum, { frameCount }) => sum + frameCount, 0);
  const progressBar = new cliProgress.SingleBar({
    format: '[{bar}] {percentage}% | {eta_formatted} left | {name}',
    etaBuffer: 1000,
    noTTYOutput: true,
  });
  progressBar.start(totalFrameCount, 0, { name: jobs[0].name });
  try {
    for (const { name, renderFiles } of jobs) {
      await renderFiles(() => progressBar.increment({ name }));
    }
  } catch (error) {
    if (error.code === 'ENOENT' && error.path === 'ffmpeg') {
      throw new CommandError('ffmpeg is not on PATH. Install ffmpeg and run again.');
    }
    throw error;
  } finally {
    progressBar.stop();
  }
});
