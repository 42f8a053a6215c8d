import { MAX_CLASS_COUNT } from '@leeway/domain';

import { RECORD_KINDS, RECORD_SCHEMAS } from './schemas.js';

function parseRecords(kind, inputRecords) {
  const records = [];
  const problems = [];
  const seenIds = new Set();

  for (const inputRecord of inputRecords) {
    const { id } = inputRecord;
    if (seenIds.has(id)) {
      problems.push({ kind, id, field: 'id', message: 'appears more than once' });
    }
    seenIds.add(id);

    const { data, error } = RECORD_SCHEMAS[kind].safeParse(inputRecord);
    if (error) {
      problems.push(
        ...error.issues.map(({ path, message }) => ({ kind, id, field: path[0], message })),
      );
    } else {
      records.push(data);
    }
  }
  return { records, problems };
}

function findCoachProblems(kind, records, coachesById) {
  return records
    .filter(({ coachId }) => !coachesById.has(coachId))
    .map(({ id, coachId }) => ({
      kind,
      id,
      field: 'coachId',
      message: `refers to unknown coach "${coachId}"`,
    }));
}

function findUnknownClassProblems(series, classesById) {
  return [...new Set(series.classIds)]
    .filter((classId) => !classesById.has(classId))
    .map((classId) => ({
      kind: 'series',
      id: series.id,
      field: 'classIds',
      message: `refers to unknown class "${classId}"`,
    }));
}

/** Reports each conflict on the record that the input holds: the class if it can, else the series. */
function findWithdrawalProblems(series, classesById, inputClassIds) {
  if (series.isWithdrawn) {
    return [];
  }
  return [...new Set(series.classIds)]
    .filter((classId) => classesById.get(classId)?.isWithdrawn)
    .map((classId) =>
      inputClassIds.has(classId)
        ? {
            kind: 'classes',
            id: classId,
            field: 'isWithdrawn',
            message: `cannot be withdrawn while the published series "${series.id}" includes it`,
          }
        : {
            kind: 'series',
            id: series.id,
            field: 'classIds',
            message: `refers to withdrawn class "${classId}"`,
          },
    );
}

function findClassCountProblems(classCount) {
  if (classCount <= MAX_CLASS_COUNT) {
    return [];
  }
  const message = `the catalog holds at most ${MAX_CLASS_COUNT} classes, and this publish would make ${classCount}`;
  return [{ kind: 'classes', id: null, field: null, message }];
}

export function indexById(records) {
  return new Map(records.map((record) => [record.id, record]));
}

/**
 * Checks input on its own and as an update to storedCatalog.
 * Returns the parsed records by kind, and every problem as { kind, id, field, message }.
 */
export function validateCatalog(input, storedCatalog) {
  const records = {};
  const fieldProblems = [];
  for (const kind of RECORD_KINDS) {
    const result = parseRecords(kind, input[kind]);
    records[kind] = result.records;
    fieldProblems.push(result.problems);
  }

  // An invalid record still counts as present, so that one mistake yields one problem.
  const coachesById = indexById([...storedCatalog.coaches, ...input.coaches]);
  const classesById = indexById([...storedCatalog.classes, ...input.classes]);
  const seriesById = indexById([...storedCatalog.series, ...input.series]);
  const allSeries = [...seriesById.values()].filter(({ classIds }) => Array.isArray(classIds));
  const inputClassIds = new Set(input.classes.map(({ id }) => id));

  const problems = [
    ...fieldProblems.flat(),
    ...findCoachProblems('classes', records.classes, coachesById),
    ...findCoachProblems('series', records.series, coachesById),
    ...records.series.flatMap((series) => findUnknownClassProblems(series, classesById)),
    ...allSeries.flatMap((series) => findWithdrawalProblems(series, classesById, inputClassIds)),
    ...findClassCountProblems(classesById.size),
  ];
  return { records, problems };
}
