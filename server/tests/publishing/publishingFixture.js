import { cp, mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { publishDirectory } from '../../src/publishing/publishDirectory.js';
import { startTestServer } from '../support/testServer.js';
import { generateMedia, getVideoInputOptions } from './mediaFixtures.js';

const DEFAULT_CLASS_CELLS = {
  id: 'reset',
  title: 'A reset',
  coach: 'noor',
  technique: 'Breathwork',
  concerns: 'Stress, Lack of focus',
  causes: 'Work',
  video: 'reset.mov',
  free: 'Yes',
  thumbnail: '',
  captions: '',
  withdrawn: '',
};

/** Starts a server, and returns functions that edit and publish a content directory. */
export async function createPublishingFixture() {
  const server = await startTestServer();
  const member = await server.signIn();
  const { database, mediaDirectory } = server;
  const rootDirectory = await mkdtemp(path.join(tmpdir(), 'leeway-publishing-'));
  const templateDirectory = path.join(rootDirectory, 'template');
  const directory = path.join(rootDirectory, 'spring');

  await mkdir(templateDirectory);
  await generateMedia(templateDirectory, 'reset.mov', getVideoInputOptions(12));
  await generateMedia(templateDirectory, 'noor.jpg', '-f lavfi -i color=size=60x80 -frames:v 1');

  function writeSourceFile(name, content) {
    return writeFile(path.join(directory, name), content);
  }

  /** Writes classes.csv with one row for each argument, which overrides the default cells. */
  function writeClasses(...rowOverrides) {
    const rows = rowOverrides.map((overrides) =>
      Object.values({ ...DEFAULT_CLASS_CELLS, ...overrides }).map((cell) => `"${cell}"`),
    );
    return writeSourceFile('classes.csv', [Object.keys(DEFAULT_CLASS_CELLS), ...rows].join('\n'));
  }

  function writeSeries(classes) {
    return writeSourceFile(
      'series.csv',
      `id,title,coach,description,classes\nweek,A week,Noor,Daily.,${classes}`,
    );
  }

  async function readCatalog(updatedSince) {
    const { body } = await member.api.get('/catalog').query({ updatedSince }).expect(200);
    return body;
  }

  async function clearStoredMedia() {
    await rm(mediaDirectory, { recursive: true });
    await mkdir(mediaDirectory);
  }

  /** Empties the catalog and restores one coach and one class row. Stored media stays, for speed. */
  async function resetContent() {
    await database.query('TRUNCATE coaches, classes, series CASCADE');
    // The server caches the catalog until this timestamp changes.
    await database.query("UPDATE catalog_state SET updated_at = updated_at + interval '1 ms'");
    await rm(directory, { recursive: true, force: true });
    await cp(templateDirectory, directory, { recursive: true });
    await writeSourceFile(
      'coaches.csv',
      'id,name,specialty,bio,photo\nnoor,Noor,Calm,Short resets.,noor.jpg',
    );
    await writeClasses({});
  }

  async function stopFixture() {
    await server.stop();
    await rm(rootDirectory, { recursive: true });
  }

  return {
    server,
    directory,
    writeSourceFile,
    writeClasses,
    writeSeries,
    publishContent: (options) =>
      publishDirectory({ database, mediaDirectory, directory, ...options }),
    readCatalog,
    clearStoredMedia,
    resetContent,
    stopFixture,
  };
}
