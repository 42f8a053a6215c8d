import { isDatabaseUnavailable } from '../database/databaseErrors.js';

const UNDEFINED_TABLE = '42P01';
const INSUFFICIENT_PRIVILEGE = '42501';
const EXAMPLE_DATABASE_URL = 'postgres://user:password@127.0.0.1:5432/leeway';

/** A failure that the operator can correct. runCommand prints its message without a stack trace. */
export class CommandError extends Error {
  name = 'CommandError';
}

function describeDatabaseFailure(summary, error, advice) {
  // A host name with several addresses fails with an AggregateError, whose message is empty.
  return [
    `${summary}: ${error.message || error.code}`,
    `${advice}, for example:`,
    `  DATABASE_URL=${EXAMPLE_DATABASE_URL}`,
  ].join('\n');
}

/** Returns the operator's message for an expected failure, or null for a defect. */
export function describeFailure(error) {
  if (error instanceof CommandError) {
    return error.message;
  }
  if (error.code === UNDEFINED_TABLE) {
    return `The database is not migrated: ${error.message}. Run "npm run migrate" first.`;
  }
  if (error.code === INSUFFICIENT_PRIVILEGE) {
    const advice = 'Grant the privilege, or set DATABASE_URL to a role that has it';
    return describeDatabaseFailure('PostgreSQL refused the operation', error, advice);
  }
  if (isDatabaseUnavailable(error)) {
    const advice = 'Check that it is running, and set DATABASE_URL to its address and credentials';
    return describeDatabaseFailure('Cannot connect to PostgreSQL', error, advice);
  }
  return null;
}

/** Runs a command-line entry point. On failure it prints the cause and sets exit code 1. */
export async function runCommand(command) {
  try {
    await command();
  } catch (error) {
    console.error(describeFailure(error) ?? error);
    process.exitCode = 1;
  }
}
