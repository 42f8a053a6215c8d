import { Linking, NativeModules, Platform } from 'react-native';

import { setRegionSettings } from '../support/mocks/expoLocalization';

const DATE = '2026-05-12';
const RECORD_TYPES = ['SleepSession', 'HeartRateVariabilityRmssd', 'RestingHeartRate', 'Steps'];
const METADATA = { dataOrigin: 'com.example.band' };

const nativeModule = {};
let source;
let healthStore;

/** Formats 'HH:mm' in Berlin on DATE as java.time.Instant does; '<' selects the day before. */
function formatInstant(time) {
  const localTime = time.startsWith('<') ? `2026-05-11T${time.slice(1)}` : `${DATE}T${time}`;
  return new Date(`${localTime}+02:00`).toISOString().replace('.000', '');
}

const createInterval = (start, end) => ({
  startTime: formatInstant(start),
  endTime: formatInstant(end),
});

function createSleepRecord(start, end, stages = []) {
  return {
    ...createInterval(start, end),
    endZoneOffset: null,
    stages: stages.map(([stage, ...times]) => ({ stage, ...createInterval(...times) })),
    metadata: METADATA,
  };
}

function createHrvRecord(heartRateVariabilityMillis, time) {
  return {
    time: formatInstant(time),
    zoneOffset: null,
    heartRateVariabilityMillis,
    metadata: METADATA,
  };
}

function assertReadable(recordType) {
  if (!healthStore.isInitialized) {
    throw new Error('CLIENT_NOT_INITIALIZED');
  }
  if (!healthStore.grantedTypes.includes(recordType)) {
    throw new Error('PERMISSION_ERROR');
  }
}

async function listGrantedPermissions() {
  return healthStore.grantedTypes.map((recordType) => ({ accessType: 'read', recordType }));
}

async function readDay(date = DATE) {
  const [healthDay] = await source.readDays(date, date);
  return healthDay;
}

beforeAll(() => {
  // The library selects its native module once, at import.
  NativeModules.HealthConnect = nativeModule;
  const select = jest.spyOn(Platform, 'select').mockImplementation((options) => options.android);
  require('react-native-health-connect');
  select.mockRestore();
  source =
    require('../../src/adapters/health/createHealthConnectSource').createHealthConnectSource();
});

beforeEach(() => {
  setRegionSettings({ timeZone: 'Europe/Berlin' });
  healthStore = {
    sdkStatus: 3,
    isInitialized: false,
    grantedTypes: RECORD_TYPES,
    pages: {},
    stepTotal: 0,
  };
  Object.assign(nativeModule, {
    getSdkStatus: async () => healthStore.sdkStatus,
    async initialize() {
      healthStore.isInitialized = true;
      return true;
    },
    requestPermission: jest.fn(listGrantedPermissions),
    getGrantedPermissions: listGrantedPermissions,
    openHealthConnectSettings: jest.fn(),
    readRecords: jest.fn(async (recordType, { pageToken = '0' }) => {
      assertReadable(recordType);
      return healthStore.pages[recordType]?.[pageToken] ?? { records: [], pageToken: null };
    }),
    aggregateRecord: jest.fn(async ({ recordType }) => {
      assertReadable(recordType);
      return { COUNT_TOTAL: healthStore.stepTotal, dataOrigins: [] };
    }),
  });
});

describe('access', () => {
  test('requestAccess asks to read four record types', async () => {
    expect(await source.requestAccess()).toBe('granted');
    expect(nativeModule.requestPermission).toHaveBeenCalledWith([
      { accessType: 'read', recordType: 'SleepSession' },
      { accessType: 'read', recordType: 'HeartRateVariabilityRmssd' },
      { accessType: 'read', recordType: 'RestingHeartRate' },
      { accessType: 'read', recordType: 'Steps' },
    ]);
  });

  test('requestAccess returns denied when the prompt grants nothing or no longer appears', async () => {
    healthStore.grantedTypes = [];

    expect(await source.requestAccess()).toBe('denied');
  });

  test.each([
    [1, 'unavailable'],
    [2, 'updateRequired'],
  ])('SDK status %i gives %s without a prompt', async (sdkStatus, expected) => {
    healthStore.sdkStatus = sdkStatus;

    expect(await source.requestAccess()).toBe(expected);
    expect(nativeModule.requestPermission).not.toHaveBeenCalled();
  });

  test('readDays reads only the types of a partial grant', async () => {
    healthStore.grantedTypes = ['SleepSession'];
    healthStore.pages.SleepSession = [{ records: [createSleepRecord('<23:00', '07:00')] }];

    expect(await readDay()).toMatchObject({ sleepMin: 480, steps: null });
  });

  test("openSettings opens Health Connect's settings", async () => {
    await source.openSettings();

    expect(nativeModule.openHealthConnectSettings).toHaveBeenCalledTimes(1);
  });

  test('openSettings opens Google Play when Health Connect is missing or outdated', async () => {
    healthStore.sdkStatus = 2;

    await source.openSettings();

    expect(Linking.openURL).toHaveBeenCalledWith(
      'market://details?id=com.google.android.apps.healthdata',
    );
  });
});

describe('sleep', () => {
  test('stages 1, 3 and 7 are not counted as sleep', async () => {
    const record = createSleepRecord('<23:00', '07:00', [
      [7, '<23:00', '<23:30'],
      [4, '<23:30', '03:00'],
      [1, '03:00', '03:10'],
      [3, '03:10', '03:18'],
      [5, '03:18', '07:00'],
    ]);
    healthStore.pages.SleepSession = [{ records: [record] }];

    expect(await readDay()).toMatchObject({ sleepMin: 432, sleepEfficiency: 0.9 });
  });

  test('a record without stages gives its duration and no efficiency', async () => {
    healthStore.pages.SleepSession = [{ records: [createSleepRecord('<23:15', '06:45')] }];

    expect(await readDay()).toMatchObject({ sleepMin: 450, sleepEfficiency: null });
  });

  test('a record from another time zone is dated by its own offset', async () => {
    const record = {
      ...createSleepRecord('<16:00', '<23:00'),
      endZoneOffset: { id: '+09:00', totalSeconds: 32400 },
    };
    healthStore.pages.SleepSession = [{ records: [record] }];

    expect(await readDay()).toMatchObject({ date: DATE, sleepMin: 420, sleepEfficiency: null });
  });
});

describe('heart', () => {
  test('readDays follows the page token past the oldest 1,000 records', async () => {
    healthStore.pages.HeartRateVariabilityRmssd = [
      { records: Array(1000).fill(createHrvRecord(30, '<03:00')), pageToken: '1' },
      { records: [createHrvRecord(48, '03:00')], pageToken: null },
    ];

    expect((await readDay()).hrvMs).toBe(48);
  });

  test('readDays stops at an empty page token', async () => {
    healthStore.grantedTypes = ['HeartRateVariabilityRmssd'];
    healthStore.pages.HeartRateVariabilityRmssd = [
      { records: [createHrvRecord(51, '03:00')], pageToken: '' },
    ];

    expect((await readDay()).hrvMs).toBe(51);
    expect(nativeModule.readRecords).toHaveBeenCalledTimes(1);
  });

  test('readDays returns the resting heart rate', async () => {
    const record = { time: formatInstant('07:00'), beatsPerMinute: 58, metadata: METADATA };
    healthStore.pages.RestingHeartRate = [{ records: [record] }];

    expect((await readDay()).restingHr).toBe(58);
  });

  test('metrics that the store lacks are null', async () => {
    healthStore.stepTotal = 5200;

    expect(await readDay()).toMatchObject({ restingHr: null, hrvMs: null, steps: 5200 });
  });
});

describe('steps', () => {
  test('overlapping records are not summed', async () => {
    const records = [4100, 3900].map((count) => ({ ...createInterval('08:00', '18:00'), count }));
    healthStore.pages.Steps = [{ records }];
    healthStore.stepTotal = 4100;

    expect((await readDay()).steps).toBe(4100);
  });

  test('the grouped aggregate, which can undercount, is not used', async () => {
    nativeModule.aggregateGroupByPeriod = async () => [{ result: { COUNT_TOTAL: 5100 } }];
    healthStore.stepTotal = 6400;

    expect((await readDay()).steps).toBe(6400);
  });

  test('a total of 0 is null', async () => {
    healthStore.pages.SleepSession = [{ records: [createSleepRecord('<23:00', '07:00')] }];

    expect((await readDay()).steps).toBeNull();
  });

  test('a 25-hour date is queried between its local midnights', async () => {
    await readDay('2026-10-25');

    expect(nativeModule.aggregateRecord).toHaveBeenCalledWith({
      recordType: 'Steps',
      timeRangeFilter: {
        operator: 'between',
        startTime: '2026-10-24T22:00:00.000Z',
        endTime: '2026-10-25T23:00:00.000Z',
      },
    });
  });
});
