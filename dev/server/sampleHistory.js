import { randomUUID } from 'node:crypto';

import { addDaysToDate, getLocalDate, TECHNIQUES } from '@leeway/domain';

// One digit per day, oldest first and ending yesterday. "-" is a day without the app.
const MOOD_BY_DAY = '2232-23322-33243-3324-33432334';
const STRESS_BY_DAY = '5444-43454-34424-3342-33234322';

const MOOD_CHANGES_BY_TECHNIQUE = {
  breathwork: [2, 1, 1],
  meditation: [1, 0, 1],
  cbt: [0, 1, 0],
  movement: [1, 1, 1],
  sleep: [1, 0, 0],
};
const COMPLETED_SERIES_DAYS = [1, 2, 3];
const FAVOURITE_COUNT = 3;

/** A date and time without an offset is read in this machine's zone, which the profile also has. */
function getInstant(localDate, timeOfDay) {
  return new Date(`${localDate}T${timeOfDay}`).toISOString();
}

function listActiveDays(today) {
  return [...MOOD_BY_DAY]
    .map((mood, dayIndex) => ({
      localDate: addDaysToDate(today, dayIndex - MOOD_BY_DAY.length),
      minute: 10 + ((dayIndex * 17) % 45),
      mood: Number(mood),
      stress: Number(STRESS_BY_DAY[dayIndex]),
    }))
    .filter(({ mood }) => !Number.isNaN(mood));
}

/** Rotates through the techniques, so that each has enough answers for "What helps you". */
function selectClasses(classes, count) {
  return Array.from({ length: count }, (_, index) => {
    const technique = TECHNIQUES[index % TECHNIQUES.length];
    const matches = classes.filter((videoClass) => videoClass.technique === technique);
    const candidates = matches.length > 0 ? matches : classes;
    return candidates[index % candidates.length];
  });
}

/** Returns a Home check-in and the class that followed it a minute later. */
function buildDayRecords({ localDate, minute, mood, stress }, videoClass, dayIndex) {
  const hour = videoClass.technique === 'sleep' ? '22' : '08';
  const at = getInstant(localDate, `${hour}:${minute}`);
  const startedAt = getInstant(localDate, `${hour}:${minute + 1}`);
  const moodChanges = MOOD_CHANGES_BY_TECHNIQUE[videoClass.technique];
  return {
    checkIn: { id: randomUUID(), at, localDate, mood, stress, source: 'home', updatedAt: at },
    session: {
      id: randomUUID(),
      classId: videoClass.id,
      startedAt,
      localDate,
      watchedSec: videoClass.durationSec,
      completed: true,
      moodBefore: mood,
      moodAfter: Math.min(5, mood + moodChanges[dayIndex % moodChanges.length]),
      updatedAt: startedAt,
    },
  };
}

function buildSeriesProgress(series, sessions) {
  return {
    seriesId: series.id,
    startedAt: sessions.at(-COMPLETED_SERIES_DAYS.length).startedAt,
    completedDays: COMPLETED_SERIES_DAYS,
    state: 'active',
    lastCompletedDate: sessions.at(-1).localDate,
    updatedAt: sessions.at(-1).updatedAt,
  };
}

/** Returns 30 days of check-ins and Sessions, of which the last three begin the first series. */
export function buildSampleHistory({ catalog, profile, now }) {
  const days = listActiveDays(getLocalDate(now, profile.timezone));
  const [series] = catalog.series;
  const relevantClasses = catalog.classes.filter(({ concerns }) =>
    concerns.some((concern) => profile.concerns.includes(concern)),
  );
  const playedClasses = [
    ...selectClasses(relevantClasses, days.length - COMPLETED_SERIES_DAYS.length),
    ...COMPLETED_SERIES_DAYS.map((dayNumber) =>
      catalog.classes.find(({ id }) => id === series.classIds[dayNumber - 1]),
    ),
  ];

  const records = days.map((day, index) => buildDayRecords(day, playedClasses[index], index));
  const sessions = records.map(({ session }) => session);
  return {
    checkIns: records.map(({ checkIn }) => checkIn),
    sessions,
    favourites: sessions
      .slice(0, FAVOURITE_COUNT)
      .map(({ classId, startedAt }) => ({ classId, addedAt: startedAt })),
    seriesProgress: [buildSeriesProgress(series, sessions)],
  };
}
