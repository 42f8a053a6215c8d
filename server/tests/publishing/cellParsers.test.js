import assert from 'node:assert/strict';
import { test } from 'node:test';

import { CONCERN_LABELS } from '@leeway/domain';

import {
  parseBoolean,
  parseChoice,
  parseList,
} from '../../src/publishing/spreadsheets/cellParsers.js';
import { createReferenceIndex } from '../../src/publishing/spreadsheets/createReferenceIndex.js';

const classIndex = createReferenceIndex({
  kind: 'classes',
  labelsById: new Map(
    Object.entries({ pause: 'Pause, then reply', 'rest-1': 'Rest', 'rest-2': 'Rest' }),
  ),
  isComplete: true,
});

function parseConcerns(text) {
  return parseList(text, (item) => parseChoice(item, CONCERN_LABELS));
}

test('parseBoolean reads Yes, TRUE and 1 as true', () => {
  assert.deepEqual(['Yes', 'TRUE', '1'].map(parseBoolean), [true, true, true]);
});

test('parseBoolean reads No, FALSE and 0 as false', () => {
  assert.deepEqual(['No', 'FALSE', '0'].map(parseBoolean), [false, false, false]);
});

test('a list takes ids and labels, separated by commas or semicolons', () => {
  assert.deepEqual(parseConcerns('lowMood, Poor sleep; STRESS;'), [
    'lowMood',
    'poorSleep',
    'stress',
  ]);
});

test('a list reports every unknown item', () => {
  assert.throws(
    () => parseConcerns('Stres, Anger, Insomnia'),
    /"Stres" must be .+ "Insomnia" must be/,
  );
});

test('a class title with a comma stays one item between semicolons', () => {
  const classIds = parseList(
    'Pause, then reply; rest-1, Rest-2',
    classIndex.resolveId,
    classIndex.hasMatch,
  );

  assert.deepEqual(classIds, ['pause', 'rest-1', 'rest-2']);
});

test('a title that two classes share is refused', () => {
  assert.throws(() => classIndex.resolveId('Rest'), {
    message: '"Rest" could be rest-1 or rest-2. Use the id.',
  });
});
