import pg from 'pg';

const FOREIGN_KEY_VIOLATION = '23503';

// SQLSTATE classes: connection exception, transaction rollback, insufficient resources and operator
// intervention. 25006 is a write sent to a standby during a failover.
const TRANSIENT_SQLSTATE_PATTERN = /^(08|40|53|57|25006)/;

const NETWORK_ERROR_CODES = new Set([
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
]);

// pg gives the errors that it raises itself no code.
const DRIVER_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when|Query read timeout|Client has encountered|SASL:)/;

/** Returns true when PostgreSQL is unreachable, or refused or dropped the connection. */
export function isDatabaseUnavailable(error) {
  if (error instanceof pg.DatabaseError) {
    return error.severity === 'FATAL' || TRANSIENT_SQLSTATE_PATTERN.test(error.code);
  }
  return (
    error.syscall === 'connect' ||
    NETWORK_ERROR_CODES.has(error.code) ||
    DRIVER_MESSAGE_PATTERN.test(error.message)
  );
}

/** Returns the column whose foreign key error violates, or null for any other error. */
export function getViolatedForeignKeyColumn(error) {
  if (error.code !== FOREIGN_KEY_VIOLATION) {
    return null;
  }
  // PostgreSQL names the constraint <table>_<column>_fkey.
  return error.constraint.slice(`${error.table}_`.length, -'_fkey'.length);
}
