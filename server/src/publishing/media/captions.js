import { InputError } from '../problems.js';

const TIMESTAMP = String.raw`(?:\d+:)?[0-5]?\d:[0-5]?\d(?:[,.]\d+)?`;
const TIMING_LINE = new RegExp(String.raw`^(${TIMESTAMP}) ?--> ?(${TIMESTAMP})(?: |$)`);
// Wider than TIMING_LINE, so that a mistyped timing is reported instead of shown as a caption.
const TIMING_LINE_CANDIDATE = /-->|^\d+:\d+:\d+/;
const CUE_NUMBER_LINE = /^\d+$/;
const WEBVTT_METADATA_LINE = /^(NOTE|STYLE|REGION)\b/;
const MARKUP = /<\/?(?:[biucv]|font|lang|ruby|rt)(?:[ .][^>]*)?>|<[\d:.]+>|\{\\[^}]*\}/gi;

function parseTimestamp(timestamp) {
  const parts = timestamp.replace(',', '.').split(':');
  return Math.round(parts.reduce((seconds, part) => seconds * 60 + Number(part), 0) * 1000);
}

function parseTimingLine(line, lineNumber) {
  const match = line.match(TIMING_LINE);
  if (!match) {
    throw new InputError(
      `has "${line}" on line ${lineNumber}. Write a timing as 00:00:01,000 --> 00:00:04,000.`,
    );
  }
  const [startMs, endMs] = match.slice(1).map(parseTimestamp);
  if (endMs <= startMs) {
    throw new InputError(`has a caption on line ${lineNumber} that does not end after it starts.`);
  }
  return { startMs, endMs };
}

/** A cue's identifier is the line before its timing: a number in SRT, any text in WebVTT. */
function isCueIdentifier(line, nextLine, isWebVtt) {
  if (!nextLine || !TIMING_LINE_CANDIDATE.test(nextLine.text)) return false;
  if (isWebVtt) return line.startsBlock;
  return CUE_NUMBER_LINE.test(line.text) && (line.startsBlock || !nextLine.startsBlock);
}

/** Returns { text, lineNumber, startsBlock } for each line that is not blank. */
function splitLines(sourceText) {
  return sourceText
    .normalize('NFC')
    .split(/\r*\n|\r/)
    .map((line) => line.replace(/[\s\u200b]+/g, ' ').trim())
    .map((text, index, texts) => ({ text, lineNumber: index + 1, startsBlock: !texts[index - 1] }))
    .filter(({ text }) => text);
}

function parseCues(sourceText) {
  const lines = splitLines(sourceText);
  const isWebVtt = lines[0]?.text.startsWith('WEBVTT');
  const cues = [];
  let currentCue = null;
  for (const [index, line] of lines.entries()) {
    const { text, lineNumber, startsBlock } = line;
    if (TIMING_LINE_CANDIDATE.test(text)) {
      currentCue = { ...parseTimingLine(text, lineNumber), lineNumber, textLines: [] };
      cues.push(currentCue);
    } else if (isWebVtt && startsBlock && WEBVTT_METADATA_LINE.test(text)) {
      currentCue = null;
    } else if (!isCueIdentifier(line, lines[index + 1], isWebVtt)) {
      currentCue?.textLines.push(text.replace(MARKUP, '').trim());
    }
  }
  return cues.filter(({ textLines }) => textLines.some(Boolean));
}

function formatTimestamp(milliseconds) {
  return new Date(milliseconds).toISOString().slice('1970-01-01T'.length, -1);
}

function formatCue({ startMs, endMs, textLines }) {
  const text = textLines
    .filter(Boolean)
    .join('\n')
    .replace(/&(?!#?\w+;)/g, '&amp;')
    .replaceAll('<', '&lt;');
  return `${formatTimestamp(startMs)} --> ${formatTimestamp(endMs)}\n${text}\n`;
}

/** Converts SRT or WebVTT text to WebVTT without styling. durationSec is that of the video. */
export function convertToWebVtt(sourceText, durationSec) {
  const cues = parseCues(sourceText).sort((first, second) => first.startMs - second.startMs);
  if (cues.length === 0) {
    throw new InputError('holds no captions. Export it as SRT or WebVTT, in UTF-8.');
  }
  const durationMs = durationSec * 1000;
  const lateCue = cues.find(({ startMs }) => startMs >= durationMs);
  if (lateCue) {
    throw new InputError(
      `has a caption on line ${lateCue.lineNumber} that starts after the video ends at ${durationSec} s.`,
    );
  }
  const clampedCues = cues.map((cue) => ({ ...cue, endMs: Math.min(cue.endMs, durationMs) }));
  return ['WEBVTT\n', ...clampedCues.map(formatCue)].join('\n');
}
