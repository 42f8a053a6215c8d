import {
  buildHealthDays,
  getDateRangeBounds,
  getNightRangeBounds,
  SCORE_INPUT_DAY_COUNT,
} from '@leeway/domain';
import { millisecondsInSecond, minutesInHour } from 'date-fns/constants';
import { parseISO } from 'date-fns/parseISO';
import { Linking, NativeModules } from 'react-native';

import { getDeviceTimezone } from '../deviceTimezone';

const READ_PERMISSIONS = ['SleepAnalysis', 'HeartRateVariability', 'RestingHeartRate', 'StepCount'];
const HEALTH_APP_URL = 'x-apple-health://';
// HKErrorNoData, with which a statistics query can report a range that has no samples.
const NO_DATA_ERROR_CODE = 'ECOM.APPLE.HEALTHKIT11';
const STAGES_BY_VALUE = {
  INBED: 'inBed',
  AWAKE: 'awake',
  ASLEEP: 'asleep',
  CORE: 'light',
  DEEP: 'deep',
  REM: 'rem',
};

/**
 * Calls react-native-health's native module directly. The package's export copies the module with
 * Object.assign, which drops every method under the New Architecture.
 */
function callHealthKit(methodName, ...parameters) {
  return new Promise((resolve, reject) => {
    NativeModules.AppleHealthKit[methodName](...parameters, (error, result) => {
      if (error) {
        reject(new Error(`HealthKit ${methodName} failed: ${error.message}`, { cause: error }));
      } else {
        resolve(result);
      }
    });
  });
}

/** The module writes offsets as +0200, which Date.parse is not required to accept. */
function normalizeInstant(timestamp) {
  return parseISO(timestamp).toISOString();
}

function convertSleepSamples(samples) {
  return samples
    .filter(({ value }) => value in STAGES_BY_VALUE)
    .map(({ sourceId, value, startDate, endDate }) => ({
      sourceId,
      stage: STAGES_BY_VALUE[value],
      startAt: normalizeInstant(startDate),
      endAt: normalizeInstant(endDate),
    }));
}

function createQueryOptions({ startMs, endMs }) {
  return { startDate: new Date(startMs).toISOString(), endDate: new Date(endMs).toISOString() };
}

/** Depends on app/patches/: unpatched, the library reports a failed step query as an empty one. */
async function readHourlySteps(bounds) {
  const options = { ...createQueryOptions(bounds), period: minutesInHour };
  try {
    return await callHealthKit('getDailyStepCountSamples', options);
  } catch (error) {
    if (error.cause?.code === NO_DATA_ERROR_CODE) {
      return [];
    }
    throw error;
  }
}

async function readSamples(from, to, timezone) {
  const options = createQueryOptions(getNightRangeBounds(from, to, timezone));
  const [sleep, hrv, restingHr, hourlySteps] = await Promise.all([
    callHealthKit('getSleepSamples', options),
    callHealthKit('getHeartRateVariabilitySamples', options),
    callHealthKit('getRestingHeartRateSamples', options),
    readHourlySteps(getDateRangeBounds(from, to, timezone)),
  ]);

  return {
    sleep: convertSleepSamples(sleep),
    steps: hourlySteps.map(({ startDate, value }) => ({ at: normalizeInstant(startDate), value })),
    hrv: hrv.map(({ sourceId, endDate, value: hrvSec }) => ({
      sourceId,
      at: normalizeInstant(endDate),
      value: hrvSec * millisecondsInSecond,
    })),
    restingHr: restingHr.map(({ endDate, value }) => ({ at: normalizeInstant(endDate), value })),
  };
}

/** HealthKit does not disclose a read denial: the queries of a denied type are empty. */
async function getAccess() {
  return (await callHealthKit('isAvailable')) ? 'granted' : 'unavailable';
}

export function createHealthKitSource() {
  return {
    storeName: 'Apple Health',
    settingsHint: 'In Health, tap your picture, then Apps, then Leeway.',
    readableDayCount: SCORE_INPUT_DAY_COUNT,
    getAccess,

    async requestAccess() {
      const access = await getAccess();
      if (access === 'granted') {
        await callHealthKit('initHealthKit', {
          permissions: { read: READ_PERMISSIONS, write: [] },
        });
      }
      return access;
    },

    async readDays(from, to) {
      const timezone = getDeviceTimezone();
      const samples = await readSamples(from, to, timezone);
      return buildHealthDays({ samples, from, to, timezone });
    },

    openSettings: () => Linking.openURL(HEALTH_APP_URL),
  };
}
