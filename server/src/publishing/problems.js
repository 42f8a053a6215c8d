import { CommandError } from '../commands/runCommand.js';

/** A mistake in the content team's files. The caller adds its file, row and column. */
export class InputError extends Error {
  name = 'InputError';
}

/** Returns the result of operation. On an InputError it adds a problem and returns undefined. */
export async function collectProblem(problems, location, operation) {
  try {
    return await operation();
  } catch (error) {
    if (!(error instanceof InputError)) throw error;
    problems.push({ ...location, message: error.message });
    return undefined;
  }
}

function compareProblems(first, second) {
  return (
    first.fileName.localeCompare(second.fileName) ||
    (first.rowNumber ?? 0) - (second.rowNumber ?? 0)
  );
}

function formatProblem({ fileName, rowNumber, column, message }) {
  const location = [fileName, rowNumber && `row ${rowNumber}`, column && `column ${column}`];
  return `  ${location.filter(Boolean).join(', ')}: ${message}`;
}

/** problems is [{ fileName, rowNumber, column, message }]. rowNumber and column are optional. */
export class DirectoryValidationError extends CommandError {
  name = 'DirectoryValidationError';

  constructor(problems) {
    const sortedProblems = problems.toSorted(compareProblems);
    super(
      [
        'Nothing was published. Fix these and run again:',
        ...sortedProblems.map(formatProblem),
      ].join('\n'),
    );
    this.problems = sortedProblems;
  }
}
