import assert from 'node:assert/strict';
import { test } from 'node:test';

import { CAUSES, CONCERNS } from '@leeway/domain';

import { SITUATIONS } from './situations/index.js';
import { TRAIT_DESCRIPTIONS } from './traits.js';

for (const field of ['id', 'title', 'opening', 'closing']) {
  test(`each of the 180 situations has its own ${field}`, () => {
    assert.equal(new Set(SITUATIONS.map((situation) => situation[field])).size, 180);
  });
}

test('every concern and cause pair has at least two situations', () => {
  for (const concern of CONCERNS) {
    for (const cause of CAUSES) {
      const matches = SITUATIONS.filter(
        (situation) => situation.concern === concern && situation.cause === cause,
      );

      assert.ok(matches.length >= 2, `${concern} and ${cause} have ${matches.length}`);
    }
  }
});

test('situations use only defined traits', () => {
  const traits = SITUATIONS.flatMap((situation) => situation.traits);

  assert.deepEqual(new Set(traits), new Set(Object.keys(TRAIT_DESCRIPTIONS)));
});
