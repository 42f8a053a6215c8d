import { randomUUID } from 'node:crypto';

import { DEFAULT_REMINDERS } from '@leeway/domain';

const SERIES_CLASS_IDS = Array.from({ length: 8 }, (_, index) => `class-${index + 1}`);

export function buildCoach(overrides) {
  return {
    id: 'maya',
    name: 'Maya',
    specialty: 'Breathwork',
    bio: 'Maya keeps things slow and simple.',
    photoUrl: '/media/maya.0123456789ab.webp',
    ...overrides,
  };
}

export function buildClass({ id = 'class-1', ...overrides } = {}) {
  return {
    id,
    title: `Title of ${id}`,
    coachId: 'maya',
    durationSec: 30,
    technique: 'breathwork',
    concerns: ['stress'],
    causes: ['work'],
    videoPath: `${id}.0123456789ab.mp4`,
    thumbPath: `${id}.0123456789ab.webp`,
    captionsPath: `${id}.0123456789ab.vtt`,
    isFree: true,
    isWithdrawn: false,
    ...overrides,
  };
}

/** Returns class-1 to class-<classCount>. */
export function buildClasses(classCount) {
  return Array.from({ length: classCount }, (_, index) => buildClass({ id: `class-${index + 1}` }));
}

export function buildSeries({ classIds = SERIES_CLASS_IDS, ...overrides } = {}) {
  return {
    id: 'series-1',
    title: 'Eight calmer days',
    description: 'One short class a day.',
    coachId: 'maya',
    days: classIds.length,
    classIds,
    isWithdrawn: false,
    ...overrides,
  };
}

/** Returns one coach, ten free classes, and one series of the first eight. */
export function buildCatalog(overrides) {
  return {
    coaches: [buildCoach()],
    classes: buildClasses(10),
    series: [buildSeries()],
    ...overrides,
  };
}

export function buildProfile(overrides) {
  return {
    concerns: ['stress', 'poorSleep'],
    causes: ['work'],
    coachId: 'maya',
    timezone: 'Europe/London',
    reminders: DEFAULT_REMINDERS,
    healthConnected: false,
    pushToken: null,
    updatedAt: '2026-03-02T09:00:00.000Z',
    ...overrides,
  };
}

export function buildCheckIn(overrides) {
  return {
    id: randomUUID(),
    at: '2026-03-02T09:00:00.000Z',
    localDate: '2026-03-02',
    mood: 3,
    stress: 4,
    source: 'home',
    updatedAt: '2026-03-02T09:00:00.000Z',
    ...overrides,
  };
}

export function buildSession(overrides) {
  return {
    id: randomUUID(),
    classId: 'class-1',
    startedAt: '2026-03-02T09:00:00.000Z',
    localDate: '2026-03-02',
    watchedSec: 25,
    completed: true,
    moodBefore: 2,
    moodAfter: 4,
    updatedAt: '2026-03-02T09:00:30.000Z',
    ...overrides,
  };
}

export function buildSeriesProgress(overrides) {
  return {
    seriesId: 'series-1',
    startedAt: '2026-03-02T09:00:00.000Z',
    completedDays: [1],
    state: 'active',
    lastCompletedDate: '2026-03-02',
    updatedAt: '2026-03-02T09:00:30.000Z',
    ...overrides,
  };
}
