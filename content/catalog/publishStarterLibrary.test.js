import assert from 'node:assert/strict';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';

import { publishCatalog } from '@leeway/server/src/catalog/publishCatalog.js';
import { getCatalogUpdatedAt, listCatalogRecords } from '@leeway/server/src/catalog/queries.js';
import { createTestDatabase } from '@leeway/server/tests/support/testDatabase.js';
import webvtt from 'node-webvtt';

import { publishStarterLibrary } from './publishStarterLibrary.js';

let testDatabase;
let mediaDirectory;
let catalog;
let captionedClasses;

before(async () => {
  testDatabase = await createTestDatabase();
  mediaDirectory = await mkdtemp(path.join(tmpdir(), 'leeway-starter-'));
  await publishStarterLibrary({ database: testDatabase.database, mediaDirectory });
  catalog = await listCatalogRecords(testDatabase.database);

  captionedClasses = [];
  for (const videoClass of catalog.classes) {
    const track = await readFile(path.join(mediaDirectory, videoClass.captionsPath), 'utf8');
    captionedClasses.push({ ...videoClass, track, cues: webvtt.parse(track).cues });
  }
});

after(async () => {
  await testDatabase.drop();
  await rm(mediaDirectory, { recursive: true });
});

test('the media directory holds exactly the files that the catalog refers to', async () => {
  const expectedFileNames = [
    ...catalog.coaches.map(({ photoUrl }) => path.basename(photoUrl)),
    ...catalog.classes.flatMap(({ videoPath, thumbPath, captionsPath }) => [
      videoPath,
      thumbPath,
      captionsPath,
    ]),
  ];

  assert.deepEqual(new Set(await readdir(mediaDirectory)), new Set(expectedFileNames));
});

test('each of the 1,080 classes has its own caption track', () => {
  assert.equal(new Set(captionedClasses.map(({ track }) => track)).size, 1080);
});

test('a caption track opens and closes with the lines of its situation', () => {
  const { cues } = captionedClasses.find(({ id }) => id === 'bill-maya');

  assert.equal(cues[0].text, 'You opened it. Lots of people put that off.');
  assert.equal(
    cues.at(-1).text,
    'Note the due date. If the bill’s too much, you can ask to spread it.',
  );
});

test('every caption track ends with its class', () => {
  assert.deepEqual(
    captionedClasses.filter(({ cues, durationSec }) => cues.at(-1).end !== durationSec),
    [],
  );
});

test('no caption needs a reading speed above 17 characters a second', () => {
  const allCues = captionedClasses.flatMap(({ cues }) => cues);

  assert.deepEqual(
    allCues.filter(({ text, start, end }) => text.length > 17 * (end - start)),
    [],
  );
});

test('every caption track says when to stop or what to skip', () => {
  for (const { track } of captionedClasses) {
    assert.match(track, /\b(stop|skip)\b/i);
  }
});

test('every panic class names the symptoms that need urgent help', () => {
  for (const { track } of captionedClasses.filter(({ concerns }) => concerns.includes('panic'))) {
    assert.match(track, /chest pain, fainting or severe breathlessness.+urgent/s);
  }
});

test('a second publish gives phones nothing to download', async () => {
  const syncedAt = await getCatalogUpdatedAt(testDatabase.database);

  await publishStarterLibrary({ database: testDatabase.database, mediaDirectory });

  assert.deepEqual(await listCatalogRecords(testDatabase.database, syncedAt), {
    coaches: [],
    classes: [],
    series: [],
  });
});

test('a withdrawn class stays withdrawn when the library is published again', async () => {
  const { database } = testDatabase;
  await publishCatalog(database, { classes: [{ ...catalog.classes[0], isWithdrawn: true }] });

  await publishStarterLibrary({ database, mediaDirectory });

  assert.equal((await listCatalogRecords(database)).classes[0].isWithdrawn, true);
});

test('a series keeps the replacement for a withdrawn class when the library is published again', async () => {
  const { database } = testDatabase;
  const [series] = catalog.series;
  const videoClass = catalog.classes.find(({ id }) => id === series.classIds[5]);
  await publishCatalog(database, {
    classes: [{ ...videoClass, isWithdrawn: true }],
    series: [{ ...series, classIds: series.classIds.with(5, 'tech-maya') }],
  });

  await publishStarterLibrary({ database, mediaDirectory });

  assert.equal((await listCatalogRecords(database)).series[0].classIds[5], 'tech-maya');
});
