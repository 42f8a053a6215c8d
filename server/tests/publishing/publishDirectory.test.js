import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { readdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { after, beforeEach, test } from 'node:test';
import { promisify } from 'node:util';

import { generateMedia, getVideoInputOptions, probeMedia } from './mediaFixtures.js';
import { createPublishingFixture } from './publishingFixture.js';

const COMMAND_PATH = path.join(import.meta.dirname, '../../src/commands/publishDirectory.js');

const fixture = await createPublishingFixture();
const { server, directory, publishContent, readCatalog, writeClasses } = fixture;

beforeEach(fixture.resetContent);
after(fixture.stopFixture);

async function publishAndReadClass() {
  await publishContent();
  return (await readCatalog()).classes[0];
}

function runPublishCommand(commandArguments, environment) {
  return promisify(execFile)(process.execPath, [COMMAND_PATH, ...commandArguments], {
    env: {
      ...process.env,
      DATABASE_URL: server.database.options.connectionString,
      MEDIA_DIRECTORY: server.mediaDirectory,
      ...environment,
    },
  });
}

test('a row becomes a class with ids for its labels and the duration of its video', async () => {
  const { technique, concerns, causes, durationSec, isFree } = await publishAndReadClass();

  assert.deepEqual(
    { technique, concerns, causes, durationSec, isFree },
    {
      technique: 'breathwork',
      concerns: ['stress', 'lackOfFocus'],
      causes: ['work'],
      durationSec: 12,
      isFree: true,
    },
  );
});

test('the running server serves every published file', async () => {
  await fixture.writeSourceFile('reset.srt', '1\n00:00:01,000 --> 00:00:04,000\nBreathe in.');
  await writeClasses({ captions: 'reset.srt' });

  const { videoPath, thumbPath, captionsPath } = await publishAndReadClass();

  await server.api.get(`/media/${videoPath}`).expect('Content-Type', /mp4/);
  await server.api.get(`/media/${thumbPath}`).expect('Content-Type', 'image/webp');
  await server.api.get(`/media/${captionsPath}`).expect(200, /^WEBVTT/);
  await server.api.get((await readCatalog()).coaches[0].photoUrl).expect(200);
});

test('a class without a thumbnail gets a square frame of its video', async () => {
  const { thumbPath } = await publishAndReadClass();

  const { streams } = await probeMedia(path.join(server.mediaDirectory, thumbPath));
  assert.deepEqual([streams[0].width, streams[0].height], [480, 480]);
});

test('a class with a thumbnail uses that image', async () => {
  await writeClasses({ thumbnail: 'noor.jpg' });

  const { thumbPath } = await publishAndReadClass();

  assert.equal(`/media/${thumbPath}`, (await readCatalog()).coaches[0].photoUrl);
});

test('a file name may have a leading dash, spaces, decomposed accents and another case', async () => {
  await rename(
    path.join(directory, 'reset.mov'),
    path.join(directory, '-Café: take 2.MOV'.normalize('NFD')),
  );
  await writeClasses({ video: '-café: take 2.mov' });

  assert.equal((await publishAndReadClass()).durationSec, 12);
});

test('an image name may have a percent sign', async () => {
  await generateMedia(directory, 'red.jpg', '-f lavfi -i color=red:size=60x80 -frames:v 1');
  await rename(path.join(directory, 'red.jpg'), path.join(directory, '100%done.jpg'));
  await writeClasses({ thumbnail: '100%done.jpg' });

  assert.match((await publishAndReadClass()).thumbPath, /^image\./);
});

test('a series can refer to a coach and classes of an earlier publish', async () => {
  await publishContent();
  await rm(path.join(directory, 'coaches.csv'));
  await rm(path.join(directory, 'classes.csv'));
  await fixture.writeSeries('reset;A reset;'.repeat(4));

  await publishContent();

  const [{ coachId, classIds }] = (await readCatalog()).series;
  assert.deepEqual({ coachId, classIds }, { coachId: 'noor', classIds: Array(8).fill('reset') });
});

test('a row that is absent stays published', async () => {
  await publishContent();
  await writeClasses({ id: 'second' });

  await publishContent();

  assert.deepEqual(
    (await readCatalog()).classes.map(({ id }) => id),
    ['reset', 'second'],
  );
});

test('a row with only id and withdrawn changes nothing else in the class', async () => {
  const original = await publishAndReadClass();
  await fixture.writeSourceFile(
    'classes.csv',
    'id,title,coach,technique,concerns,causes,video,free,withdrawn\nreset,,,,,,,,Yes',
  );

  assert.deepEqual(await publishAndReadClass(), { ...original, isWithdrawn: true });
});

test('publishing the same input twice gives phones nothing to download', async () => {
  await publishContent();
  const { syncedAt } = await readCatalog();

  await publishContent();

  assert.deepEqual(await readCatalog(syncedAt), { coaches: [], classes: [], series: [], syncedAt });
});

test('a video replaced under the same name is converted again', async () => {
  const original = await publishAndReadClass();
  await generateMedia(directory, 'reset.mov', getVideoInputOptions(15));

  const replaced = await publishAndReadClass();

  assert.notEqual(replaced.videoPath, original.videoPath);
  assert.equal(replaced.durationSec, 15);
});

test('a file deleted from the media directory is restored', async () => {
  await rm(path.join(server.mediaDirectory, (await publishAndReadClass()).videoPath));

  const { videoPath } = await publishAndReadClass();

  await server.api.get(`/media/${videoPath}`).expect(200);
});

test('a dry run stores no record and no media', async () => {
  await fixture.clearStoredMedia();

  await publishContent({ isDryRun: true });

  assert.deepEqual((await readCatalog()).coaches, []);
  assert.deepEqual(await readdir(server.mediaDirectory), []);
});

test('the command prints what --dry-run would change', async () => {
  const { stdout } = await runPublishCommand([directory, '--dry-run']);

  assert.match(stdout, /add +classes +reset\n.+Dry run: nothing was published/s);
});

test('the command honours a --dry-run that npm consumed', async () => {
  await runPublishCommand([directory], { npm_config_dry_run: 'true' });

  assert.deepEqual((await readCatalog()).classes, []);
});

test('the command says to install ffmpeg when new media needs it', async () => {
  await fixture.clearStoredMedia();

  await assert.rejects(runPublishCommand([directory], { PATH: directory }), {
    code: 1,
    stderr: /Install ffmpeg/,
  });
});

test('the command runs no ffmpeg for unchanged media', async () => {
  await publishContent();
  await writeClasses({ title: 'A new title' });

  const { stdout } = await runPublishCommand([directory], { PATH: directory });

  assert.match(stdout, /classes: 0 added, 1 changed/);
});
