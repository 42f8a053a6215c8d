import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { publishStarterLibrary } from '@leeway/content';
import { createTemporaryDatabase } from '@leeway/dev/server/databases.js';
import { startDevServer } from '@leeway/dev/server/startDevServer.js';
import { seedTestLogins } from '@leeway/dev/server/testLogins.js';

import { launchChromium } from './chromium.js';
import { exportPreview, servePreview } from './preview.js';

const PHONE_OPTIONS = { viewport: { width: 390, height: 844 }, locale: 'en-GB' };

/**
 * Starts Chromium, the minified preview, and the dev server on a temporary database that holds the
 * starter library and the test logins. Resolves to { server, previewUrl, openApp, stop }.
 */
export async function startEnvironment() {
  const cleanups = [];

  async function runCleanups() {
    while (cleanups.length > 0) {
      await cleanups.pop()();
    }
  }

  try {
    const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'leeway-e2e-'));
    cleanups.push(() => rm(temporaryDirectory, { recursive: true }));
    const mediaDirectory = path.join(temporaryDirectory, 'media');
    const previewDirectory = path.join(temporaryDirectory, 'preview');

    const temporaryDatabase = await createTemporaryDatabase();
    cleanups.push(temporaryDatabase.drop);
    const server = await startDevServer({ databaseUrl: temporaryDatabase.url, mediaDirectory });
    cleanups.push(server.stop);
    await publishStarterLibrary({ database: server.database, mediaDirectory });
    await seedTestLogins(server.database);

    await exportPreview(previewDirectory);
    const preview = await servePreview(previewDirectory);
    cleanups.push(preview.stop);
    const previewUrl = `${preview.url}/?apiPort=${new URL(server.url).port}`;

    const browser = await launchChromium();
    cleanups.push(() => browser.close());

    /** Resolves to a page that shows the app on empty storage. */
    const openApp = async () => {
      const page = await browser.newPage(PHONE_OPTIONS);
      await page.goto(previewUrl);
      return page;
    };

    return { server, previewUrl, openApp, stop: runCleanups };
  } catch (error) {
    await runCleanups();
    throw error;
  }
}
