import assert from 'node:assert/strict';
import { test } from 'node:test';

import { planClasses } from './planClasses.js';
import { selectExercise } from './selectExercise.js';

const CLASS_PLANS = planClasses();

function selectExerciseId(coachId, concern, traits) {
  return selectExercise({
    situation: { id: 'example', concern, traits },
    coachId,
    earlierClasses: [],
  }).id;
}

function listActions(isSituationIncluded) {
  return CLASS_PLANS.filter(({ situation }) => isSituationIncluded(situation))
    .flatMap(({ exercise }) => exercise.steps)
    .map(({ action }) => action);
}

test('no panic class has a breath hold', () => {
  const actions = listActions(({ concern }) => concern === 'panic');

  assert.equal(actions.includes('hold'), false);
});

test('no class for a public place asks the member to hum', () => {
  const actions = listActions(({ traits }) => traits.includes('public'));

  assert.equal(actions.includes('hum'), false);
});

test('no anger class has a brisk movement', () => {
  const actions = listActions(({ concern }) => concern === 'anger');

  assert.deepEqual(
    actions.filter((action) => ['march', 'shakeOut'].includes(action)),
    [],
  );
});

test('selectExercise prefers an exercise written for a trait of the situation', () => {
  assert.equal(selectExerciseId('theo', 'anger', ['reply']), 'pause');
});

test('selectExercise skips an exercise that a trait excludes', () => {
  assert.equal(selectExerciseId('ruth', 'panic', []), 'belly');
  assert.equal(selectExerciseId('ruth', 'panic', ['bodyWorry']), 'object');
});

test('selectExercise names the coach and the situation when nothing suits', () => {
  assert.throws(() => selectExerciseId('theo', 'poorSleep', ['unwell', 'fright']), {
    message: 'coach "theo" has no exercise that suits situation "example"',
  });
});
