import assert from 'node:assert/strict';
import { mkdtemp, readFile, rm, stat, truncate, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';

import {
  extractThumbnail,
  inspectVideo,
  transcodeVideo,
} from '../../src/publishing/media/videos.js';
import { generateMedia, getVideoInputOptions, probeMedia } from './mediaFixtures.js';

const VIDEO_INPUT = getVideoInputOptions();
const AUDIO_INPUT = '-f lavfi -i sine=duration=10';

const directory = await mkdtemp(path.join(tmpdir(), 'leeway-videos-'));

after(() => rm(directory, { recursive: true }));

async function generateSource(name, options) {
  await generateMedia(directory, name, options);
  return path.join(directory, name);
}

/** Sets the track's display matrix as a phone does. ffmpeg's option for this varies by version. */
async function rotateByQuarterTurn(sourcePath) {
  const content = await readFile(sourcePath);
  const matrixOffset = content.indexOf('tkhd') + 44;
  for (const [index, value] of [0, 1, 0, -1, 0].entries()) {
    content.writeInt32BE(value * 0x10000, matrixOffset + index * 4);
  }
  await writeFile(sourcePath, content);
}

async function transcodeAndProbe(sourcePath) {
  const outputPath = `${sourcePath}.output.mp4`;
  await transcodeVideo({ sourcePath, ...(await inspectVideo(sourcePath)) }, outputPath);
  const { format, streams } = await probeMedia(outputPath);
  return { outputPath, format, video: streams[0], audio: streams[1] };
}

async function transcodeSource(name, options) {
  return transcodeAndProbe(await generateSource(name, options));
}

test('a 10-bit HDR HEVC MOV becomes 8-bit H.264 and AAC', async () => {
  const { video, audio } = await transcodeSource(
    'hdr.mov',
    `${VIDEO_INPUT} ${AUDIO_INPUT} -c:a pcm_s16le -c:v libx265 -pix_fmt yuv420p10le -color_primaries bt2020 -colorspace bt2020nc -color_trc arib-std-b67`,
  );

  assert.deepEqual(
    [video.codec_name, video.pix_fmt, video.color_transfer, audio.codec_name],
    ['h264', 'yuv420p', 'bt709', 'aac'],
  );
});

test('a video with rotation metadata becomes upright', async () => {
  const sourcePath = await generateSource('rotated.mov', VIDEO_INPUT);
  await rotateByQuarterTurn(sourcePath);

  const { video } = await transcodeAndProbe(sourcePath);

  assert.deepEqual([video.width, video.height, video.side_data_list], [36, 64, undefined]);
});

test('a large landscape video is scaled down in proportion', async () => {
  const { video } = await transcodeSource(
    'wide.mp4',
    '-f lavfi -i color=size=1920x1080:rate=0.2:duration=10',
  );

  assert.deepEqual([video.width, video.height], [1280, 720]);
});

test('a video with odd dimensions gets even ones', async () => {
  const { video } = await transcodeSource('odd.mov', `${VIDEO_INPUT} -s 65x37 -c:v png`);

  assert.deepEqual([video.width, video.height], [64, 36]);
});

test('a video without audio gets an AAC track of its own length', async () => {
  const { audio } = await transcodeSource('silent.mp4', VIDEO_INPUT);

  assert.deepEqual([audio.codec_name, Math.round(audio.duration)], ['aac', 10]);
});

test('the index precedes the media data', async () => {
  const content = await readFile((await transcodeSource('index.mp4', VIDEO_INPUT)).outputPath);

  assert.ok(content.indexOf('moov') < content.indexOf('mdat'));
});

test('the location of the recording is removed', async () => {
  const { format } = await transcodeSource(
    'located.mov',
    `${VIDEO_INPUT} -metadata location=+51.5000-000.1200/`,
  );

  assert.equal(format.tags.location, undefined);
});

test('a video whose picture ends before its audio still gets a thumbnail', async () => {
  const sourcePath = await generateSource('still.mp4', `${getVideoInputOptions(1)} ${AUDIO_INPUT}`);
  const outputPath = path.join(directory, 'still.webp');

  await extractThumbnail({ sourcePath, durationSec: 10, isHdr: false }, outputPath);

  assert.equal((await probeMedia(outputPath)).streams[0].width, 480);
});

for (const durationSec of [9, 301]) {
  test(`inspectVideo refuses a video of ${durationSec} s`, async () => {
    const sourcePath = await generateSource('length.mp4', getVideoInputOptions(durationSec));

    await assert.rejects(inspectVideo(sourcePath), {
      message: `lasts ${durationSec} s, and a class must last 10 to 300 s.`,
    });
  });
}

test('inspectVideo refuses a file with only audio', async () => {
  await assert.rejects(
    inspectVideo(await generateSource('audio.mp4', AUDIO_INPUT)),
    /is not a readable video/,
  );
});

test('inspectVideo refuses a partly copied file', async () => {
  const sourcePath = await generateSource('partial.mp4', `${VIDEO_INPUT} -movflags +faststart`);
  await truncate(sourcePath, (await stat(sourcePath)).size - 1000);

  await assert.rejects(inspectVideo(sourcePath), /is damaged or incomplete/);
});

test('inspectVideo refuses a playlist', async () => {
  await generateSource('plain.mp4', VIDEO_INPUT);
  const sourcePath = path.join(directory, 'playlist.mp4');
  await writeFile(sourcePath, 'ffconcat version 1.0\nfile plain.mp4\nduration 10\n');

  await assert.rejects(inspectVideo(sourcePath), /is not a readable video/);
});
