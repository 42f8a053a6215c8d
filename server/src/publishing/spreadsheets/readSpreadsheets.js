import { isDeepStrictEqual } from 'node:util';

import { RECORD_KINDS } from '../../catalog/schemas.js';
import { CommandError } from '../../commands/runCommand.js';
import { catalogIdSchema } from '../../fieldSchemas.js';
import { collectProblem, InputError } from '../problems.js';
import { readTextFile } from '../sourceFiles.js';
import { COLUMNS_BY_KIND, WITHDRAWAL_COLUMNS } from './columns.js';
import { createIdParser } from './createIdParser.js';
import { createReferenceIndex } from './createReferenceIndex.js';
import { parseTable } from './parseTable.js';

async function readTable(kind, findFile) {
  const fileName = `${kind}.csv`;
  const table = { kind, fileName, isPresent: true, rows: [], problems: [] };
  await collectProblem(table.problems, { fileName }, async () => {
    const filePath = findFile(fileName);
    table.isPresent = filePath !== null;
    if (!table.isPresent) return;

    const { rows, problems } = parseTable(await readTextFile(filePath), COLUMNS_BY_KIND[kind]);
    table.rows = rows;
    table.problems.push(...problems.map((problem) => ({ fileName, ...problem })));
  });
  return table;
}

function indexTable({ kind, rows, problems }, storedCatalog, labelField) {
  const rowsWithId = rows.filter(({ cells }) => catalogIdSchema.safeParse(cells.id).success);
  const records = [...storedCatalog[kind], ...rowsWithId.map(({ cells }) => cells)];
  return createReferenceIndex({
    kind,
    labelsById: new Map(records.map((record) => [record.id, record[labelField]])),
    isComplete: problems.length === 0 && rowsWithId.length === rows.length,
  });
}

function isWithdrawalRow(cells) {
  const filledNames = Object.keys(cells).filter((name) => cells[name] !== '');
  return isDeepStrictEqual(filledNames, ['id', 'withdrawn']);
}

function parseCell(text, column, context) {
  if (text !== '') return column.parse(text, context);
  if (column.emptyValue === undefined) throw new InputError('must not be empty.');
  return column.emptyValue;
}

/** Returns parseRow({ rowNumber, cells }), which appends each cell's problem to problems. */
function createRowParser({ table, storedRecords, lookups, problems }) {
  const { kind, fileName } = table;
  const parseId = createIdParser(storedRecords);
  const invalidColumnNames = new Set(table.problems.map(({ column }) => column));

  return async function parseRow({ rowNumber, cells }) {
    const location = { fileName, rowNumber };
    const isWithdrawal = isWithdrawalRow(cells);
    const keptRecord = isWithdrawal ? storedRecords.find(({ id }) => id === cells.id) : undefined;
    const columns = isWithdrawal ? WITHDRAWAL_COLUMNS : COLUMNS_BY_KIND[kind];

    const values = {};
    const context = { ...lookups, parseId, rowNumber, keptRecord, values };
    for (const column of columns.filter(({ name }) => !invalidColumnNames.has(name))) {
      values[column.name] = await collectProblem(
        problems,
        { ...location, column: column.name },
        () => parseCell(cells[column.name], column, context),
      );
    }
    return { kind, location, values, keptRecord };
  };
}

/**
 * Reads the spreadsheets that are present. Returns { rows, problems }.
 * A row is { kind, location, values, keptRecord }. A cell with a problem has the value undefined.
 * keptRecord is the published record of a row that fills in only id and withdrawn.
 */
export async function readSpreadsheets({ findFile, media, storedCatalog, onProgress }) {
  const tables = await Promise.all(RECORD_KINDS.map((kind) => readTable(kind, findFile)));
  if (!tables.some(({ isPresent }) => isPresent)) {
    throw new CommandError(
      'The directory holds no coaches.csv, classes.csv or series.csv. Save each spreadsheet under one of those names, as "CSV UTF-8".',
    );
  }

  const [coachTable, classTable] = tables;
  const lookups = {
    coaches: indexTable(coachTable, storedCatalog, 'name'),
    classes: indexTable(classTable, storedCatalog, 'title'),
    media,
  };
  const problems = tables.flatMap((table) => table.problems);
  const totalCount = tables.flatMap((table) => table.rows).length;

  const rows = [];
  for (const table of tables) {
    const storedRecords = storedCatalog[table.kind];
    const parseRow = createRowParser({ table, storedRecords, lookups, problems });
    for (const tableRow of table.rows) {
      rows.push(await parseRow(tableRow));
      onProgress({ stage: 'Checking rows', completedCount: rows.length, totalCount });
    }
  }
  return { rows, problems };
}
