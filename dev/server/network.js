import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';

import { CommandError } from '@leeway/server/src/commands/runCommand.js';
import { portSchema } from '@leeway/server/src/settings.js';

/** Returns the address at which a phone on the same network reaches this machine. */
export function getLanHost() {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  return process.env.REACT_NATIVE_PACKAGER_HOSTNAME || lanInterface?.address || '127.0.0.1';
}

/** Returns the port in the environment variable, or defaultPort. Throws unless it is free. */
export async function readFreePort(variable, defaultPort) {
  const { data: port, error } = portSchema.safeParse(process.env[variable] || String(defaultPort));
  if (error) {
    throw new CommandError(`${variable} ${error.issues[0].message}.`);
  }

  const server = createServer();
  try {
    await once(server.listen(port), 'listening');
  } catch ({ code }) {
    const problem = code === 'EADDRINUSE' ? 'is already in use' : `is not available (${code})`;
    throw new CommandError(`Port ${port} ${problem}. Free it, or set ${variable} to another port.`);
  }
  await once(server.close(), 'close');
  return port;
}
