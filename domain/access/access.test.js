import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getAccessStatus, isClassPlayable } from './access.js';

const ENTITLEMENT = {
  active: true,
  productId: 'leeway.plus.monthly',
  expiresAt: '2027-03-02T00:00:00.000Z',
  checkedAt: '2027-03-01T00:00:00.000Z',
};

test('getAccessStatus returns "active" for 72 hours, even past expiresAt', () => {
  assert.equal(getAccessStatus(ENTITLEMENT, new Date('2027-03-04T00:00:00.000Z')), 'active');
});

test('getAccessStatus returns "unverified" after 72 hours', () => {
  assert.equal(getAccessStatus(ENTITLEMENT, new Date('2027-03-04T00:00:00.001Z')), 'unverified');
});

test('getAccessStatus returns "unverified" for a clock set before checkedAt', () => {
  assert.equal(getAccessStatus(ENTITLEMENT, new Date('2027-02-28T23:00:00.000Z')), 'unverified');
});

test('getAccessStatus returns "none" for an inactive or absent Entitlement', () => {
  const now = new Date(ENTITLEMENT.checkedAt);

  assert.equal(getAccessStatus({ ...ENTITLEMENT, active: false }, now), 'none');
  assert.equal(getAccessStatus(null, now), 'none');
});

test('isClassPlayable requires an Entitlement only for a paid class', () => {
  assert.equal(isClassPlayable({ isFree: true }, false), true);
  assert.equal(isClassPlayable({ isFree: false }, true), true);
  assert.equal(isClassPlayable({ isFree: false }, false), false);
});
