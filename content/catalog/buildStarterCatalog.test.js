import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';

import { CAUSES, CONCERNS, recommendClasses, TECHNIQUES } from '@leeway/domain';

import { buildStarterCatalog } from './buildStarterCatalog.js';

const catalog = await buildStarterCatalog();
const { coaches, classes, series } = catalog;
const classesById = new Map(classes.map((videoClass) => [videoClass.id, videoClass]));
const freeClasses = classes.filter(({ isFree }) => isFree);
const paidClasses = classes.filter(({ isFree }) => !isFree);

function collectValues(records, field) {
  return new Set(records.flatMap((record) => record[field]));
}

/** Returns the values that equal one of the precedingCount values before them. */
function findRepeats(values, precedingCount) {
  return values.filter((value, index) =>
    values.slice(Math.max(0, index - precedingCount), index).includes(value),
  );
}

for (const field of ['id', 'title']) {
  test(`each of the 1,080 classes has its own ${field}`, () => {
    assert.equal(collectValues(classes, field).size, 1080);
  });
}

test('a title joins 4-7-8 with non-breaking hyphens', () => {
  assert.equal(
    classesById.get('lightsout-maya').title,
    'Just after lights out: 4\u20117\u20118 breathing',
  );
});

test('the classes use all 60 videos', () => {
  assert.equal(collectValues(classes, 'videoPath').size, 60);
});

test('every class lasts 20 to 120 s', () => {
  assert.deepEqual(
    classes.filter(({ durationSec }) => durationSec < 20 || durationSec > 120),
    [],
  );
});

test('the videos last 45 s on average', () => {
  const durationsByVideo = new Map(
    classes.map(({ videoPath, durationSec }) => [videoPath, durationSec]),
  );
  const totalSec = [...durationsByVideo.values()].reduce((total, value) => total + value);

  assert.equal(Math.round(totalSec / durationsByVideo.size), 45);
});

test('30% to 37% of the classes are free', () => {
  const freeRatio = freeClasses.length / classes.length;

  assert.ok(freeRatio >= 0.3 && freeRatio <= 0.37, `freeRatio is ${freeRatio}`);
});

test('every panic class is free', () => {
  assert.equal(collectValues(paidClasses, 'concerns').has('panic'), false);
});

test('every concern, technique and coach has a free class', () => {
  assert.deepEqual(collectValues(freeClasses, 'concerns'), new Set(CONCERNS));
  assert.deepEqual(collectValues(freeClasses, 'technique'), new Set(TECHNIQUES));
  assert.deepEqual(collectValues(freeClasses, 'coachId'), collectValues(coaches, 'id'));
});

test('no paid class shares a video with a free class', () => {
  const freeVideoPaths = collectValues(freeClasses, 'videoPath');

  assert.deepEqual(
    paidClasses.filter(({ videoPath }) => freeVideoPaths.has(videoPath)),
    [],
  );
});

test('sleep classes, and no others, have night thumbnails', () => {
  assert.deepEqual(
    classes.filter(({ thumbPath }) => thumbPath.startsWith('night-')),
    classes.filter(({ technique }) => technique === 'sleep'),
  );
});

test('no thumbnail repeats within 24 classes in catalog order', () => {
  const thumbPaths = classes.map(({ thumbPath }) => thumbPath);

  assert.deepEqual(findRepeats(thumbPaths, 24), []);
});

test('no thumbnail repeats among the classes of one coach', () => {
  for (const coach of coaches) {
    const coachClasses = classes.filter(({ coachId }) => coachId === coach.id);

    assert.equal(collectValues(coachClasses, 'thumbPath').size, 180);
  }
});

test('the 18 series last from 8 to 30 days', () => {
  const dayCounts = series.map(({ days }) => days);

  assert.equal(dayCounts.length, 18);
  assert.equal(Math.min(...dayCounts), 8);
  assert.equal(Math.max(...dayCounts), 30);
});

test('no series repeats a video within 7 days', () => {
  for (const { id, classIds } of series) {
    const videoPaths = classIds.map((classId) => classesById.get(classId).videoPath);

    assert.deepEqual(findRepeats(videoPaths, 7), [], `series "${id}" repeats a video`);
  }
});

test('the first day of every series is led by its own coach', () => {
  for (const { coachId, classIds } of series) {
    assert.equal(classesById.get(classIds[0]).coachId, coachId);
  }
});

test('the catalog compresses to under 80 kB', () => {
  const byteCount = gzipSync(JSON.stringify(catalog)).length;

  assert.ok(byteCount < 80_000, `byteCount is ${byteCount}`);
});

for (const hasEntitlement of [false, true]) {
  test(`every concern, cause and coach gets three matching recommendations when hasEntitlement is ${hasEntitlement}`, () => {
    const profiles = CONCERNS.flatMap((concern) =>
      CAUSES.flatMap((cause) =>
        coaches.map(({ id }) => ({
          concerns: [concern],
          causes: [cause],
          coachId: id,
          timezone: 'UTC',
        })),
      ),
    );
    const now = new Date('2027-03-01T21:00:00Z');

    for (const profile of profiles) {
      const recommendations = recommendClasses({
        classes,
        profile,
        checkIns: [],
        sessions: [],
        hasEntitlement,
        now,
      });

      assert.deepEqual(
        recommendations.map(({ videoClass }) => videoClass.concerns),
        [profile.concerns, profile.concerns, profile.concerns],
      );
    }
  });
}
