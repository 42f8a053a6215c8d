import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildClass, buildSession } from '../tests/builders.js';
import { getMoodChangeByTechnique } from './moodChange.js';

const classes = [
  buildClass('cbt', { technique: 'cbt' }),
  buildClass('sleep', { technique: 'sleep' }),
];

function buildSessions(classId, moodsAfter, moodBefore = 3) {
  return moodsAfter.map((moodAfter) => buildSession(classId, { moodBefore, moodAfter }));
}

test('techniques are listed with their average change, the largest first', () => {
  const sessions = [...buildSessions('sleep', [2, 2, 2]), ...buildSessions('cbt', [4, 5, 5, 4])];

  assert.deepEqual(getMoodChangeByTechnique({ sessions, classes }), [
    { technique: 'cbt', averageChange: 1.5, answerCount: 4 },
    { technique: 'sleep', averageChange: -1, answerCount: 3 },
  ]);
});

test('a technique with two answers is omitted', () => {
  assert.deepEqual(
    getMoodChangeByTechnique({ sessions: buildSessions('cbt', [4, 5]), classes }),
    [],
  );
});

test('a Session without both moods is not an answer', () => {
  const sessions = [...buildSessions('cbt', [4, 5, null]), ...buildSessions('cbt', [4], null)];

  assert.deepEqual(getMoodChangeByTechnique({ sessions, classes }), []);
});
