import assert from 'node:assert/strict';
import { test } from 'node:test';

import { TECHNIQUES } from '../catalog/taxonomy.js';
import { orderForBrowsing } from './orderForBrowsing.js';

/** 60 situations in publication order: six consecutive classes share a thumbnail and a technique. */
const CLASSES = Array.from({ length: 360 }, (_, index) => {
  const situationIndex = Math.floor(index / 6);
  return {
    id: index,
    coachId: `coach-${index % 6}`,
    technique: TECHNIQUES[situationIndex % 5],
    thumbPath: `${situationIndex}.webp`,
    videoPath: `${index % 6}-${situationIndex % 10}.mp4`,
  };
});

/** Counts the classes that share field with one of the (windowSize - 1) classes before them. */
function countRepeats(classes, field, windowSize) {
  return classes.filter((videoClass, index) =>
    classes
      .slice(Math.max(0, index - windowSize + 1), index)
      .some((other) => other[field] === videoClass[field]),
  ).length;
}

test('every class appears exactly once', () => {
  const sortedById = orderForBrowsing(CLASSES).sort((first, second) => first.id - second.id);

  assert.deepEqual(sortedById, CLASSES);
});

const WINDOW_SIZE_BY_FIELD = { coachId: 2, technique: 2, thumbPath: 8, videoPath: 8 };

for (const [field, windowSize] of Object.entries(WINDOW_SIZE_BY_FIELD)) {
  test(`${windowSize} consecutive classes repeat no ${field} while alternatives remain`, () => {
    const leadingClasses = orderForBrowsing(CLASSES).slice(0, 340);

    assert.equal(countRepeats(leadingClasses, field, windowSize), 0);
  });
}

test('a catalog that is one fifth free has more than that share in its first quarter', () => {
  const classes = CLASSES.map((videoClass) => ({ ...videoClass, isFree: videoClass.id % 5 === 0 }));

  const freeCount = orderForBrowsing(classes)
    .slice(0, 90)
    .filter(({ isFree }) => isFree).length;

  assert.ok(freeCount >= 27, `freeCount must be at least 27 of 90, received ${freeCount}`);
});

test('adjacent classes of a single coach differ in video while alternatives remain', () => {
  const classes = CLASSES.slice(0, 60).map((videoClass, index) => ({
    ...videoClass,
    coachId: 'maya',
    videoPath: `${index % 2}.mp4`,
  }));

  assert.equal(countRepeats(orderForBrowsing(classes), 'videoPath', 2), 0);
});
