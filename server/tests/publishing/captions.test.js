import assert from 'node:assert/strict';
import { test } from 'node:test';

import { convertToWebVtt } from '../../src/publishing/media/captions.js';

const FIRST_CUE = '1\n00:00:01,000 --> 00:00:04,500\nBreathe in for\n4';
const SECOND_CUE = '2\n00:00:05,000 --> 00:00:09,000\nAnd out.';
const SRT = `${FIRST_CUE}\n\n${SECOND_CUE}\n`;
const EXPECTED_WEBVTT =
  'WEBVTT\n\n00:00:01.000 --> 00:00:04.500\nBreathe in for\n4\n\n00:00:05.000 --> 00:00:09.000\nAnd out.\n';

const EQUIVALENT_SOURCES = {
  'clean SRT': SRT,
  'SRT with CRLF and trailing spaces': SRT.replaceAll('\n', ' \r\n'),
  'SRT without blank lines': `${FIRST_CUE}\n${SECOND_CUE}`,
  'SRT without cue numbers': SRT.replace(/^[12]\n/gm, ''),
  'SRT with cues out of order': `${SECOND_CUE}\n\n${FIRST_CUE}`,
  'SRT with styling': SRT.replace('And out.', '{\\an8}<font color="red"><i>And out.</i></font>'),
  'WebVTT with notes, identifiers and settings':
    'WEBVTT\nKind: captions\n\nintro\n00:01.000 --> 00:04.500 line:0\nBreathe in for\n4\n\nNOTE check\nthis\n\n00:05.000 --> 00:09.000\n<v Noor>And out.',
};

for (const [description, sourceText] of Object.entries(EQUIVALENT_SOURCES)) {
  test(`convertToWebVtt returns the same track for ${description}`, () => {
    assert.equal(convertToWebVtt(sourceText, 10), EXPECTED_WEBVTT);
  });
}

test('convertToWebVtt escapes text that WebVTT would read as markup', () => {
  assert.match(
    convertToWebVtt(SRT.replace('And out.', 'In < out & slow'), 10),
    /In &lt; out &amp; slow/,
  );
});

test('convertToWebVtt ends the last cue with the video', () => {
  assert.match(convertToWebVtt(SRT, 8), /00:00:05.000 --> 00:00:08.000/);
});

test('convertToWebVtt names the line of a mistyped timing', () => {
  assert.throws(() => convertToWebVtt(SRT.replace('05,000 -->', '05,000 ->'), 10), /on line 7/);
});

test('convertToWebVtt refuses a cue that ends before it starts', () => {
  assert.throws(
    () => convertToWebVtt(SRT.replace('09,000', '03,000'), 10),
    /line 7 that does not end after it starts/,
  );
});

test('convertToWebVtt refuses timings that start at one hour', () => {
  assert.throws(
    () => convertToWebVtt(SRT.replaceAll('00:00:', '01:00:'), 10),
    /line 2 that starts after the video ends at 10 s/,
  );
});

test('convertToWebVtt refuses text without timings', () => {
  assert.throws(() => convertToWebVtt('Breathe in.\nAnd out.', 10), /holds no captions/);
});
