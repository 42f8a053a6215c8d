import { existsSync } from 'node:fs';
import path from 'node:path';

import { CommandError } from '@leeway/server/src/commands/runCommand.js';
import { chromium } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const executablePath = process.env.PATH.split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
    .find(existsSync);
  if (!executablePath) {
    throw new CommandError(`Install Chromium: PATH has none of ${EXECUTABLE_NAMES.join(', ')}.`);
  }
  return executablePath;
}

export function launchChromium() {
  return chromium.launch({
    executablePath: findChromium(),
    args: [
      '--disable-background-networking',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
    ],
  });
}
