import { isDeepStrictEqual } from 'node:util';
import { CommandError } from '../../commands/runCommand.js';
import { InputError, collectProblem } from '../problems.js';
import { readTextFile } from '../sourceFiles.js';
import { COLUMNS_BY_KIND, WITHDRAWAL_COLUMNS } from './columns.js';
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
  const records = [...storedCatalog[kind], ...rows.map(({ cells }) => cells)];
  return createReferenceIndex({
    kind,
    labelsById: new Map(records.map((record) => [record.id, record[labelField]])),
    isComplete: problems.length === 0,
  });
}

/** Ids are compared without case, because a spreadsheet's autocorrect capitalises them. */
function findIdConflicts({ kind, fileName, rows }, storedCatalog) {
  const storedIdsByKey = new Map(storedCatalog[kind].map(({ id }) => [id.toLowerCase(), id]));
  const rowNumbersByKey = new Map();
  const problems = [];
  for (const { rowNumber, cells } of rows.filter((row) => row.cells.id)) {
    const location = { fileName, rowNumber, column: 'id' };
    const key = cells.id.toLowerCase();
    const storedId = storedIdsByKey.get(key) ?? cells.id;
    if (rowNumbersByKey.has(key)) {
      problems.push({
        ...location,
        message: `"${cells.id}" is also the id of row ${rowNumbersByKey.get(key)}.`,
      });
    } else if (storedId !== cells.id) {
      problems.push({
        ...location,
        message: `"${cells.id}" is published as "${storedId}". Use that spelling.`,
      });
    }
    rowNumbersByKey.set(key, rowNumber);
  }
  return problems;
}

/** Returns the published record of a row that fills in only id and withdrawn. */
function findRecordToKeep(cells, storedRecords) {
  const filledNames = Object.keys(cells).filter((name) => cells[name] !== '');
  if (!isDeepStrictEqual(filledNames, ['id', 'withdrawn'])) return undefined;
  return storedRecords.find(({ id }) => id === cells.id);
}

function parseCell(text, column, context) {
  if (text !== '') return column.parse(text, context);
  if (column.emptyValue === undefined) throw new InputError('must not be empty.');
  return column.emptyValue;
}

/**
 * Reads the spreadsheets that are present. Returns { rows, problems, isComplete }.
 * A row is { kind, location, values, keptRecord }. A cell with a problem has the value undefined.
 * isComplete is false when a file or a row could not be split into cells.
 */
export async function readSpreadsheets({ findFile, media, storedCatalog, onProgress }) {
  const tables = await Promise.all(
    ['coaches', 'classes', 'series'].map((kind) => readTable(kind, findFile)),
  );
  if (!tables.some(({ isPresent }) => isPresent)) {
    throw new CommandError(
      'The directory holds no coaches.csv, classes.csv or series.csv. Save each spreadsheet under one of those names, as "CSV UTF-8".',
    );
  }

  const [coachTable, classTable] = tables;
  const coaches = indexTable(coachTable, storedCatalog, 'name');
  const classes = indexTable(classTable, storedCatalog, 'title');
  const problems = tables.flatMap((table) => [
    ...table.problems,
    ...findIdConflicts(table, storedCatalog),
  ]);
  const tableRows = tables.flatMap(({ kind, fileName, rows }) =>
    rows.map(({ rowNumber, cells }) => ({ kind, location: { fileName, rowNumber }, cells })),
  );

  const rows = [];
  for (const { kind, location, cells } of tableRows) {
    const keptRecord = findRecordToKeep(cells, storedCatalog[kind]);
    const values = {};
    for (const column of keptRecord ? WITHDRAWAL_COLUMNS : COLUMNS_BY_KIND[kind]) {
      values[column.name] = await collectProblem(
        problems,
        { ...location, column: column.name },
        () => parseCell(cells[column.name], column, { coaches, classes, media, values }),
      );
    }
    rows.push({ kind, location, values, keptRecord });
    onProgress({
      stage: 'Checking rows',
      completedCount: rows.length,
      totalCount: tableRows.length,
    });
  }
  return { rows, problems, isComplete: tables.every((table) => table.problems.length === 0) };
}
