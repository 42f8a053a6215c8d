import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import {
  getWatchedSec,
  INITIAL_WATCH_PROGRESS,
  recordPlaybackPosition,
  recordSeek,
} from './watchedRanges.js';

/** Seeks to the start of each [startSec, endSec] interval and plays it in 0.25 s steps. */
function playIntervals(...intervals) {
  let progress = INITIAL_WATCH_PROGRESS;
  for (const [startSec, endSec] of intervals) {
    progress = recordSeek(progress, startSec);
    for (let positionSec = startSec; positionSec <= endSec; positionSec += 0.25) {
      progress = recordPlaybackPosition(progress, positionSec);
    }
  }
  return progress;
}

test('continuous playback counts every second', () => {
  assert.equal(getWatchedSec(playIntervals([0, 25])), 25);
});

test('a forward seek adds nothing', () => {
  assert.equal(getWatchedSec(playIntervals([0, 2], [29, 30])), 3);
});

test('repeated one-second seeks add nothing', () => {
  assert.equal(getWatchedSec(playIntervals([1, 1], [2, 2], [3, 3])), 0);
});

test('a replayed interval counts once', () => {
  assert.equal(getWatchedSec(playIntervals([0, 10], [0, 10], [5, 12])), 12);
});

test('an unannounced position jump adds nothing', () => {
  assert.equal(getWatchedSec(recordPlaybackPosition(playIntervals([0, 4]), 20)), 4);
});

test('a partly played second is not counted', () => {
  assert.equal(getWatchedSec(playIntervals([0, 23.75])), 23);
});

test('a video that ends at 29.97 s counts as 30 s', () => {
  assert.equal(getWatchedSec(recordPlaybackPosition(playIntervals([0, 29.75]), 29.97)), 30);
});

test('a NaN position is ignored', () => {
  const progress = playIntervals([0, 4]);

  assert.equal(recordPlaybackPosition(progress, NaN), progress);
});

test('watchedSec equals the size of the set of played seconds for any intervals', () => {
  const interval = fc
    .tuple(fc.nat(60), fc.nat(20))
    .map(([startSec, lengthSec]) => [startSec, startSec + lengthSec]);

  fc.assert(
    fc.property(fc.array(interval), (intervals) => {
      const playedSeconds = intervals.flatMap(([startSec, endSec]) =>
        Array.from({ length: endSec - startSec }, (_, offset) => startSec + offset),
      );

      assert.equal(getWatchedSec(playIntervals(...intervals)), new Set(playedSeconds).size);
    }),
    { seed: 1 },
  );
});
