import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';

import { CatalogValidationError, publishCatalog } from '../../src/catalog/publishCatalog.js';
import { listCatalogRecords } from '../../src/catalog/queries.js';
import { buildCatalog, buildClass, buildClasses, buildSeries } from '../support/builders.js';
import { dumpTables } from '../support/databaseDump.js';
import { createTestDatabase } from '../support/testDatabase.js';

const { database, drop } = await createTestDatabase();
after(drop);

beforeEach(async () => {
  await database.query('DELETE FROM series; DELETE FROM classes');
  await publishCatalog(database, buildCatalog());
});

async function getProblems(input) {
  const error = await publishCatalog(database, input).catch((error) => error);
  assert.ok(error instanceof CatalogValidationError);
  return error.problems;
}

async function getProblemLocations(input) {
  return (await getProblems(input)).map(({ kind, id, field }) => `${kind} ${id} ${field}`);
}

async function listClasses() {
  return (await listCatalogRecords(database)).classes;
}

test('publishCatalog returns the added, changed and unchanged ids', async () => {
  const classes = [
    buildClass({ id: 'class-1' }),
    buildClass({ id: 'class-2', isFree: false }),
    buildClass({ id: 'new' }),
  ];

  const changes = await publishCatalog(database, { classes });

  assert.deepEqual(changes.classes, {
    added: ['new'],
    changed: ['class-2'],
    unchanged: ['class-1'],
  });
});

test('publishing the same input again changes no row', async () => {
  const tablesBefore = await dumpTables(database);

  await publishCatalog(database, buildCatalog());

  assert.deepEqual(await dumpTables(database), tablesBefore);
});

test('a dry run changes no row', async () => {
  const tablesBefore = await dumpTables(database);

  await publishCatalog(database, { classes: [buildClass({ id: 'new' })] }, { isDryRun: true });

  assert.deepEqual(await dumpTables(database), tablesBefore);
});

test('one invalid record prevents every change', async () => {
  const tablesBefore = await dumpTables(database);

  await getProblems({ classes: [buildClass({ id: 'new' }), buildClass({ title: '' })] });

  assert.deepEqual(await dumpTables(database), tablesBefore);
});

test('a class that the input omits stays published', async () => {
  await publishCatalog(database, { classes: [buildClass({ id: 'new' })] });

  assert.equal((await listClasses()).length, 11);
});

test('an edited class keeps its publishedAt', async () => {
  const publishedAt = '2025-01-01T00:00:00.000Z';
  await publishCatalog(database, { classes: [buildClass({ publishedAt })] });

  await publishCatalog(database, { classes: [buildClass({ title: 'Renamed' })] });

  assert.equal((await listClasses())[0].publishedAt, publishedAt);
});

test('a title with quotes, backslashes and emoji is stored unchanged', async () => {
  const title = `Café "d'or" \\ {$1} 🌙`;

  await publishCatalog(database, { classes: [buildClass({ title })] });

  assert.equal((await listClasses())[0].title, title);
});

test('two parallel publishes of one new class add it once', async () => {
  const input = { classes: [buildClass({ id: 'new' })] };

  const results = await Promise.all([1, 2].map(() => publishCatalog(database, input)));

  assert.deepEqual(
    results.flatMap(({ classes }) => classes.added),
    ['new'],
  );
});

test('a problem names the record, the field and the value', async () => {
  const problems = await getProblems({ classes: [buildClass({ durationSec: 412 })] });

  assert.deepEqual(problems, [
    {
      kind: 'classes',
      id: 'class-1',
      field: 'durationSec',
      message: 'must be an integer from 10 to 300, received 412',
    },
  ]);
});

test('every problem is reported at once', async () => {
  const locations = await getProblemLocations({
    classes: [
      buildClass({ id: 'duplicate' }),
      buildClass({ id: 'duplicate' }),
      buildClass({ id: 'outside', videoPath: '../video.mp4' }),
      buildClass({ id: 'untagged', concerns: [] }),
      buildClass({ id: 'unled', coachId: 'missing' }),
    ],
    series: [
      buildSeries({ id: 'short', classIds: Array(7).fill('class-1') }),
      buildSeries({ id: 'long', classIds: Array(31).fill('class-1') }),
      buildSeries({ id: 'dangling', classIds: Array(8).fill('missing') }),
    ],
  });

  assert.deepEqual(locations, [
    'classes duplicate id',
    'classes outside videoPath',
    'classes untagged concerns',
    'series short classIds',
    'series long classIds',
    'classes unled coachId',
    'series dangling classIds',
  ]);
});

test('a class in a published series cannot be withdrawn', async () => {
  const locations = await getProblemLocations({ classes: [buildClass({ isWithdrawn: true })] });

  assert.deepEqual(locations, ['classes class-1 isWithdrawn']);
});

test('a class can be withdrawn together with its series', async () => {
  const changes = await publishCatalog(database, {
    classes: [buildClass({ isWithdrawn: true })],
    series: [buildSeries({ isWithdrawn: true })],
  });

  assert.deepEqual(changes.classes.changed, ['class-1']);
});

test('an invalid title on a withdrawn series causes no problem for its withdrawn class', async () => {
  const locations = await getProblemLocations({
    classes: [buildClass({ isWithdrawn: true })],
    series: [buildSeries({ isWithdrawn: true, title: '' })],
  });

  assert.deepEqual(locations, ['series series-1 title']);
});

test('a new series cannot include a withdrawn class', async () => {
  await publishCatalog(database, { classes: [buildClass({ id: 'class-9', isWithdrawn: true })] });

  const locations = await getProblemLocations({
    series: [buildSeries({ id: 'new', classIds: Array(8).fill('class-9') })],
  });

  assert.deepEqual(locations, ['series new classIds']);
});

test('a catalog of 10,000 classes refuses one more', async () => {
  await publishCatalog(database, { classes: buildClasses(10_000) });

  const [{ message }] = await getProblems({ classes: [buildClass({ id: 'new' })] });

  assert.equal(
    message,
    'the catalog holds at most 10000 classes, and this publish would make 10001',
  );
});
