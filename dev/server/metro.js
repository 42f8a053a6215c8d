import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { CommandError } from '@leeway/server/src/commands/runCommand.js';

import { EXPO_CLI_PATH } from './paths.js';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

// Without these, Expo calls its API and downloads the desktop build of React Native DevTools.
const OFFLINE_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** Runs Metro in this terminal until it exits or this process receives a stop signal. */
export async function runMetro({ projectDirectory, port, environment }) {
  const metroProcess = spawn(
    process.execPath,
    [EXPO_CLI_PATH, 'start', '--dev-client', '--port', String(port)],
    {
      cwd: projectDirectory,
      env: { ...OFFLINE_ENVIRONMENT, ...environment, ...process.env },
      stdio: 'inherit',
    },
  );
  STOP_SIGNALS.forEach((signal) => process.on(signal, () => metroProcess.kill()));

  const [exitCode] = await once(metroProcess, 'exit');
  if (exitCode && !metroProcess.killed) {
    throw new CommandError(`Metro exited with code ${exitCode}.`);
  }
}
