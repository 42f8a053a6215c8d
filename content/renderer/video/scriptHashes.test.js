import assert from 'node:assert/strict';
import { test } from 'node:test';

import { EXERCISES } from '../../library/exercises/index.js';
import { hashScript, readScriptHashes } from './scriptHashes.js';

function hashScriptWithStep(step) {
  return hashScript({ ...EXERCISES[0], steps: [step] });
}

test('every committed video was rendered from its current script', async () => {
  const hashesById = await readScriptHashes();

  const staleIds = EXERCISES.filter(
    (exercise) => hashesById[exercise.id] !== hashScript(exercise),
  ).map(({ id }) => id);

  assert.deepEqual(staleIds, [], `Run: npm run content:render -- ${staleIds.join(' ')}`);
});

test('a changed cue changes the hash of a script', () => {
  assert.notEqual(hashScriptWithStep({ cue: 'In' }), hashScriptWithStep({ cue: 'Out' }));
});

test('a changed caption keeps the hash of a script', () => {
  assert.equal(hashScriptWithStep({ caption: 'In' }), hashScriptWithStep({ caption: 'Out' }));
});
