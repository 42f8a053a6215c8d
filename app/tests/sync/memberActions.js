// A model of what a member does, and of the server data that must result, for faultSequences.test.js.
import * as fc from 'fast-check';

import { submitCheckIn } from '../../src/store/checkIns/thunks';
import { toggleFavourite } from '../../src/store/favourites/thunks';
import { updateProfile } from '../../src/store/profile/thunks';
import { activateSeries } from '../../src/store/seriesProgress/thunks';
import { saveSession } from '../../src/store/sessions/thunks';
import { playClassThroughStore } from '../support/store';

/** The lists hold sorted strings, so that the order of arrival does not matter. */
export function createExpectedData() {
  return { concerns: ['stress'], checkIns: [], sessions: [], favourites: [], completedDays: [] };
}

export function summarizeServerData({ profile, checkIns, sessions, favourites, seriesProgress }) {
  return {
    concerns: profile.concerns,
    checkIns: checkIns.map(({ source, mood }) => `${source} ${mood}`).sort(),
    sessions: sessions.map((row) => `${row.classId} ${row.watchedSec} ${row.moodAfter}`).sort(),
    favourites: favourites.map(({ classId }) => classId).sort(),
    completedDays: seriesProgress[0]?.completedDays ?? [],
  };
}

// A sequence lasts less than 30 minutes, so each Home check-in overwrites the previous one.
function checkInOnHome(store, expected, { mood }) {
  store.dispatch(submitCheckIn({ mood, stress: 3, source: 'home' }));
  const otherCheckIns = expected.checkIns.filter((summary) => !summary.startsWith('home'));
  expected.checkIns = [...otherCheckIns, `home ${mood}`].sort();
}

function playClassAndAnswer(store, expected, { classId, watchedSec, mood }) {
  const session = playClassThroughStore(store, classId, watchedSec);
  store.dispatch(saveSession({ ...session, moodAfter: mood }));
  store.dispatch(submitCheckIn({ mood, stress: 3, source: 'postClass' }));
  expected.sessions = [...expected.sessions, `${classId} ${watchedSec} ${mood}`].sort();
  expected.checkIns = [...expected.checkIns, `postClass ${mood}`].sort();
}

function toggleClassFavourite(store, expected, { classId }) {
  store.dispatch(toggleFavourite(classId));
  expected.favourites = expected.favourites.includes(classId)
    ? expected.favourites.filter((id) => id !== classId)
    : [...expected.favourites, classId].sort();
}

function changeConcern(store, expected, { concern }) {
  store.dispatch(updateProfile({ concerns: [concern] }));
  expected.concerns = [concern];
}

function completeSeriesDay(store, expected) {
  const dayNumber = expected.completedDays.length + 1;
  store.dispatch(activateSeries('focus'));
  playClassThroughStore(store, `focus-${dayNumber}`);
  expected.sessions = [...expected.sessions, `focus-${dayNumber} 30 null`].sort();
  expected.completedDays.push(dayNumber);
}

export const memberActionArbitrary = fc.record({
  applyAction: fc.constantFrom(
    checkInOnHome,
    playClassAndAnswer,
    toggleClassFavourite,
    changeConcern,
    completeSeriesDay,
  ),
  values: fc.record({
    mood: fc.integer({ min: 1, max: 5 }),
    watchedSec: fc.integer({ min: 1, max: 30 }),
    classId: fc.constantFrom('meeting', 'cafe'),
    concern: fc.constantFrom('anger', 'panic', 'burnout'),
  }),
});
