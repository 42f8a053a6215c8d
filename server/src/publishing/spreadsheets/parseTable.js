import { isDeepStrictEqual } from 'node:util';

import { MAX_CLASS_COUNT } from '@leeway/domain';
import { CsvError, parse } from 'csv-parse/sync';

import { InputError } from '../problems.js';
import { normalizeLabel } from './cellParsers.js';

const DELIMITERS = [',', ';', '\t'];
const LINE_ENDINGS = ['\r\n', '\n', '\r'];
const MAX_HEADER_LINE_NUMBER = 50;
const INVISIBLE_CHARACTERS = /[\u200b\u2060\ufeff]/g;
const MISSPELLING_PREFIX_LENGTH = 4;

/** A header names at least half of the required columns, which no title above it does. */
function isHeader(values, columns) {
  const names = values.map(normalizeLabel);
  const requiredColumns = columns.filter(({ isOptional }) => !isOptional);
  return (
    requiredColumns.filter(({ name }) => names.includes(name)).length * 2 >= requiredColumns.length
  );
}

function findDelimiter(text, columns) {
  const lines = text.split(/[\r\n]+/, MAX_HEADER_LINE_NUMBER);
  return DELIMITERS.find((delimiter) =>
    lines.some((line) => isHeader(line.split(delimiter), columns)),
  );
}

/** Returns { rowNumber, values } for each row that is not empty, numbered as a spreadsheet does. */
function parseRows(text, delimiter) {
  try {
    return parse(text.replace(INVISIBLE_CHARACTERS, '').normalize('NFC'), {
      delimiter,
      record_delimiter: LINE_ENDINGS,
      relax_column_count: true,
      relax_quotes: true,
      trim: true,
    })
      .map((values, index) => ({
        rowNumber: index + 1,
        values: values.map((value) => value.trim()),
      }))
      .filter(({ values }) => values.some(Boolean));
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new InputError(
      `row ${error.records + 1} has an unmatched quotation mark. Put the whole cell in quotation marks, and double any inside it.`,
    );
  }
}

function findHeaderProblem({ name, isOptional }, headerNames) {
  const matchCount = headerNames.filter((headerName) => headerName === name).length;
  if (matchCount === 1) return null;
  if (matchCount > 1) return 'appears more than once in the header.';
  if (!isOptional) return 'is missing from the header.';

  // Ignoring a column named "withdraw" or "caption" would publish something unintended.
  const prefix = name.slice(0, MISSPELLING_PREFIX_LENGTH);
  const similarName = headerNames.find((headerName) => headerName.startsWith(prefix));
  return similarName ? `is spelled "${similarName}" in the header. Rename it.` : null;
}

function findCellCountProblem(values, headerNames, columns) {
  const headerCellCount = headerNames.findLastIndex(Boolean) + 1;
  if (values.slice(headerCellCount).some(Boolean)) {
    return 'has more cells than the header. Put quotation marks around a cell that holds a separator.';
  }
  const absentColumn = columns.find(
    ({ name, isOptional }) => !isOptional && headerNames.indexOf(name) >= values.length,
  );
  return absentColumn ? `ends before the column ${absentColumn.name}.` : null;
}

/**
 * Parses CSV text against columns, which is [{ name, isOptional }]. Returns { rows, problems }.
 * A row is { rowNumber, cells }, with the text of each cell by column name.
 */
export function parseTable(text, columns) {
  const parsedRows = parseRows(text, findDelimiter(text, columns));
  const headerIndex = parsedRows.findIndex(({ values }) => isHeader(values, columns));
  if (headerIndex === -1) {
    const names = columns.map(({ name }) => name).join(', ');
    throw new InputError(
      `has no header row with the columns ${names}. Save it as "CSV UTF-8", separated by commas, semicolons or tabs.`,
    );
  }

  const [header, ...bodyRows] = parsedRows.slice(headerIndex);
  if (bodyRows.length > MAX_CLASS_COUNT) {
    throw new InputError(`has ${bodyRows.length} rows, and the limit is ${MAX_CLASS_COUNT}.`);
  }
  const headerNames = header.values.map(normalizeLabel);
  const problems = columns
    .map((column) => ({
      rowNumber: header.rowNumber,
      column: column.name,
      message: findHeaderProblem(column, headerNames),
    }))
    .filter(({ message }) => message);

  const rows = [];
  for (const { rowNumber, values } of bodyRows) {
    const isRepeatedHeader = isDeepStrictEqual(values, header.values);
    if (isRepeatedHeader) continue;

    const message = findCellCountProblem(values, headerNames, columns);
    if (message) {
      problems.push({ rowNumber, message });
    } else {
      const cells = columns.map(({ name }) => [name, values[headerNames.indexOf(name)] ?? '']);
      rows.push({ rowNumber, cells: Object.fromEntries(cells) });
    }
  }
  return { rows, problems };
}
