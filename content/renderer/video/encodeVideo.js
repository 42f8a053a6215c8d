import { execFile } from 'node:child_process';
import { copyFile, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';

import { FRAME } from '../scenes/layout.js';
import { createFrameRenderer } from './frameRenderer.js';
import { SAMPLE_RATE, synthesizeSoundtrack } from './soundtrack.js';

const execFileAsync = promisify(execFile);
const FRAMES_PER_SEC = 24;

export function getFrameCount({ timeline }) {
  return timeline.durationSec * FRAMES_PER_SEC;
}

function buildFfmpegArguments(audioPath, videoPath) {
  return [
    ['-loglevel', 'error'],
    ['-f', 'rawvideo', '-pixel_format', 'rgba', '-video_size', `${FRAME.width}x${FRAME.height}`],
    ['-framerate', `${FRAMES_PER_SEC}`, '-i', 'pipe:0'],
    ['-f', 'f32le', '-ar', `${SAMPLE_RATE}`, '-i', audioPath],
    ['-vf', 'scale=out_color_matrix=bt709:flags=area,format=yuv420p'],
    ['-colorspace', 'bt709', '-color_primaries', 'bt709', '-color_trc', 'bt709'],
    ['-c:v', 'libx264', '-preset', 'veryfast', '-crf', '27', '-threads', '1'],
    ['-g', `${10 * FRAMES_PER_SEC}`, '-c:a', 'aac', '-b:a', '24k'],
    ['-movflags', '+faststart', videoPath],
  ].flat();
}

function* generateFrames(shot, onFrame) {
  const renderFrame = createFrameRenderer(shot);
  for (let index = 0; index < getFrameCount(shot); index += 1) {
    yield renderFrame(index / FRAMES_PER_SEC).data();
    onFrame();
  }
}

/** Encodes shot as H.264 and AAC. A failed or interrupted run leaves outputPath as it was. */
export async function encodeVideo(shot, outputPath, onFrame) {
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'leeway-render-'));
  const audioPath = path.join(temporaryDirectory, 'audio.pcm');
  const videoPath = path.join(temporaryDirectory, 'video.mp4');
  try {
    await writeFile(audioPath, synthesizeSoundtrack(shot));
    const encoding = execFileAsync('ffmpeg', buildFfmpegArguments(audioPath, videoPath));
    const writing = pipeline(generateFrames(shot, onFrame), encoding.child.stdin);
    // When ffmpeg fails, the pipe breaks too. ffmpeg's error comes first because it has the cause.
    const results = await Promise.allSettled([encoding, writing]);
    const failure = results.find(({ status }) => status === 'rejected');
    if (failure) {
      throw failure.reason;
    }
    await copyFile(videoPath, outputPath);
  } finally {
    await rm(temporaryDirectory, { recursive: true });
  }
}
