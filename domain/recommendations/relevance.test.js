import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildCheckIn, buildClass, buildRankingInput } from '../tests/builders.js';
import { getMemberNeeds, getPoints } from './relevance.js';

const EVENING = new Date('2026-03-10T20:00:00.000Z');

function getClassPoints(classFields, input = {}) {
  return getPoints(buildClass('class', classFields), getMemberNeeds(buildRankingInput(input)));
}

test('each matching concern gives 3 points', () => {
  const concerns = ['stress', 'burnout'];

  assert.equal(getClassPoints({ concerns }, { profile: { concerns } }), 6);
});

test('each matching cause gives 2 points', () => {
  const causes = ['work', 'money'];

  assert.equal(getClassPoints({ causes }, { profile: { causes } }), 4);
});

test('the chosen coach gives 1 point', () => {
  assert.equal(getClassPoints({ coachId: 'maya' }), 1);
});

for (const [description, classFields] of [
  ['breathwork', { technique: 'breathwork' }],
  ['a panic class', { concerns: ['panic'] }],
  ['breathwork for panic', { technique: 'breathwork', concerns: ['panic'] }],
]) {
  test(`stress 4 gives ${description} 2 points`, () => {
    const checkIns = [buildCheckIn('2026-03-10T00:00:00.000Z', { stress: 4 })];

    assert.equal(getClassPoints(classFields, { checkIns }), 2);
  });
}

test('high stress from more than 12 hours ago gives no points', () => {
  const checkIns = [buildCheckIn('2026-03-09T23:59:00.000Z', { stress: 5 })];

  assert.equal(getClassPoints({ technique: 'breathwork' }, { checkIns }), 0);
});

test('high stress followed by stress 3 gives no points', () => {
  const checkIns = [
    buildCheckIn('2026-03-10T11:00:00.000Z', { stress: 3 }),
    buildCheckIn('2026-03-10T09:00:00.000Z', { stress: 5 }),
  ];

  assert.equal(getClassPoints({ technique: 'breathwork' }, { checkIns }), 0);
});

for (const [description, classFields] of [
  ['technique sleep', { technique: 'sleep' }],
  ['concern poorSleep', { concerns: ['poorSleep'] }],
  ['both together', { technique: 'sleep', concerns: ['poorSleep'] }],
]) {
  test(`the evening gives ${description} 2 points`, () => {
    assert.equal(getClassPoints(classFields, { now: EVENING }), 2);
  });
}

test("the evening is judged in the Profile's time zone", () => {
  const input = { now: EVENING, profile: { timezone: 'America/Los_Angeles' } };

  assert.equal(getClassPoints({ technique: 'sleep' }, input), 0);
});
