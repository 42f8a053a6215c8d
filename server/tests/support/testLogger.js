import { createLogger } from '../../src/logger.js';

/** Returns a logger and the array to which it appends each line. */
export function createTestLogger() {
  const logLines = [];
  const logger = createLogger({ destination: { write: (line) => logLines.push(line) } });
  return { logger, logLines };
}
