import { runFfmpeg } from './ffmpeg.js';

const IMAGE_SIZE = 480;

/** ffmpeg's default image demuxer would read a "%d" in sourcePath as a sequence number. */
function getInputArguments(sourcePath) {
  return ['-f', 'image2pipe', '-i', `file:${sourcePath}`];
}

/** Returns the ffmpeg arguments that write the centre square of one frame as WebP. */
export function getImageOutputArguments(outputPath, precedingFilters = []) {
  const filters = [
    ...precedingFilters,
    `scale=${IMAGE_SIZE}:${IMAGE_SIZE}:force_original_aspect_ratio=increase`,
    'format=bgra',
    `crop=${IMAGE_SIZE}:${IMAGE_SIZE}`,
  ];
  return [
    '-vf',
    filters.join(','),
    '-frames:v',
    '1',
    '-c:v',
    'libwebp',
    '-quality',
    '82',
    outputPath,
  ];
}

/** Decodes strictly, because ffmpeg would otherwise fill in the missing part of a truncated JPEG. */
export async function checkImage(sourcePath) {
  await runFfmpeg(
    ['-xerror', '-err_detect', 'explode', ...getInputArguments(sourcePath), '-f', 'null', '-'],
    'is not a readable JPEG, PNG or WebP image. Export it as one of those.',
  );
}

export async function convertImage(sourcePath, outputPath) {
  await runFfmpeg([...getInputArguments(sourcePath), ...getImageOutputArguments(outputPath)]);
}
