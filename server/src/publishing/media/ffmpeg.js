import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { CommandError } from '../../commands/runCommand.js';
import { InputError } from '../problems.js';

const execFileAsync = promisify(execFile);

async function runProgram(program, programArguments, failureMessage) {
  try {
    return await execFileAsync(program, ['-loglevel', 'error', ...programArguments]);
  } catch (error) {
    if (error.code === 'ENOENT') {
      throw new CommandError(`${program} is not on PATH. Install ffmpeg and run again.`);
    }
    const lastLine = error.stderr.trim().split('\n').at(-1);
    throw new InputError(`${failureMessage} (${program}: ${lastLine.split(': ').at(-1)})`);
  }
}

/** Resolves to { stdout, stderr }. A failure throws an InputError that starts with failureMessage. */
export function runFfmpeg(ffmpegArguments, failureMessage = 'could not be converted.') {
  return runProgram('ffmpeg', ['-nostdin', ...ffmpegArguments], failureMessage);
}

/** Returns ffprobe's { format, streams } for the input that inputArguments open. */
export async function probeInput(inputArguments, failureMessage) {
  const probeArguments = ['-of', 'json', '-show_format', '-show_streams', ...inputArguments];
  const { stdout } = await runProgram('ffprobe', probeArguments, failureMessage);
  return JSON.parse(stdout);
}
