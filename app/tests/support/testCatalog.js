const CONTENT_HASH = '0123456789ab';
const CAPTIONS_PATH = `captions.${CONTENT_HASH}.vtt`;

const CAPTIONS = `WEBVTT

00:00.000 --> 00:05.000
Breathe in slowly.

00:05.000 --> 00:30.000
Now let it go.
`;

function buildCoach([id, name, specialty]) {
  const bio = `${name} keeps things slow and simple.`;
  return { id, name, specialty, bio, photoUrl: `/media/${id}.${CONTENT_HASH}.webp` };
}

function buildClass([id, title, coachId, technique, concern, cause], isFree) {
  return {
    id,
    title,
    coachId,
    technique,
    concerns: [concern],
    causes: [cause],
    isFree,
    durationSec: 30,
    videoPath: `${id}.${CONTENT_HASH}.mp4`,
    thumbPath: `${id}.${CONTENT_HASH}.webp`,
    captionsPath: CAPTIONS_PATH,
    isWithdrawn: false,
  };
}

function buildSeries(id, title, coachId, classes) {
  const classIds = classes.map((videoClass) => videoClass.id);
  const description = 'One short class a day.';
  return { id, title, coachId, description, days: classIds.length, classIds, isWithdrawn: false };
}

const coaches = [
  ['maya', 'Maya', 'Breathwork'],
  ['theo', 'Theo', 'Clear thinking'],
].map(buildCoach);

const freeClasses = [
  ['meeting', 'Before a hard meeting', 'maya', 'breathwork', 'stress', 'work'],
  ['awake', 'Awake at night', 'maya', 'sleep', 'poorSleep', 'other'],
  ['panic', 'When panic rises', 'theo', 'meditation', 'panic', 'health'],
  ['cafe', 'Alone in a café', 'theo', 'cbt', 'loneliness', 'social'],
].map((row) => buildClass(row, true));

const paidClasses = [
  ['deadline', 'With a deadline close', 'theo', 'movement', 'stress', 'work'],
  ['bill', 'After opening a bill', 'maya', 'cbt', 'stress', 'money'],
].map((row) => buildClass(row, false));

const seriesClasses = [1, 2, 3, 4, 5, 6, 7, 8].map((day) =>
  buildClass(
    [`focus-${day}`, `Focus step ${day}`, 'maya', 'meditation', 'lackOfFocus', 'other'],
    false,
  ),
);

/** The catalog that the test server publishes. Every class lasts 30 s. */
export const TEST_CATALOG = {
  coaches,
  classes: [...freeClasses, ...paidClasses, ...seriesClasses],
  series: [
    buildSeries('focus', 'Eight days of focus', 'maya', seriesClasses),
    buildSeries('calm', 'A calmer week', 'theo', [
      ...paidClasses,
      ...freeClasses,
      ...seriesClasses.slice(5),
    ]),
  ],
};

export const TEST_MEDIA_FILES = {
  [CAPTIONS_PATH]: CAPTIONS,
  ...Object.fromEntries(TEST_CATALOG.classes.map(({ videoPath }) => [videoPath, 'video bytes'])),
};
