import assert from 'node:assert/strict';
import { test } from 'node:test';

import { CONCERNS, TECHNIQUES } from '@leeway/domain';

import { COACHES } from './coaches.js';
import { EXERCISES } from './exercises/index.js';
import { TRAIT_DESCRIPTIONS } from './traits.js';

const STEPS = EXERCISES.flatMap(({ steps }) => steps);

function findExerciseIds(predicate) {
  return EXERCISES.filter(predicate).map(({ id }) => id);
}

function hasCaption({ steps }, pattern) {
  return steps.some(({ caption = '' }) => pattern.test(caption));
}

function hasBreathHold({ steps }) {
  return steps.some(({ action }) => action === 'hold');
}

test('each of the six coaches has ten exercises', () => {
  const counts = COACHES.map(({ id }) => findExerciseIds(({ coachId }) => coachId === id).length);

  assert.deepEqual(counts, [10, 10, 10, 10, 10, 10]);
});

test('the exercises cover all five techniques', () => {
  assert.deepEqual(new Set(EXERCISES.map(({ technique }) => technique)), new Set(TECHNIQUES));
});

test('every coach has at least two exercises for every concern', () => {
  for (const coach of COACHES) {
    for (const concern of CONCERNS) {
      const ids = findExerciseIds(
        ({ coachId, concerns }) => coachId === coach.id && concerns.includes(concern),
      );

      assert.ok(ids.length >= 2, `${coach.id} has ${ids.length} for ${concern}`);
    }
  }
});

test('every exercise starts after a greeting of at most 3 s', () => {
  assert.deepEqual(
    findExerciseIds(({ steps: [first] }) => first.action !== 'greet' || first.durationSec > 3),
    [],
  );
});

test('every exercise ends with a close step', () => {
  assert.deepEqual(
    findExerciseIds(({ steps }) => steps.at(-1).action !== 'close'),
    [],
  );
});

test('drawn text stays within 22 characters a cue, 40 a hint and 60 a card', () => {
  const overflowingSteps = STEPS.filter(
    ({ cue, hint, card }) => cue.length > 22 || hint.length > 40 || card?.text.length > 60,
  );

  assert.deepEqual(overflowingSteps, []);
});

test('every exercise for poor sleep has the night scene', () => {
  assert.deepEqual(
    findExerciseIds(({ concerns, scene }) => concerns.includes('poorSleep') && scene !== 'night'),
    [],
  );
});

test('an exercise with a breath hold opens by offering to skip it', () => {
  const exercises = EXERCISES.filter(hasBreathHold);

  assert.equal(exercises.length, 2);
  for (const { steps } of exercises) {
    assert.match(steps[0].hint, /skip the holds/i);
    assert.match(steps[1].caption, /skip the holds/i);
  }
});

test('every breathwork, meditation and sleep exercise offers open eyes', () => {
  const ids = findExerciseIds(
    (exercise) =>
      ['breathwork', 'meditation', 'sleep'].includes(exercise.technique) &&
      !hasCaption(exercise, /eyes (stay softly )?open|open eyes/i),
  );

  assert.deepEqual(ids, []);
});

test('exercises use only defined traits', () => {
  const traits = EXERCISES.flatMap((exercise) => [
    ...exercise.requiredTraits,
    ...exercise.excludedTraits,
  ]);

  assert.deepEqual(new Set(traits), new Set(Object.keys(TRAIT_DESCRIPTIONS)));
});
