import { CatalogValidationError, publishCatalog } from '../catalog/publishCatalog.js';
import { listCatalogRecords } from '../catalog/queries.js';
import {
  buildCatalogRecords,
  getColumnName,
  getConversions,
  getRecordId,
} from './catalogRecords.js';
import { createMediaPlanner } from './media/createMediaPlanner.js';
import { storeConversion } from './media/storeConversion.js';
import { collectProblem, DirectoryValidationError } from './problems.js';
import { createFileFinder } from './sourceFiles.js';
import { UNCHECKED_REFERENCE_ID } from './spreadsheets/createReferenceIndex.js';
import { readSpreadsheets } from './spreadsheets/readSpreadsheets.js';

/** Locates the problems that publishCatalog found, except those that follow from a known one. */
function locateCatalogProblems(catalogProblems, rows) {
  const rowsByKey = new Map(rows.map((row) => [`${row.kind}:${getRecordId(row)}`, row]));
  return catalogProblems.flatMap(({ kind, id, field, message }) => {
    // The problem of too many classes has no row.
    const row = rowsByKey.get(`${kind}:${id}`);
    const column = getColumnName(field);
    const isCellInvalid = row !== undefined && row.values[column] === undefined && !row.keptRecord;
    if (isCellInvalid || message.includes(UNCHECKED_REFERENCE_ID)) return [];
    return { fileName: `${kind}.csv`, ...row?.location, column, message: `${message}.` };
  });
}

/** Calls publishCatalog, and reports its problems together with knownProblems. */
async function publishRows(database, rows, { isDryRun, knownProblems = [] }) {
  try {
    return await publishCatalog(database, buildCatalogRecords(rows), { isDryRun });
  } catch (error) {
    if (!(error instanceof CatalogValidationError)) throw error;
    const catalogProblems = locateCatalogProblems(error.problems, rows);
    throw new DirectoryValidationError([...knownProblems, ...catalogProblems]);
  }
}

async function storeNewMedia(rows, { mediaDirectory, onProgress }) {
  const locationsByConversion = new Map();
  for (const { location, values } of rows) {
    for (const [column, conversion] of Object.entries(getConversions(values))) {
      if (conversion && !conversion.isStored) {
        locationsByConversion.set(conversion, { ...location, column });
      }
    }
  }
  if (locationsByConversion.size === 0) return;

  const problems = [];
  const progress = { stage: 'Converting media', totalCount: locationsByConversion.size };
  onProgress({ ...progress, completedCount: 0 });
  for (const [index, [conversion, location]] of [...locationsByConversion].entries()) {
    await collectProblem(problems, location, () => storeConversion(mediaDirectory, conversion));
    onProgress({ ...progress, completedCount: index + 1 });
  }
  if (problems.length > 0) throw new DirectoryValidationError(problems);
}

/**
 * Publishes the spreadsheets and media in directory, all or nothing, and returns the result of
 * publishCatalog. onProgress receives { stage, completedCount, totalCount }.
 */
export async function publishDirectory({
  database,
  mediaDirectory,
  directory,
  isDryRun = false,
  onProgress = () => {},
}) {
  const findFile = await createFileFinder(directory);
  const { rows, problems } = await readSpreadsheets({
    findFile,
    media: createMediaPlanner({ findFile, mediaDirectory }),
    storedCatalog: await listCatalogRecords(database),
    onProgress,
  });
  const plannedChanges = await publishRows(database, rows, {
    isDryRun: true,
    knownProblems: problems,
  });
  if (problems.length > 0) throw new DirectoryValidationError(problems);
  if (isDryRun) return plannedChanges;

  // Media is stored first, so a phone never receives a record whose files are missing.
  await storeNewMedia(rows, { mediaDirectory, onProgress });
  return publishRows(database, rows, { isDryRun: false });
}
