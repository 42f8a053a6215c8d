import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import fc from 'fast-check';

import { DEFAULT_REMINDERS } from '../profile/defaultReminders.js';
import { buildRankingInput, buildStressClass } from '../tests/builders.js';
import { getElapsedReminders, planReminders } from './planReminders.js';
import { getReminderId } from './slots.js';

function createPlan({ now, timezone = 'Europe/London', reminders, previousPlan = [], ...input }) {
  return planReminders(
    buildRankingInput({
      classes: [buildStressClass('pause')],
      profile: { timezone, reminders: { ...DEFAULT_REMINDERS, ...reminders } },
      elapsedReminders: getElapsedReminders(previousPlan, new Date(now)),
      now: new Date(now),
      ...input,
    }),
  );
}

function listValues(plan, slot, key) {
  return plan.filter((reminder) => reminder.slot === slot).map((reminder) => reminder[key]);
}

const EARLY_MORNING = '2027-01-11T06:00Z';

describe('planReminders times', () => {
  test('the plan has 42 reminders after the morning time has passed', () => {
    assert.equal(createPlan({ now: '2027-01-11T10:00Z' }).length, 42);
  });

  test('a slot whose time has passed starts on the next date', () => {
    const [first] = createPlan({ now: '2027-01-11T07:30Z' });

    assert.deepEqual(first, {
      slot: 'morning',
      date: '2027-01-12',
      at: '2027-01-12T07:30:00.000Z',
      classId: 'pause',
    });
  });

  test('a disabled slot has no reminders', () => {
    const plan = createPlan({ now: EARLY_MORNING, reminders: { eveningOn: false } });

    assert.deepEqual([...new Set(plan.map(({ slot }) => slot))], ['morning', 'day']);
  });

  test('a fired reminder that is moved later does not fire again that day', () => {
    const previousPlan = createPlan({ now: EARLY_MORNING });

    const plan = createPlan({
      now: '2027-01-11T08:00Z',
      reminders: { morning: '09:00' },
      previousPlan,
    });

    assert.equal(plan[0].at, '2027-01-12T09:00:00.000Z');
  });

  test('a pending reminder that is moved later fires that day', () => {
    const previousPlan = createPlan({ now: EARLY_MORNING });

    const plan = createPlan({
      now: '2027-01-11T07:00Z',
      reminders: { morning: '09:00' },
      previousPlan,
    });

    assert.equal(plan[0].at, '2027-01-11T09:00:00.000Z');
  });

  test('a day time inside quiet hours has no reminders', () => {
    const plan = createPlan({ now: EARLY_MORNING, reminders: { day: '03:00' } });

    assert.deepEqual(listValues(plan, 'day', 'at'), []);
  });

  test('a night shift keeps its day reminder at 01:00', () => {
    const reminders = { morning: '19:00', day: '01:00', evening: '09:00' };

    const plan = createPlan({ now: EARLY_MORNING, reminders });

    assert.equal(listValues(plan, 'day', 'at')[0], '2027-01-12T01:00:00.000Z');
  });
});

describe('planReminders across DST and time zones', () => {
  const reminders = { morning: '09:00' };

  test('a 09:00 reminder stays at 09:00 when DST starts', () => {
    const [before, after] = createPlan({ now: '2027-03-27T06:00Z', reminders });

    assert.deepEqual(
      [before.at, after.at],
      ['2027-03-27T09:00:00.000Z', '2027-03-28T08:00:00.000Z'],
    );
  });

  test('a 09:00 reminder stays at 09:00 when DST ends', () => {
    const [before, after] = createPlan({ now: '2027-10-30T06:00Z', reminders });

    assert.deepEqual(
      [before.at, after.at],
      ['2027-10-30T08:00:00.000Z', '2027-10-31T09:00:00.000Z'],
    );
  });

  for (const [slot, times] of [
    ['morning', { morning: '01:30' }],
    ['day', { morning: '19:00', day: '01:30', evening: '09:00' }],
    ['evening', { evening: '01:30' }],
  ]) {
    test(`the ${slot} reminder fires at 02:00 on the date when DST skips its 01:30`, () => {
      const plan = createPlan({ now: '2027-03-27T06:00Z', reminders: times });

      assert.deepEqual(listValues(plan, slot, 'at').slice(0, 2), [
        '2027-03-28T01:00:00.000Z',
        '2027-03-29T00:30:00.000Z',
      ]);
    });
  }

  test('a replan in the hour before a skipped time keeps its reminder', () => {
    const [first] = createPlan({ now: '2027-03-28T00:45Z', reminders: { morning: '01:30' } });

    assert.equal(first.at, '2027-03-28T01:00:00.000Z');
  });

  test('a time that DST repeats fires once', () => {
    const plan = createPlan({ now: '2027-10-30T06:00Z', reminders: { evening: '01:30' } });

    assert.deepEqual(listValues(plan, 'evening', 'date').slice(0, 2), ['2027-10-31', '2027-11-01']);
  });

  test('a pending reminder moves to 09:00 in the new time zone', () => {
    const previousPlan = createPlan({ now: EARLY_MORNING, reminders });
    const timezone = 'America/New_York';

    const [first] = createPlan({ now: '2027-01-11T08:00Z', timezone, reminders, previousPlan });

    assert.equal(first.at, '2027-01-11T14:00:00.000Z');
  });

  test('a fired reminder does not fire again that day in the new time zone', () => {
    const previousPlan = createPlan({ now: EARLY_MORNING, reminders });
    const timezone = 'America/New_York';

    const [first] = createPlan({ now: '2027-01-11T12:00Z', timezone, reminders, previousPlan });

    assert.equal(first.at, '2027-01-12T14:00:00.000Z');
  });
});

describe('planReminders classes', () => {
  const coachClass = buildStressClass('coach', { coachId: 'maya' });
  const sleepClass = buildStressClass('sleep', { technique: 'sleep' });

  test('each slot ranks classes for its own time of day', () => {
    const plan = createPlan({ now: EARLY_MORNING, classes: [coachClass, sleepClass] });

    const classIds = plan.filter(({ date }) => date === '2027-01-11').map(({ classId }) => classId);
    assert.deepEqual(classIds, ['coach', 'coach', 'sleep']);
  });

  test('the 14 days of a slot have different classes', () => {
    const classes = Array.from({ length: 20 }, (_, index) => buildStressClass(`class-${index}`));

    const plan = createPlan({ now: EARLY_MORNING, classes });

    assert.equal(new Set(listValues(plan, 'day', 'classId')).size, 14);
  });

  test('a free member gets no locked class', () => {
    const classes = [{ ...coachClass, isFree: false }, sleepClass];

    const plan = createPlan({ now: EARLY_MORNING, classes });

    assert.deepEqual([...new Set(plan.map(({ classId }) => classId))], ['sleep']);
  });

  test('an empty catalog gives an empty plan', () => {
    assert.deepEqual(createPlan({ now: EARLY_MORNING, classes: [] }), []);
  });
});

describe('planReminders properties', () => {
  const TIMEZONES = [
    'America/New_York',
    'America/Santiago',
    'Asia/Kathmandu',
    'Australia/Lord_Howe',
    'Europe/London',
    'Pacific/Kiritimati',
    'Pacific/Pago_Pago',
  ];
  const timeArbitrary = fc
    .integer({ min: 0, max: 1439 })
    .map((minuteOfDay) => new Date(minuteOfDay * millisecondsInMinute).toISOString().slice(11, 16));
  const settingsArbitrary = fc.record({
    timezone: fc.constantFrom(...TIMEZONES),
    reminders: fc.record({ morning: timeArbitrary, day: timeArbitrary, evening: timeArbitrary }),
  });
  const nowArbitrary = fc.integer({ min: Date.UTC(2027, 0, 1), max: Date.UTC(2028, 0, 1) });

  /** When DST skips the evening time, quiet hours begin at the transition instead. */
  function isDstTransition(at, timeZone) {
    const formatOffset = (instantMs) =>
      new Date(instantMs)
        .toLocaleString('en-GB', { timeZone, timeZoneName: 'longOffset' })
        .split('GMT')[1];
    return formatOffset(Date.parse(at)) !== formatOffset(Date.parse(at) - 1);
  }

  test('no reminder is inside quiet hours', () => {
    const property = fc.property(nowArbitrary, settingsArbitrary, (now, settings) => {
      const { morning, evening } = settings.reminders;
      const formatter = new Intl.DateTimeFormat('en-GB', {
        timeStyle: 'short',
        timeZone: settings.timezone,
      });

      const quietReminders = createPlan({ now, ...settings })
        .filter(({ at }) => {
          const time = formatter.format(new Date(at));
          return evening > morning
            ? time > evening || time < morning
            : time > evening && time < morning;
        })
        .filter(({ at }) => !isDstTransition(at, settings.timezone));

      assert.deepEqual(quietReminders, []);
    });
    fc.assert(property, { seed: 20270111, numRuns: 200 });
  });

  test('no sequence of replans gives two reminders for one slot and date', () => {
    const delayArbitrary = fc.integer({ min: 0, max: 20 * millisecondsInHour });
    const stepsArbitrary = fc.array(fc.tuple(delayArbitrary, settingsArbitrary), { minLength: 2 });
    const property = fc.property(nowArbitrary, stepsArbitrary, (startTime, steps) => {
      const firedReminders = [];
      let storedPlan = [];
      let pendingReminders = [];
      let now = startTime;
      for (const [delayMs, settings] of steps) {
        now += delayMs;
        firedReminders.push(...pendingReminders.filter(({ at }) => Date.parse(at) <= now));
        pendingReminders = createPlan({ now, ...settings, previousPlan: storedPlan });
        storedPlan = [...getElapsedReminders(storedPlan, new Date(now)), ...pendingReminders];
      }

      const reminderIds = [...firedReminders, ...pendingReminders].map(getReminderId);
      assert.equal(new Set(reminderIds).size, reminderIds.length);
    });
    fc.assert(property, { seed: 20270112, numRuns: 60 });
  });
});
