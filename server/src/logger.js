import pino from 'pino';

/** Returns a logger that writes JSON lines to destination, by default standard output. */
export function createLogger({ level = 'info', destination } = {}) {
  return pino({ level, timestamp: pino.stdTimeFunctions.isoTime }, destination);
}
