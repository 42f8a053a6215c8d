import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getCrisisLine } from './crisisLines.js';

test('a listed region has a name, a number and a tel URL of digits', () => {
  assert.deepEqual(getCrisisLine('GB'), {
    name: 'Samaritans',
    phoneNumber: '116 123',
    url: 'tel:116123',
  });
});

test('a leading zero stays in the tel URL', () => {
  assert.equal(getCrisisLine('ES').url, 'tel:024');
});

test('the region code is compared without case', () => {
  assert.equal(getCrisisLine('us').phoneNumber, '988');
});

test('an unlisted region has no crisis line', () => {
  assert.equal(getCrisisLine('AQ'), null);
});

test('a null region has no crisis line', () => {
  assert.equal(getCrisisLine(null), null);
});
