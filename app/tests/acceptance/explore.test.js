import { buildClasses } from '@leeway/server/tests/support/builders';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ClassCard } from '../../src/components/ClassCard';
import { launchSignedInApp, openTab, pressButton, pressControl } from '../support/app';
import { setAirplaneMode, setStandardTextSize } from '../support/device';
import { receiveClasses } from '../support/receiveClasses';
import { TEST_CATALOG } from '../support/testCatalog';

async function openExplore(options) {
  const { member } = await launchSignedInApp(options);
  await openTab('Explore');
  await screen.findByText('14 classes');
  return member;
}

function enterQuery(query) {
  fireEvent.changeText(screen.getByLabelText('Search classes'), query);
}

async function selectFilter(filterName, optionLabel) {
  await pressButton(new RegExp(`^${filterName}:`));
  await pressControl('radio', optionLabel);
}

function getMountedClassIds() {
  return screen
    .UNSAFE_queryAllByType(ClassCard)
    .map(({ props }) => props.videoClass.id)
    .sort();
}

beforeAll(setStandardTextSize);

test('Acceptance check 10, Empty search: "zzzz" shows "No classes match" and Clear filters', async () => {
  await openExplore();

  enterQuery('zzzz');

  expect(await screen.findByText('No classes match')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Clear filters' })).toBeOnTheScreen();
});

test('Clear filters resets the query and every filter', async () => {
  await openExplore();
  await selectFilter('Coach', 'Theo');
  enterQuery('zzzz');

  await pressButton('Clear filters');

  expect(await screen.findByText('14 classes')).toBeOnTheScreen();
  expect(screen.getByLabelText('Search classes')).toHaveDisplayValue('');
});

test('a query in capitals and without accents finds and counts the class', async () => {
  await openExplore();

  enterQuery('CAFE');

  expect(await screen.findByText('1 class')).toBeOnTheScreen();
  expect(getMountedClassIds()).toEqual(['cafe']);
});

test.each([
  ['Concern', 'Stress', ['bill', 'deadline', 'meeting']],
  ['Cause', 'Work', ['deadline', 'meeting']],
  ['Technique', 'CBT', ['bill', 'cafe']],
  ['Coach', 'Theo', ['cafe', 'deadline', 'panic']],
])(
  'the %s filter set to %s shows only its classes',
  async (filterName, optionLabel, expectedIds) => {
    await openExplore();

    await selectFilter(filterName, optionLabel);

    expect(getMountedClassIds()).toEqual(expectedIds);
  },
);

test('a query that names a concern offers that filter', async () => {
  await openExplore();
  enterQuery('lonel');

  await pressButton('Filter by Concern: Loneliness');

  expect(getMountedClassIds()).toEqual(['cafe']);
});

test('Free shows only free classes', async () => {
  await openExplore();

  await pressButton('Free');

  expect(getMountedClassIds()).toEqual(['awake', 'cafe', 'meeting', 'panic']);
});

test('Favourites shows only the favourite classes', async () => {
  await openExplore();
  enterQuery('bill');
  await pressButton('Add After opening a bill to favourites');
  await pressButton('Clear search');

  await pressButton('Favourites');

  expect(getMountedClassIds()).toEqual(['bill']);
});

test('Favourites shows its empty state when there are none', async () => {
  await openExplore();

  await pressButton('Favourites');

  expect(await screen.findByText('No favourites yet')).toBeOnTheScreen();
});

test('a Favourite reaches the server', async () => {
  const member = await openExplore();
  enterQuery('meeting');

  await pressButton('Add Before a hard meeting to favourites');

  await waitFor(async () => {
    const { favourites } = await member.fetchServerData();
    expect(favourites).toMatchObject([{ classId: 'meeting' }]);
  });
});

test.each([
  [false, 'After opening a bill, CBT, 30 seconds, with Maya, locked'],
  [true, 'After opening a bill, CBT, 30 seconds, with Maya'],
])('with isSubscriber %s, a paid class is labelled "%s"', async (isSubscriber, expectedLabel) => {
  await openExplore({ isSubscriber });

  enterQuery('bill');

  expect(await screen.findByRole('button', { name: expectedLabel })).toBeOnTheScreen();
});

test('a withdrawn class leaves the results', async () => {
  await openExplore();
  await pressButton('Free');

  receiveClasses([
    { ...TEST_CATALOG.classes.find(({ id }) => id === 'meeting'), isWithdrawn: true },
  ]);

  expect(getMountedClassIds()).toEqual(['awake', 'cafe', 'panic']);
});

test('offline, search still works below a notice', async () => {
  await openExplore();
  setAirplaneMode(true);

  enterQuery('panic');

  expect(await screen.findByText(/You’re offline/)).toBeOnTheScreen();
  expect(getMountedClassIds()).toEqual(['panic']);
});

test('with 1,080 classes, the grid mounts only the cards near the viewport', async () => {
  const viewport = { width: 390, height: 600 };
  const rowHeight = 250;
  await openExplore();
  receiveClasses(buildClasses(1066));
  await screen.findByText('1,080 classes');
  const grid = screen.getByTestId('class-grid');

  // Jest computes no layout, so the test reports the sizes that a phone would.
  const [firstCard] = screen.UNSAFE_getAllByType(ClassCard);
  fireEvent(firstCard, 'layout', {
    nativeEvent: { layout: { x: 0, y: 0, width: 390, height: rowHeight } },
  });
  fireEvent(grid, 'layout', { nativeEvent: { layout: viewport } });
  fireEvent(grid, 'contentSizeChange', viewport.width, 540 * rowHeight);
  for (let batchIndex = 0; batchIndex < 10; batchIndex += 1) {
    act(() => jest.advanceTimersByTime(100));
  }

  // The viewport and the three below it hold ten rows of two cards.
  expect(getMountedClassIds()).toHaveLength(20);
});
