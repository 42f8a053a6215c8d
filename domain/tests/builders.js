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
