import { once } from 'node:events';
import { createServer } from 'node:http';

import { CommandError } from '../commands/runCommand.js';

// Above the 60 s that proxies commonly keep an idle connection, so they never reuse a closed one.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const SHUTDOWN_TIMEOUT_MS = 8_000;
const IDLE_CHECK_INTERVAL_MS = 50;

/** Listens on host and port. stop() lets running requests finish, for up to timeoutMs. */
export async function startHttpServer(app, { host, port }) {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app);
  try {
    await once(server.listen(port, host), 'listening');
  } catch (error) {
    const cause = error.code === 'EADDRINUSE' ? 'it is already in use' : error.message;
    throw new CommandError(`Cannot listen on port ${port}: ${cause}. Set PORT to another port.`);
  }

  async function stopServer({ timeoutMs = SHUTDOWN_TIMEOUT_MS } = {}) {
    // close() ends only the connections that are idle at that moment.
    const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
    const deadlineTimer = setTimeout(() => server.closeAllConnections(), timeoutMs);
    await once(server.close(), 'close');
    clearInterval(idleTimer);
    clearTimeout(deadlineTimer);
  }

  return { port: server.address().port, stop: stopServer };
}
