import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

const execFileAsync = promisify(execFile);

/** Runs ffmpeg in directory. options is split at spaces; outputName may contain them. */
export async function generateMedia(directory, outputName, options) {
  await execFileAsync('ffmpeg', ['-y', ...options.split(' '), `file:${outputName}`], {
    cwd: directory,
  });
}

/** Returns the ffmpeg options for a 64×36 test pattern at 2 frames a second. */
export function getVideoInputOptions(durationSec = 10) {
  return `-f lavfi -i testsrc=size=64x36:rate=2:duration=${durationSec}`;
}

export async function probeMedia(filePath) {
  const { stdout } = await execFileAsync('ffprobe', [
    '-of',
    'json',
    '-show_format',
    '-show_streams',
    filePath,
  ]);
  return JSON.parse(stdout);
}
