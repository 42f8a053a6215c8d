import assert from 'node:assert/strict';
import { appendFile, readdir, rm, truncate } from 'node:fs/promises';
import path from 'node:path';
import { after, beforeEach, test } from 'node:test';

import { generateMedia } from './mediaFixtures.js';
import { createPublishingFixture } from './publishingFixture.js';

const LONG_TITLE = 'x'.repeat(121);

const fixture = await createPublishingFixture();
const { publishContent, writeClasses, writeSeries, writeSourceFile } = fixture;

beforeEach(fixture.resetContent);
after(fixture.stopFixture);

async function listProblemLocations() {
  const { problems } = await publishContent().catch((error) => error);
  return problems.map(({ fileName, rowNumber, column }) => [fileName, rowNumber, column]);
}

test('every problem is reported once, with its file, row and column', async () => {
  await writeClasses(
    { technique: 'Yoga', free: 'Maybe', title: LONG_TITLE },
    { id: 'second', coach: 'nobody', video: 'missing.mov' },
    { id: 'with space', concerns: '', thumbnail: 'coaches.csv' },
  );
  await writeSeries('reset;second');

  assert.deepEqual(await listProblemLocations(), [
    ['classes.csv', 2, 'technique'],
    ['classes.csv', 2, 'free'],
    ['classes.csv', 2, 'title'],
    ['classes.csv', 3, 'coach'],
    ['classes.csv', 3, 'video'],
    ['classes.csv', 4, 'id'],
    ['classes.csv', 4, 'concerns'],
    ['classes.csv', 4, 'thumbnail'],
    ['series.csv', 2, 'classes'],
  ]);
});

test('one bad cell stops every row and file from being published', async () => {
  await fixture.clearStoredMedia();
  await writeClasses({}, { id: 'second', captions: 'missing.srt' });

  await assert.rejects(
    publishContent(),
    /classes.csv, row 3, column captions: "missing.srt" is not in the directory/,
  );

  assert.deepEqual((await fixture.readCatalog()).coaches, []);
  assert.deepEqual(await readdir(fixture.server.mediaDirectory), []);
});

test('a repeated id is reported on its second row', async () => {
  await writeClasses({}, {});

  assert.deepEqual(await listProblemLocations(), [['classes.csv', 3, 'id']]);
});

test('an id that differs from a published one only in case is refused', async () => {
  await publishContent();
  await writeClasses({ id: 'Reset' });

  await assert.rejects(publishContent(), /"Reset" is published as "reset"/);
});

test('a class in a published series cannot be withdrawn', async () => {
  await writeClasses({ withdrawn: 'Yes' });
  await writeSeries('reset;'.repeat(8));

  assert.deepEqual(await listProblemLocations(), [['classes.csv', 2, 'withdrawn']]);
});

test('a file outside the directory is refused', async () => {
  await writeClasses({ video: '../template/reset.mov' });

  await assert.rejects(publishContent(), /is not in the directory/);
});

for (const encoding of ['latin1', 'utf16le']) {
  test(`a spreadsheet saved as ${encoding} gets advice on saving it`, async () => {
    await writeSourceFile(
      'coaches.csv',
      Buffer.from('id,name,specialty,bio,photo\nzoe,Zoë,Calm,Hi,noor.jpg', encoding),
    );

    await assert.rejects(
      publishContent(),
      /coaches.csv: is not UTF-8 text. Use Save As, and choose "CSV UTF-8"/,
    );
  });
}

test('references to an unreadable spreadsheet are not reported as unknown', async () => {
  await writeSourceFile('coaches.csv', 'noor,Noor,Calm,Short resets.,noor.jpg');

  assert.deepEqual(await listProblemLocations(), [['coaches.csv', undefined, undefined]]);
});

test('a directory without spreadsheets is refused with their names', async () => {
  await assert.rejects(
    publishContent({ directory: fixture.server.mediaDirectory }),
    /no coaches.csv, classes.csv or series.csv/,
  );
});

test('a malformed row does not hide the problems of other rows', async () => {
  await writeClasses({ title: LONG_TITLE });
  await appendFile(path.join(fixture.directory, 'classes.csv'), '\nsecond,Second class');
  await writeSeries('reset;Second class');

  assert.deepEqual(await listProblemLocations(), [
    ['classes.csv', 2, 'title'],
    ['classes.csv', 3, undefined],
    ['series.csv', 2, 'classes'],
  ]);
});

test('a misspelled header does not hide the problems of other columns', async () => {
  await writeSourceFile('coaches.csv', 'id,name,speciality,bio,photo\nnoor,Noor,Calm,Hi,none.jpg');

  assert.deepEqual(await listProblemLocations(), [
    ['coaches.csv', 1, 'specialty'],
    ['coaches.csv', 2, 'photo'],
  ]);
});

test('a problem in a row with a repeated id is reported on that row', async () => {
  await writeClasses({}, { title: LONG_TITLE });

  assert.deepEqual(await listProblemLocations(), [
    ['classes.csv', 3, 'id'],
    ['classes.csv', 3, 'title'],
  ]);
});

test('withdrawing an unknown id is reported on the id alone', async () => {
  await writeSourceFile('series.csv', 'id,title,coach,description,classes,withdrawn\nwek,,,,,Yes');

  assert.deepEqual(await listProblemLocations(), [['series.csv', 2, 'id']]);
});

test('a series cannot be restored while one of its classes is withdrawn', async () => {
  const header = 'id,title,coach,description,classes,withdrawn';
  await writeClasses({ withdrawn: 'Yes' });
  await writeSourceFile('series.csv', `${header}\nweek,Week,noor,Daily,${'reset;'.repeat(8)},Yes`);
  await publishContent();
  await rm(path.join(fixture.directory, 'classes.csv'));
  await writeSourceFile('series.csv', `${header}\nweek,,,,,No`);

  await assert.rejects(
    publishContent(),
    /row 2, column classes: refers to withdrawn class "reset"/,
  );
});

test('an invalid id is not reported again on the rows that refer to it', async () => {
  await writeSourceFile('coaches.csv', 'id,name,specialty,bio,photo\nnoor k,Noor,Calm,Hi,noor.jpg');

  assert.deepEqual(await listProblemLocations(), [['coaches.csv', 2, 'id']]);
});

test('a partly copied photo is refused', async () => {
  await generateMedia(fixture.directory, 'noor.jpg', '-f lavfi -i testsrc -frames:v 1');
  await truncate(path.join(fixture.directory, 'noor.jpg'), 4000);

  await assert.rejects(publishContent(), /column photo: "noor.jpg" is not a readable JPEG/);
});

test('a bad cell in a series does not hide its withdrawn class', async () => {
  await writeClasses({ withdrawn: 'Yes' });
  await writeSourceFile(
    'series.csv',
    `id,title,coach,description,classes\nweek,,noor,Daily,${'reset;'.repeat(8)}`,
  );

  assert.deepEqual(await listProblemLocations(), [
    ['classes.csv', 2, 'withdrawn'],
    ['series.csv', 2, 'title'],
  ]);
});
