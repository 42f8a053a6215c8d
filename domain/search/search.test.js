import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  buildSearchIndex,
  EMPTY_SEARCH_CRITERIA,
  hasSearchCriteria,
  isLabelSuggested,
  searchClasses,
} from './search.js';

const DEFAULT_CLASS = {
  title: 'Before a hard meeting',
  coachId: 'maya',
  technique: 'breathwork',
  concerns: ['stress'],
  causes: ['work'],
  isFree: false,
  isWithdrawn: false,
};

function findClassIds(classOverrides, criteria, favouriteClassIds) {
  const classes = classOverrides.map((overrides) => ({ ...DEFAULT_CLASS, ...overrides }));
  return searchClasses(buildSearchIndex(classes), criteria, favouriteClassIds)
    .map(({ id }) => id)
    .sort();
}

const QUERY_CASES = [
  { condition: 'in another case', title: 'After opening a bill', query: 'BILL' },
  { condition: 'without the accents of the title', title: 'Alone in a café', query: 'cafe' },
  { condition: 'with accents that the title lacks', title: 'Alone in a cafe', query: 'CAFÉ' },
  { condition: 'with a typographic apostrophe', title: "When you can't sleep", query: 'can’t' },
  { condition: 'without the apostrophe', title: 'When you can’t sleep', query: 'cant' },
  { condition: 'with a hyphen for a space', title: 'A late night', query: 'late-night' },
  {
    condition: 'with its words in another order',
    title: 'After opening a bill',
    query: 'bill after',
  },
  { condition: 'with surrounding spaces', title: 'After opening a bill', query: '  bill ' },
  { condition: 'that ends inside a word', title: 'After opening a bill', query: 'open' },
  { condition: 'with regular expression syntax', title: 'Rest (part 2)', query: '(part' },
];

for (const { condition, title, query } of QUERY_CASES) {
  test(`a query ${condition} finds only the matching title`, () => {
    assert.deepEqual(findClassIds([{ id: 'match', title }, { id: 'other' }], { query }), ['match']);
  });
}

const FILTER_CASES = [
  { criteria: { concern: 'panic' }, fields: { concerns: ['stress', 'panic'] } },
  { criteria: { cause: 'money' }, fields: { causes: ['work', 'money'] } },
  { criteria: { technique: 'cbt' }, fields: { technique: 'cbt' } },
  { criteria: { coachId: 'ruth' }, fields: { coachId: 'ruth' } },
  { criteria: { isFreeOnly: true }, fields: { isFree: true } },
];

for (const { criteria, fields } of FILTER_CASES) {
  test(`the ${Object.keys(criteria)} filter keeps only matching classes`, () => {
    assert.deepEqual(findClassIds([{ id: 'match', ...fields }, { id: 'other' }], criteria), [
      'match',
    ]);
  });
}

test('the isFavouritesOnly filter keeps only favourites', () => {
  assert.deepEqual(findClassIds([{ id: 'a' }, { id: 'b' }], { isFavouritesOnly: true }, ['b']), [
    'b',
  ]);
});

test('a class must satisfy the query and every filter', () => {
  const classes = [
    { id: 'match', coachId: 'ruth', isFree: true },
    { id: 'paid', coachId: 'ruth' },
    { id: 'other-coach', isFree: true },
    { id: 'other-title', coachId: 'ruth', isFree: true, title: 'After opening a bill' },
  ];

  assert.deepEqual(findClassIds(classes, { query: 'meeting', coachId: 'ruth', isFreeOnly: true }), [
    'match',
  ]);
});

test('a title that lacks one word of the query does not match', () => {
  assert.deepEqual(findClassIds([{ id: 'a' }], { query: 'hard bill' }), []);
});

test('empty criteria return every class that is not withdrawn', () => {
  const classes = [{ id: 'a' }, { id: 'b', isWithdrawn: true }, { id: 'c' }];

  assert.deepEqual(findClassIds(classes, EMPTY_SEARCH_CRITERIA), ['a', 'c']);
});

for (const [query, expected] of [
  ['SLE', true],
  ['poor sl', true],
  ['sl', false],
  ['eep', false],
]) {
  test(`isLabelSuggested is ${expected} for "Poor sleep" and the query "${query}"`, () => {
    assert.equal(isLabelSuggested('Poor sleep', query), expected);
  });
}

test('hasSearchCriteria is true only when a query or filter is set', () => {
  assert.equal(hasSearchCriteria(EMPTY_SEARCH_CRITERIA), false);
  assert.equal(hasSearchCriteria({ ...EMPTY_SEARCH_CRITERIA, cause: 'work' }), true);
});

/** Returns an index in the order of classOverrides. Each class has its own video and thumbnail. */
function buildOrderedIndex(classOverrides) {
  return classOverrides.flatMap((overrides, id) =>
    buildSearchIndex([
      { ...DEFAULT_CLASS, id, videoPath: `${id}.mp4`, thumbPath: `${id}.webp`, ...overrides },
    ]),
  );
}

for (const field of ['coachId', 'videoPath']) {
  test(`classes with the same ${field} are separated when a filter makes them adjacent`, () => {
    const searchIndex = buildOrderedIndex([
      { [field]: 'first' },
      { [field]: 'second', technique: 'cbt' },
      { [field]: 'first' },
      { [field]: 'second' },
    ]);

    const results = searchClasses(searchIndex, { technique: 'breathwork' });

    assert.deepEqual(
      results.map((videoClass) => videoClass[field]),
      ['first', 'second', 'first'],
    );
  });
}

test('favourites keep the order of the index', () => {
  const searchIndex = buildOrderedIndex([{}, {}, { coachId: 'theo' }]);

  const results = searchClasses(searchIndex, { isFavouritesOnly: true }, [0, 1, 2]);

  assert.deepEqual(
    results.map(({ id }) => id),
    [0, 1, 2],
  );
});
