import { buildHealthDays, getNightRangeBounds, listDayBounds } from '@leeway/domain';
import { secondsInMinute } from 'date-fns/constants';
import { Linking } from 'react-native';
import {
  aggregateRecord,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  readRecords,
  requestPermission,
  SdkAvailabilityStatus,
  SleepStageType,
} from 'react-native-health-connect';

import { getDeviceTimezone } from '../deviceTimezone';

const RECORD_TYPES = ['SleepSession', 'HeartRateVariabilityRmssd', 'RestingHeartRate', 'Steps'];
const PLAY_STORE_URL = 'market://details?id=com.google.android.apps.healthdata';

// Health Connect serves only the 30 days before the grant, and queries start a day early.
const READABLE_DAY_COUNT = 28;

// Android's STAGE_TYPE_AWAKE_IN_BED, which SleepStageType omits.
const AWAKE_IN_BED_STAGE_TYPE = 7;
const STAGES_BY_TYPE = {
  [SleepStageType.AWAKE]: 'awake',
  [SleepStageType.OUT_OF_BED]: 'awake',
  [AWAKE_IN_BED_STAGE_TYPE]: 'awake',
  [SleepStageType.SLEEPING]: 'asleep',
  [SleepStageType.LIGHT]: 'light',
  [SleepStageType.DEEP]: 'deep',
  [SleepStageType.REM]: 'rem',
};

/** Returns the access that a missing or outdated Health Connect implies, or null if it is ready. */
async function getProviderProblem() {
  switch (await getSdkStatus()) {
    case SdkAvailabilityStatus.SDK_AVAILABLE:
      return null;
    case SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED:
      return 'updateRequired';
    default:
      return 'unavailable';
  }
}

async function getGrantedRecordTypes() {
  await initialize();
  const permissions = await getGrantedPermissions();
  return RECORD_TYPES.filter((type) => permissions.some(({ recordType }) => recordType === type));
}

/** A partial grant counts as granted, because the score is re-weighted over what is present. */
async function getAccess() {
  const providerProblem = await getProviderProblem();
  if (providerProblem) {
    return providerProblem;
  }
  return (await getGrantedRecordTypes()).length > 0 ? 'granted' : 'denied';
}

function createTimeRangeFilter({ startMs, endMs }) {
  return {
    operator: 'between',
    startTime: new Date(startMs).toISOString(),
    endTime: new Date(endMs).toISOString(),
  };
}

async function readAllRecords(recordType, bounds) {
  const timeRangeFilter = createTimeRangeFilter(bounds);
  let page = await readRecords(recordType, { timeRangeFilter });
  const records = [...page.records];
  // The last page's token is null or an empty string.
  while (page.pageToken) {
    page = await readRecords(recordType, { timeRangeFilter, pageToken: page.pageToken });
    records.push(...page.records);
  }
  return records;
}

/** Step records overlap, and grouped aggregates can undercount, so each day has its own query. */
async function readStepTotal(dayBounds) {
  const timeRangeFilter = createTimeRangeFilter(dayBounds);
  const { COUNT_TOTAL } = await aggregateRecord({ recordType: 'Steps', timeRangeFilter });
  return { at: timeRangeFilter.startTime, value: COUNT_TOTAL };
}

function convertSleepRecord({ startTime, endTime, endZoneOffset, stages, metadata }) {
  const recordFields = {
    sourceId: metadata.dataOrigin,
    utcOffsetMin: endZoneOffset ? endZoneOffset.totalSeconds / secondsInMinute : null,
  };
  const stageSamples = stages
    .filter(({ stage }) => stage in STAGES_BY_TYPE)
    .map((interval) => ({
      ...recordFields,
      stage: STAGES_BY_TYPE[interval.stage],
      startAt: interval.startTime,
      endAt: interval.endTime,
    }));
  return [{ ...recordFields, stage: 'inBed', startAt: startTime, endAt: endTime }, ...stageSamples];
}

async function readSamples(from, to, timezone) {
  // Reading a type that was not granted rejects with PERMISSION_ERROR.
  const grantedTypes = await getGrantedRecordTypes();
  const bounds = getNightRangeBounds(from, to, timezone);
  const readGrantedRecords = (type) =>
    grantedTypes.includes(type) ? readAllRecords(type, bounds) : [];
  const stepDays = grantedTypes.includes('Steps') ? listDayBounds(from, to, timezone) : [];

  const [sleep, hrv, restingHr, steps] = await Promise.all([
    readGrantedRecords('SleepSession'),
    readGrantedRecords('HeartRateVariabilityRmssd'),
    readGrantedRecords('RestingHeartRate'),
    Promise.all(stepDays.map(readStepTotal)),
  ]);

  return {
    sleep: sleep.flatMap(convertSleepRecord),
    steps,
    hrv: hrv.map(({ metadata, time, heartRateVariabilityMillis }) => ({
      sourceId: metadata.dataOrigin,
      at: time,
      value: heartRateVariabilityMillis,
    })),
    restingHr: restingHr.map(({ time, beatsPerMinute }) => ({ at: time, value: beatsPerMinute })),
  };
}

export function createHealthConnectSource() {
  return {
    storeName: 'Health Connect',
    settingsHint: 'In Health Connect, tap App permissions, then Leeway.',
    readableDayCount: READABLE_DAY_COUNT,
    getAccess,

    async requestAccess() {
      if ((await getProviderProblem()) === null) {
        await initialize();
        await requestPermission(
          RECORD_TYPES.map((recordType) => ({ accessType: 'read', recordType })),
        );
      }
      return getAccess();
    },

    async readDays(from, to) {
      const timezone = getDeviceTimezone();
      const samples = await readSamples(from, to, timezone);
      return buildHealthDays({ samples, from, to, timezone });
    },

    async openSettings() {
      // The settings intent throws natively when Health Connect is not installed.
      if ((await getProviderProblem()) === null) {
        openHealthConnectSettings();
      } else {
        await Linking.openURL(PLAY_STORE_URL);
      }
    },
  };
}
