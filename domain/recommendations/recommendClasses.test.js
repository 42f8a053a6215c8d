import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  buildCheckIn,
  buildClass,
  buildRankingInput,
  buildSession,
  buildStressClass,
} from '../tests/builders.js';
import { getBestSleepClass, rankPlayableClasses, recommendClasses } from './recommendClasses.js';

function buildStressClasses(count, overrides) {
  return Array.from({ length: count }, (_, index) => buildStressClass(`tie-${index}`, overrides));
}

function getRecommendedIds(input) {
  return recommendClasses(buildRankingInput(input)).map(({ videoClass }) => videoClass.id);
}

function getRankedIds(input) {
  return rankPlayableClasses({ ...buildRankingInput(input), count: 14 }).map(({ id }) => id);
}

function buildHelpfulSessions(classId) {
  return Array(3).fill(buildSession(classId, { completed: false, moodBefore: 2, moodAfter: 4 }));
}

const LOCKED_CLASSES = buildStressClasses(3, { causes: ['work'], isFree: false });

test('the three classes with the most points are recommended in order', () => {
  const classes = [
    buildStressClass('concern'),
    buildStressClass('coach', { coachId: 'maya' }),
    buildStressClass('both', { coachId: 'maya', causes: ['work'] }),
    buildStressClass('cause', { causes: ['work'] }),
  ];

  assert.deepEqual(getRecommendedIds({ classes }), ['both', 'cause', 'coach']);
});

test('a recommendation lists its reasons', () => {
  const classes = [buildStressClass('class', { coachId: 'maya', causes: ['money', 'work'] })];

  const [{ reasons }] = recommendClasses(buildRankingInput({ classes }));

  assert.deepEqual(reasons, [
    { type: 'concern', value: 'stress' },
    { type: 'cause', value: 'work' },
    { type: 'coach' },
  ]);
});

test('a chosen concern outranks both bonuses on a stressed evening', () => {
  const classes = [
    buildClass('bonuses', { technique: 'breathwork', concerns: ['poorSleep'] }),
    buildStressClass('concern'),
  ];
  const checkIns = [buildCheckIn('2026-03-10T21:00:00.000Z', { stress: 5 })];
  const now = new Date('2026-03-10T21:05:00.000Z');

  assert.deepEqual(getRecommendedIds({ classes, checkIns, now }), ['concern', 'bonuses']);
});

test('a playable class wins a tie', () => {
  const classes = [...buildStressClasses(20, { isFree: false }), buildStressClass('free')];

  assert.equal(getRecommendedIds({ classes })[0], 'free');
});

test('the technique that helps the member wins a tie', () => {
  const classes = [...buildStressClasses(20), buildStressClass('cbt', { technique: 'cbt' })];

  assert.equal(getRecommendedIds({ classes, sessions: buildHelpfulSessions('cbt') })[0], 'cbt');
});

test('playability breaks a tie before the technique that helps', () => {
  const classes = [
    ...buildStressClasses(2),
    buildStressClass('cbt', { technique: 'cbt', isFree: false }),
  ];

  assert.equal(getRecommendedIds({ classes, sessions: buildHelpfulSessions('cbt') })[2], 'cbt');
});

test('by day, a class of technique sleep loses a tie', () => {
  const classes = [...buildStressClasses(20, { technique: 'sleep' }), buildStressClass('awake')];

  assert.equal(getRecommendedIds({ classes })[0], 'awake');
});

test('ties keep their order through a day', () => {
  const classes = buildStressClasses(50);

  assert.deepEqual(
    getRecommendedIds({ classes, now: new Date('2026-03-10T00:00:00.000Z') }),
    getRecommendedIds({ classes, now: new Date('2026-03-10T23:59:00.000Z') }),
  );
});

test('ties have a different order on each of 14 days', () => {
  const classes = buildStressClasses(50);

  const orders = Array.from({ length: 14 }, (_, dayIndex) =>
    getRecommendedIds({ classes, now: new Date(Date.UTC(2026, 2, 1 + dayIndex)) }).join(),
  );

  assert.equal(new Set(orders).size, 14);
});

test('a video completed in the last 7 days excludes every class that uses it', () => {
  const classes = [
    buildStressClass('completed', { videoPath: 'same.mp4' }),
    buildStressClass('same-video', { videoPath: 'same.mp4' }),
    buildStressClass('other'),
  ];

  assert.deepEqual(getRecommendedIds({ classes, sessions: [buildSession('completed')] }), [
    'other',
  ]);
});

for (const [description, sessionFields] of [
  ['completed more than 7 days ago', { startedAt: '2026-03-03T11:59:00.000Z' }],
  ['played but not completed', { completed: false }],
]) {
  test(`a class ${description} is recommended again`, () => {
    const classes = [buildStressClass('played'), buildClass('other')];
    const sessions = [buildSession('played', sessionFields)];

    assert.deepEqual(getRecommendedIds({ classes, sessions }), ['played', 'other']);
  });
}

test('of two classes with one video, only the better is recommended', () => {
  const classes = [
    buildStressClass('worse', { videoPath: 'same.mp4' }),
    buildStressClass('better', { videoPath: 'same.mp4', causes: ['work'] }),
    buildClass('other'),
  ];

  assert.deepEqual(getRecommendedIds({ classes }), ['better', 'other']);
});

test('a withdrawn class is never recommended', () => {
  const classes = [buildStressClass('withdrawn', { isWithdrawn: true })];

  assert.deepEqual(getRecommendedIds({ classes }), []);
});

test('when the best three are locked, the best playable match takes the first position', () => {
  const classes = [...LOCKED_CLASSES, buildClass('unrelated'), buildStressClass('free')];

  const ids = getRecommendedIds({ classes });

  assert.equal(ids[0], 'free');
  assert.equal(ids.length, 3);
});

test('when the best three are locked, a playable match completed this week is offered', () => {
  const classes = [...LOCKED_CLASSES, buildClass('unrelated'), buildStressClass('free')];

  assert.equal(getRecommendedIds({ classes, sessions: [buildSession('free')] })[0], 'free');
});

test('a subscriber gets the best three, whether free or paid', () => {
  const classes = [...LOCKED_CLASSES, buildStressClass('free')];

  const ids = getRecommendedIds({ classes, hasEntitlement: true });

  assert.deepEqual(ids.sort(), ['tie-0', 'tie-1', 'tie-2']);
});

test('rankPlayableClasses omits locked classes', () => {
  const classes = [...LOCKED_CLASSES, buildStressClass('free')];

  assert.deepEqual(getRankedIds({ classes }), ['free']);
});

test('rankPlayableClasses lists a repetition after a new class', () => {
  const classes = [buildStressClass('completed', { causes: ['work'] }), buildStressClass('new')];
  const sessions = [buildSession('completed')];

  assert.deepEqual(getRankedIds({ classes, sessions }), ['new', 'completed']);
});

test('getBestSleepClass prefers a playable class of technique sleep', () => {
  const classes = [
    buildStressClass('locked', { technique: 'sleep', isFree: false }),
    buildClass('bright', { concerns: ['stress', 'poorSleep'] }),
    buildClass('dark', { technique: 'sleep' }),
  ];

  assert.equal(getBestSleepClass(buildRankingInput({ classes })).id, 'dark');
});

test('getBestSleepClass returns null without a playable sleep class', () => {
  assert.equal(getBestSleepClass(buildRankingInput({ classes: [buildClass('other')] })), null);
});
