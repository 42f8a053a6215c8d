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

function buildCoach({ id, name, specialty, bio, photo }) {
  return { id, name, specialty, bio, photoUrl: photo && `/media/${photo.fileName}` };
}

function buildClass(values) {
  const { video, thumbnail, captions } = getConversions(values);
  return {
    id: values.id,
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

function buildSeries({ id, title, coach, description, classes, withdrawn }) {
  return { id, title, coachId: coach, description, classIds: classes, isWithdrawn: withdrawn };
}

const RECORD_BUILDERS = { coaches: buildCoach, classes: buildClass, series: buildSeries };

/** Returns the input of publishCatalog for the rows of readSpreadsheets. */
export function buildCatalogRecords(rows) {
  const catalog = { coaches: [], classes: [], series: [] };
  for (const { kind, values, keptRecord } of rows) {
    catalog[kind].push(
      keptRecord ? { ...keptRecord, isWithdrawn: values.withdrawn } : RECORD_BUILDERS[kind](values),
    );
  }
  return catalog;
}
