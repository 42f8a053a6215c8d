import { Linking, NativeModules } from 'react-native';

import { createHealthKitSource } from '../../src/adapters/health/createHealthKitSource';
import { setRegionSettings } from '../support/mocks/expoLocalization';

const DATE = '2026-05-12';
const source = createHealthKitSource();

/** Formats 'HH:mm' on DATE as the native module does; a leading '<' selects the day before. */
function formatTimestamp(time) {
  return time.startsWith('<')
    ? `2026-05-11T${time.slice(1)}:00.000+0200`
    : `${DATE}T${time}:00.000+0200`;
}

function createSample(value, start, end = start) {
  return {
    id: `${value}-${start}`,
    value,
    startDate: formatTimestamp(start),
    endDate: formatTimestamp(end),
    sourceId: 'com.apple.health.watch',
    sourceName: 'Watch',
  };
}

function createStepBucket(value, start, quantities = [value]) {
  return {
    value,
    startDate: formatTimestamp(start),
    metadata: quantities.map((quantity) => ({ quantity })),
  };
}

function mockNativeMethod(methodName, result, error = null) {
  const method = jest.fn((...parameters) => parameters.at(-1)(error, result));
  // Under the New Architecture, a legacy module's methods are on its prototype.
  Object.getPrototypeOf(NativeModules.AppleHealthKit)[methodName] = method;
  return method;
}

async function readDay(date = DATE) {
  const [healthDay] = await source.readDays(date, date);
  return healthDay;
}

beforeEach(() => {
  setRegionSettings({ timeZone: 'Europe/Berlin' });
  NativeModules.AppleHealthKit = Object.create({});
  mockNativeMethod('isAvailable', true);
  mockNativeMethod('getSleepSamples', []);
  mockNativeMethod('getDailyStepCountSamples', []);
  mockNativeMethod('getHeartRateVariabilitySamples', []);
  mockNativeMethod('getRestingHeartRateSamples', []);
});

test('requestAccess asks to read four types and to write none', async () => {
  const initHealthKit = mockNativeMethod('initHealthKit', true);

  expect(await source.requestAccess()).toBe('granted');
  expect(initHealthKit.mock.calls[0][0].permissions).toEqual({
    read: ['SleepAnalysis', 'HeartRateVariability', 'RestingHeartRate', 'StepCount'],
    write: [],
  });
});

test('requestAccess returns unavailable on a device without HealthKit', async () => {
  mockNativeMethod('isAvailable', false);

  expect(await source.requestAccess()).toBe('unavailable');
});

test('openSettings opens the Health app', async () => {
  await source.openSettings();

  expect(Linking.openURL).toHaveBeenCalledWith('x-apple-health://');
});

test('readDays maps every sleep value, and does not count UNKNOWN as sleep', async () => {
  mockNativeMethod('getSleepSamples', [
    createSample('UNKNOWN', '06:30', '07:00'),
    createSample('ASLEEP', '05:00', '06:30'),
    createSample('REM', '03:30', '05:00'),
    createSample('AWAKE', '03:00', '03:30'),
    createSample('DEEP', '01:00', '03:00'),
    createSample('CORE', '00:00', '01:00'),
    createSample('INBED', '<23:00', '07:00'),
  ]);

  expect(await readDay()).toMatchObject({ sleepMin: 360, sleepEfficiency: 0.75 });
});

test('readDays queries sleep from local midnight of the day before', async () => {
  const getSleepSamples = mockNativeMethod('getSleepSamples', []);

  await readDay();

  expect(getSleepSamples.mock.calls[0][0].startDate).toBe('2026-05-10T22:00:00.000Z');
});

test('readDays converts HRV from seconds to milliseconds', async () => {
  mockNativeMethod('getSleepSamples', [createSample('CORE', '<23:00', '07:00')]);
  mockNativeMethod('getHeartRateVariabilitySamples', [
    createSample(0.071, '05:00'),
    createSample(0.044, '03:00'),
    createSample(0.038, '<23:30'),
  ]);

  expect((await readDay()).hrvMs).toBe(44);
});

test('readDays returns the resting heart rate in beats per minute', async () => {
  mockNativeMethod('getRestingHeartRateSamples', [createSample(58, '00:01', '18:00')]);

  expect((await readDay()).restingHr).toBe(58);
});

test("readDays uses a bucket's deduplicated value instead of summing its sources", async () => {
  mockNativeMethod('getDailyStepCountSamples', [
    createStepBucket(899.7, '17:00'),
    createStepBucket(3100.4, '09:00', [3000, 2800]),
  ]);

  expect((await readDay()).steps).toBe(4000);
});

test('readDays sums the hourly buckets of a date', async () => {
  mockNativeMethod('getDailyStepCountSamples', [
    createStepBucket(700, '19:00'),
    createStepBucket(2500, '12:00'),
    createStepBucket(1300, '08:00'),
  ]);

  expect((await readDay()).steps).toBe(4500);
});

test('readDays counts steps from local midnight instead of UTC midnight', async () => {
  const getSteps = mockNativeMethod('getDailyStepCountSamples', [
    createStepBucket(3000, '13:00'),
    createStepBucket(800, '00:00'),
  ]);

  expect((await readDay()).steps).toBe(3800);
  expect(getSteps.mock.calls[0][0].startDate).toBe('2026-05-11T22:00:00.000Z');
});

test('readDays counts the last hour of a 25-hour date', async () => {
  const getSteps = mockNativeMethod('getDailyStepCountSamples', [
    { value: 600, startDate: '2026-10-25T23:00:00.000+0100' },
    { value: 2000, startDate: '2026-10-25T10:00:00.000+0100' },
  ]);

  expect((await readDay('2026-10-25')).steps).toBe(2600);
  expect(getSteps.mock.calls[0][0]).toMatchObject({
    startDate: '2026-10-24T22:00:00.000Z',
    endDate: '2026-10-25T23:00:00.000Z',
  });
});

test('readDays returns no days when every query is empty, as after a denial', async () => {
  expect(await source.readDays('2026-05-01', DATE)).toEqual([]);
});

test('readDays returns the other metrics when the step query reports HKErrorNoData', async () => {
  mockNativeMethod('getSleepSamples', [createSample('CORE', '<23:00', '07:00')]);
  mockNativeMethod('getDailyStepCountSamples', undefined, {
    code: 'ECOM.APPLE.HEALTHKIT11',
    message: 'No data available for the specified predicate.',
  });

  expect(await readDay()).toMatchObject({ sleepMin: 480, steps: null });
});

test.each([
  'getSleepSamples',
  'getHeartRateVariabilitySamples',
  'getRestingHeartRateSamples',
  'getDailyStepCountSamples',
])('readDays rejects when only %s finds the store locked', async (methodName) => {
  mockNativeMethod(methodName, undefined, {
    code: 'ECOM.APPLE.HEALTHKIT6',
    message: 'Protected health data is inaccessible',
  });

  await expect(readDay()).rejects.toThrow(
    `HealthKit ${methodName} failed: Protected health data is inaccessible`,
  );
});
