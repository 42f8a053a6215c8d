import { addDaysToDate } from '../time/localTime.js';

export const NOON = new Date('2026-03-10T12:00:00.000Z');

/** Returns a free class that matches nothing in the Profile of buildRankingInput. */
export function buildClass(id, overrides) {
  return {
    id,
    coachId: 'theo',
    technique: 'meditation',
    concerns: ['anger'],
    causes: ['other'],
    videoPath: `${id}.mp4`,
    isFree: true,
    isWithdrawn: false,
    ...overrides,
  };
}

/** Returns a class that matches only the concern in the Profile of buildRankingInput. */
export function buildStressClass(id, overrides) {
  return buildClass(id, { concerns: ['stress'], ...overrides });
}

export function buildSession(classId, overrides) {
  return {
    classId,
    startedAt: '2026-03-09T12:00:00.000Z',
    localDate: '2026-03-09',
    completed: true,
    moodBefore: null,
    moodAfter: null,
    ...overrides,
  };
}

export function buildCheckIn(at, overrides) {
  return { at, updatedAt: at, mood: 3, stress: 3, source: 'home', ...overrides };
}

/** Returns one HealthDay for each entry of metricsList, on consecutive dates up to lastDate. */
export function buildHealthDaysUntil(lastDate, metricsList) {
  return metricsList.map((metrics, index) => ({
    date: addDaysToDate(lastDate, index + 1 - metricsList.length),
    sleepMin: null,
    sleepEfficiency: null,
    hrvMs: null,
    restingHr: null,
    steps: null,
    ...metrics,
  }));
}

export function buildRankingInput({ profile, ...overrides }) {
  return {
    profile: {
      concerns: ['stress'],
      causes: ['work'],
      coachId: 'maya',
      timezone: 'UTC',
      ...profile,
    },
    checkIns: [],
    sessions: [],
    hasEntitlement: false,
    now: NOON,
    ...overrides,
  };
}
