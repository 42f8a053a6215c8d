import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getCaptionText } from './cues.js';

const CUES = [
  { startSec: 0, endSec: 4, text: 'Breathe in.' },
  { startSec: 4, endSec: 10, text: 'Breathe out.' },
  { startSec: 8, endSec: 10, text: '[Soft tone]' },
  { startSec: 12, endSec: 15, text: 'Rest.' },
];

test('a position on a boundary belongs to the later cue', () => {
  assert.equal(getCaptionText(CUES, 4), 'Breathe out.');
});

test('a position between cues has no caption', () => {
  assert.equal(getCaptionText(CUES, 11), null);
});

test('overlapping cues are joined by a line break', () => {
  assert.equal(getCaptionText(CUES, 9), 'Breathe out.\n[Soft tone]');
});
