import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { DEV_DIRECTORY, EXPO_CLI_PATH } from '@leeway/dev/server/paths.js';
import { startHttpServer } from '@leeway/server/src/http/startHttpServer.js';
import compression from 'compression';
import express from 'express';

/** Writes the minified browser build of the dev entry to outputDirectory. */
export async function exportPreview(outputDirectory) {
  await promisify(execFile)(
    process.execPath,
    [EXPO_CLI_PATH, 'export', '--platform', 'web', '--output-dir', outputDirectory],
    { cwd: DEV_DIRECTORY, env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );
}

/** Serves an exported preview on a free loopback port. Resolves to { url, stop }. */
export async function servePreview(previewDirectory) {
  // A phone has the bundle and the fonts installed, so a relaunch must not fetch them again.
  const serveFiles = express.static(previewDirectory, { immutable: true, maxAge: '1h' });
  const app = express().use(compression(), serveFiles);
  const { port, stop } = await startHttpServer(app, { host: '127.0.0.1', port: 0 });
  return { url: `http://127.0.0.1:${port}`, stop };
}
