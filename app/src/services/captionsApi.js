import { parse } from 'node-webvtt';

import { fetchText } from './fetchText';
import { getMediaUrl } from './mediaUrls';

const CHARACTERS_BY_ENTITY = { amp: '&', lt: '<', gt: '>', nbsp: '\u00a0', lrm: '', rlm: '' };

/** Removes the voice and style tags of WebVTT cue text, and decodes its escapes. */
function getPlainText(cueText) {
  return cueText
    .replace(/<[^>]*>/g, '')
    .replace(/&(amp|lt|gt|nbsp|lrm|rlm);/g, (_, entity) => CHARACTERS_BY_ENTITY[entity]);
}

/** Resolves to the cues of a WebVTT file as { startSec, endSec, text }. */
export async function fetchCues(apiUrl, captionsPath) {
  const { response, text } = await fetchText(getMediaUrl(apiUrl, captionsPath));
  if (!response.ok) {
    throw new Error(`Captions ${captionsPath} returned HTTP ${response.status}`);
  }
  const { cues } = parse(text, { strict: false, meta: true });
  return cues.map((cue) => ({
    startSec: cue.start,
    endSec: cue.end,
    text: getPlainText(cue.text),
  }));
}
