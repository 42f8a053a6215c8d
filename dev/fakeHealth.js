import { addDaysToDate, SCORE_INPUT_DAY_COUNT } from '@leeway/domain';

const HISTORY_DAY_COUNT = 42;
const DAYS_AGO_WITHOUT_DATA = new Set([4, 16, 17, 33]);
const DAYS_AGO_WITHOUT_WEARABLE = new Set([10, 24]);

const NO_WEARABLE_METRICS = { sleepEfficiency: null, hrvMs: null, restingHr: null };

function createWearableDay(date, daysAgo) {
  return {
    date,
    sleepMin: Math.round(430 - daysAgo + 40 * Math.sin(daysAgo * 1.7)),
    sleepEfficiency: Math.round(89 + 5 * Math.cos(daysAgo * 1.1)) / 100,
    hrvMs: Math.round(48 - daysAgo / 7 + 7 * Math.cos(daysAgo * 0.9)),
    restingHr: Math.round(59 - 3 * Math.cos(daysAgo * 0.9)),
    steps: Math.round(6240 + 2600 * Math.sin(daysAgo * 2.3)),
  };
}

function createSixWeeks(today) {
  return Array.from({ length: HISTORY_DAY_COUNT }, (_, index) => HISTORY_DAY_COUNT - 1 - index)
    .filter((daysAgo) => !DAYS_AGO_WITHOUT_DATA.has(daysAgo))
    .map((daysAgo) => {
      const day = createWearableDay(addDaysToDate(today, -daysAgo), daysAgo);
      return DAYS_AGO_WITHOUT_WEARABLE.has(daysAgo) ? { ...day, ...NO_WEARABLE_METRICS } : day;
    });
}

/** Each dataset maps today's date (YYYY-MM-DD) to the HealthDay records in the store. */
const DATASETS = {
  sixWeeks: createSixWeeks,
  // Scores sleep 97, activity 50, no stress and a total of 78.
  fixedDay: (date) => [
    { date, sleepMin: 480, sleepEfficiency: 0.9, hrvMs: null, restingHr: null, steps: 4000 },
  ],
  phoneOnly: (today) => createSixWeeks(today).map((day) => ({ ...day, ...NO_WEARABLE_METRICS })),
  empty: () => [],
};

/** Returns a HealthSource that serves generated days, with controls for tests and the preview. */
export function createFakeHealth() {
  const state = { access: 'granted', datasetName: 'sixWeeks', isLocked: false };
  let createDays = DATASETS[state.datasetName];
  let settingsOpenCount = 0;

  return {
    storeName: 'Apple Health',
    settingsHint: 'In Health, tap your picture, then Apps, then Leeway.',
    readableDayCount: SCORE_INPUT_DAY_COUNT,
    requestAccess: async () => state.access,
    getAccess: async () => state.access,
    async readDays(from, to) {
      if (state.isLocked) {
        throw new Error('The health store is inaccessible while the device is locked');
      }
      const days = state.access === 'granted' ? createDays(to) : [];
      return days.filter(({ date }) => date >= from && date <= to);
    },
    async openSettings() {
      settingsOpenCount += 1;
    },

    getState: () => ({ ...state, settingsOpenCount }),
    /** access is 'granted', 'denied', 'updateRequired' or 'unavailable'. */
    setAccess(access) {
      state.access = access;
    },
    setDataset(datasetName) {
      state.datasetName = datasetName;
      createDays = DATASETS[datasetName];
    },
    setDays(healthDays) {
      state.datasetName = null;
      createDays = () => healthDays;
    },
    setLocked(isLocked) {
      state.isLocked = isLocked;
    },
  };
}
