import { MAX_CLASS_DURATION_SEC, MIN_CLASS_DURATION_SEC } from '@leeway/domain';

import { InputError } from '../problems.js';
import { probeInput, runFfmpeg } from './ffmpeg.js';
import { getImageOutputArguments } from './images.js';

// Playlist formats are left out, because they make ffmpeg open other files and addresses.
const CONTAINER_FORMATS = 'mov,matroska,avi,mpegts,mxf';
const HDR_TRANSFERS = ['arib-std-b67', 'smpte2084'];
const THUMBNAIL_POSITION_RATIO = 1 / 3;

const SQUARE_PIXEL_FILTERS = ['yadif=deint=interlaced', 'scale=trunc(iw*sar/2)*2:trunc(ih/2)*2'];
const TONE_MAPPING_FILTERS = [
  'zscale=transfer=linear:npl=203',
  'format=gbrpf32le',
  'zscale=primaries=bt709',
  'tonemap=mobius:desat=0',
  'zscale=transfer=bt709:matrix=bt709:range=tv',
  'format=yuv420p',
];
// Fits the picture within 1280×1280, which makes 16:9 footage 720p. It never enlarges or crops.
const OUTPUT_FILTERS = [
  "scale='min(iw,1280)':'min(ih,1280)':force_original_aspect_ratio=decrease:force_divisible_by=2",
  'scale=out_color_matrix=bt709:out_range=tv',
  'format=yuv420p',
  'setsar=1',
];

const ENCODING_ARGUMENTS = [
  ['-c:v', 'libx264', '-crf', '23', '-maxrate', '2500k', '-bufsize', '5000k'],
  ['-fpsmax', '30', '-g', '60'],
  ['-colorspace', 'bt709', '-color_primaries', 'bt709', '-color_trc', 'bt709'],
  ['-c:a', 'aac', '-b:a', '96k', '-ac', '2', '-ar', '48000'],
  // A phone's metadata holds the location of the recording.
  ['-map_metadata', '-1', '-map_chapters', '-1'],
  ['-movflags', '+faststart'],
].flat();

function getInputArguments(sourcePath) {
  return ['-format_whitelist', CONTAINER_FORMATS, '-i', `file:${sourcePath}`];
}

function getSourceFilters(isHdr) {
  return isHdr ? [...SQUARE_PIXEL_FILTERS, ...TONE_MAPPING_FILTERS] : SQUARE_PIXEL_FILTERS;
}

/** Reads every packet without decoding, since a partly copied file still reports its full duration. */
async function checkCompleteness(sourcePath) {
  const message = 'is damaged or incomplete. Copy or export it again.';
  const { stderr } = await runFfmpeg(
    ['-xerror', ...getInputArguments(sourcePath), '-map', '0:V:0', '-c', 'copy', '-f', 'null', '-'],
    message,
  );
  if (/partial file|ended prematurely/.test(stderr)) throw new InputError(message);
}

/** Returns { durationSec, hasAudio, isHdr }, or throws when the file cannot be a class. */
export async function inspectVideo(sourcePath) {
  const message = 'is not a readable video. Export it as MP4 or MOV.';
  const { format, streams } = await probeInput(getInputArguments(sourcePath), message);
  const videoStream = streams.find(
    (stream) => stream.codec_type === 'video' && !stream.disposition.attached_pic,
  );
  if (!videoStream || !format.duration) throw new InputError(message);

  const durationSec = Math.round(Number(format.duration));
  if (durationSec < MIN_CLASS_DURATION_SEC || durationSec > MAX_CLASS_DURATION_SEC) {
    throw new InputError(
      `lasts ${durationSec} s, and a class must last ${MIN_CLASS_DURATION_SEC} to ${MAX_CLASS_DURATION_SEC} s.`,
    );
  }
  await checkCompleteness(sourcePath);
  return {
    durationSec,
    hasAudio: streams.some((stream) => stream.codec_type === 'audio'),
    isHdr: HDR_TRANSFERS.includes(videoStream.color_transfer),
  };
}

/** Writes an upright, 8-bit H.264 and AAC file with its index first. */
export async function transcodeVideo({ sourcePath, durationSec, hasAudio, isHdr }, outputPath) {
  await runFfmpeg(
    [
      getInputArguments(sourcePath),
      hasAudio ? [] : ['-f', 'lavfi', '-i', `anullsrc=duration=${durationSec}`],
      ['-map', '0:V:0', '-map', hasAudio ? '0:a:0' : '1:a:0'],
      ['-vf', [...getSourceFilters(isHdr), ...OUTPUT_FILTERS].join(',')],
      ENCODING_ARGUMENTS,
      outputPath,
    ].flat(),
  );
}

export async function extractThumbnail({ sourcePath, durationSec, isHdr }, outputPath) {
  const filters = [
    // Holds the last frame, because the picture can end before the audio does.
    `tpad=stop_mode=clone:stop_duration=${durationSec}`,
    `trim=start=${Math.round(durationSec * THUMBNAIL_POSITION_RATIO)}`,
    ...getSourceFilters(isHdr),
  ];
  await runFfmpeg([
    ...getInputArguments(sourcePath),
    ...getImageOutputArguments(outputPath, filters),
  ]);
}
