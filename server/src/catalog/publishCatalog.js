import { isDeepStrictEqual } from 'node:util';

import { CommandError } from '../commands/runCommand.js';
import { runInTransaction } from '../database/transaction.js';
import { lockCatalog, writeCatalogRecords } from './publishQueries.js';
import { listCatalogRecords } from './queries.js';
import { RECORD_KINDS } from './schemas.js';
import { indexById, validateCatalog } from './validateCatalog.js';

function formatProblem({ kind, id, field, message }) {
  return `  ${[kind, id, field].filter(Boolean).join(', ')}: ${message}`;
}

/** problems is [{ kind, id, field, message }]. id and field are null for the class limit. */
export class CatalogValidationError extends CommandError {
  constructor(problems) {
    super(['Nothing was published:', ...problems.map(formatProblem)].join('\n'));
    this.name = 'CatalogValidationError';
    this.problems = problems;
  }
}

/** A class without publishedAt keeps its stored value, or takes publishTime if it is new. */
function fillPublishedAt(classes, storedClasses, publishTime) {
  const storedById = indexById(storedClasses);
  return classes.map((record) => ({
    ...record,
    publishedAt: record.publishedAt ?? storedById.get(record.id)?.publishedAt ?? publishTime,
  }));
}

function getChangeType(record, storedRecord) {
  if (!storedRecord) {
    return 'added';
  }
  return isDeepStrictEqual(record, storedRecord) ? 'unchanged' : 'changed';
}

function compareCatalogs(catalog, storedCatalog) {
  const changes = {};
  const recordsToWrite = {};
  for (const kind of RECORD_KINDS) {
    const storedById = indexById(storedCatalog[kind]);
    changes[kind] = { added: [], changed: [], unchanged: [] };
    recordsToWrite[kind] = [];
    for (const record of catalog[kind]) {
      const changeType = getChangeType(record, storedById.get(record.id));
      changes[kind][changeType].push(record.id);
      if (changeType !== 'unchanged') {
        recordsToWrite[kind].push(record);
      }
    }
  }
  return { changes, recordsToWrite };
}

/**
 * Adds and updates records, all or nothing. A record that the input omits stays as it is.
 * Returns { coaches, classes, series }, each with the ids { added, changed, unchanged }.
 */
export function publishCatalog(
  database,
  { coaches = [], classes = [], series = [] },
  { isDryRun = false } = {},
) {
  return runInTransaction(database, async (client) => {
    const publishTime = await lockCatalog(client);
    const storedCatalog = await listCatalogRecords(client);

    const { records, problems } = validateCatalog({ coaches, classes, series }, storedCatalog);
    if (problems.length > 0) {
      throw new CatalogValidationError(problems);
    }

    const catalog = {
      ...records,
      classes: fillPublishedAt(records.classes, storedCatalog.classes, publishTime),
    };
    const { changes, recordsToWrite } = compareCatalogs(catalog, storedCatalog);
    const hasChanges = RECORD_KINDS.some((kind) => recordsToWrite[kind].length > 0);
    if (hasChanges && !isDryRun) {
      await writeCatalogRecords(client, recordsToWrite, publishTime);
    }
    return changes;
  });
}
