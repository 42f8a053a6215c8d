import { MEDIA_URL_PREFIX } from '../media/fileNames.js';

/** The column that supplies each record field whose name differs from it. */
const COLUMNS_BY_FIELD = {
  captionsPath: 'captions',
  classIds: 'classes',
  coachId: 'coach',
  durationSec: 'video',
  isFree: 'free',
  isWithdrawn: 'withdrawn',
  photoUrl: 'photo',
  thumbPath: 'video',
  videoPath: 'video',
};

export function getColumnName(field) {
  return COLUMNS_BY_FIELD[field] ?? field;
}

/** Returns a row's media conversions by column name. A column without one is null or undefined. */
export function getConversions({ photo, video, thumbnail, captions }) {
  return { photo, video: video?.transcoding, thumbnail: thumbnail ?? video?.thumbnail, captions };
}

function buildCoach({ name, specialty, bio, photo }) {
  return { name, specialty, bio, photoUrl: photo && MEDIA_URL_PREFIX + photo.fileName };
}

function buildClass(values) {
  const { video, thumbnail, captions } = getConversions(values);
  return {
    title: values.title,
    coachId: values.coach,
    durationSec: values.video?.durationSec,
    technique: values.technique,
    concerns: values.concerns,
    causes: values.causes,
    videoPath: video?.fileName,
    thumbPath: thumbnail?.fileName,
    captionsPath: captions?.fileName ?? null,
    isFree: values.free,
    isWithdrawn: values.withdrawn,
  };
}

function buildSeries({ title, coach, description, classes, withdrawn }) {
  return { title, coachId: coach, description, classIds: classes, isWithdrawn: withdrawn };
}

const RECORD_BUILDERS = { coaches: buildCoach, classes: buildClass, series: buildSeries };

/** A row whose id has a problem gets a placeholder, so that its other problems can be located. */
export function getRecordId({ values, location }) {
  return values.id ?? `row-${location.rowNumber}-of-${location.fileName}`;
}

/** Returns the input of publishCatalog for the rows of readSpreadsheets. */
export function buildCatalogRecords(rows) {
  const catalog = { coaches: [], classes: [], series: [] };
  for (const row of rows) {
    const { kind, values, keptRecord } = row;
    const fields = keptRecord
      ? { ...keptRecord, isWithdrawn: values.withdrawn }
      : RECORD_BUILDERS[kind](values);
    catalog[kind].push({ ...fields, id: getRecordId(row) });
  }
  return catalog;
}
