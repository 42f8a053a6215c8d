import assert from 'node:assert/strict';
import { test } from 'node:test';

import { orderByRelevance } from './orderByRelevance.js';

/** Each id is '<video>-<concern>'. */
function orderIds(ids, concerns) {
  const classes = ids.map((id) => {
    const [videoPath, concern] = id.split('-');
    return { id, videoPath, concerns: [concern] };
  });
  return orderByRelevance(classes, concerns).map(({ id }) => id);
}

test('a class for a chosen concern comes first', () => {
  assert.deepEqual(orderIds(['a-anger', 'b-stress'], ['stress']), ['b-stress', 'a-anger']);
});

test('every video appears once before any video repeats', () => {
  assert.deepEqual(orderIds(['a-stress', 'a-panic', 'b-anger'], ['stress', 'panic']), [
    'a-stress',
    'b-anger',
    'a-panic',
  ]);
});
