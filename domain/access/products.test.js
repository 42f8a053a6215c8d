import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getAnnualSavingPercent } from './products.js';

test('getAnnualSavingPercent rounds 49.9 down, so that it never overstates', () => {
  assert.equal(getAnnualSavingPercent({ monthlyPrice: 7.99, annualPrice: 47.99 }), 49);
});

test('getAnnualSavingPercent returns 0 when the annual plan costs more', () => {
  assert.equal(getAnnualSavingPercent({ monthlyPrice: 5, annualPrice: 70 }), 0);
});
