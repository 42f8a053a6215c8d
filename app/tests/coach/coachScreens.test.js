import { buildClasses, buildSession } from '@leeway/server/tests/support/builders';
import { screen, waitFor } from '@testing-library/react-native';

import { launchSignedInApp, pressButton, pressControl } from '../support/app';
import { receiveClasses } from '../support/receiveClasses';

async function openCoach(options) {
  const { member } = await launchSignedInApp(options);
  await pressButton(/^Your coach/);
  await screen.findByRole('header', { name: 'Your coach' });
  return member;
}

test('Coach shows the bio and says that coaches are illustrated guides', async () => {
  await openCoach();

  expect(screen.getByText('Maya keeps things slow and simple.')).toBeOnTheScreen();
  expect(screen.getByText(/illustrated guides/)).toBeOnTheScreen();
});

test('the totals count only completed Sessions with the chosen coach', async () => {
  await openCoach({
    sessions: [
      ...['meeting', 'meeting', 'awake', 'bill'].map((classId) =>
        buildSession({ classId, watchedSec: 30 }),
      ),
      buildSession({ classId: 'meeting', watchedSec: 10, completed: false }),
      buildSession({ classId: 'panic', watchedSec: 30 }),
    ],
  });

  expect(screen.getByLabelText('Classes together: 4')).toBeOnTheScreen();
  expect(screen.getByLabelText('Minutes together: 2')).toBeOnTheScreen();
});

test('free classes for the member’s concerns come first, and paid content is under "For subscribers"', async () => {
  await openCoach({ profile: { coachId: 'theo', concerns: ['loneliness'] } });

  const texts = screen.getAllByText(
    /Free classes|For subscribers|café|panic|week|deadline|meeting/,
  );

  expect(texts.map(({ props }) => props.children)).toEqual([
    'Free classes',
    'Alone in a café',
    'When panic rises',
    'For subscribers',
    'A calmer week',
    'With a deadline close',
  ]);
});

test('"Show all" expands the free classes beyond the first three', async () => {
  const freeClassLabel = /seconds$/;
  await openCoach();
  receiveClasses(buildClasses(4));
  expect(screen.getAllByRole('button', { name: freeClassLabel })).toHaveLength(3);

  await pressButton('Show all 6 free classes');

  expect(screen.getAllByRole('button', { name: freeClassLabel })).toHaveLength(6);
});

test('a saved change of coach shows on Coach and reaches the server', async () => {
  const member = await openCoach();
  await pressButton('Change coach');

  await pressControl('radio', /^Theo/);
  await pressButton('Save');

  expect(await screen.findByRole('header', { name: 'Theo' })).toBeOnTheScreen();
  await waitFor(async () => expect((await member.fetchServerData()).profile.coachId).toBe('theo'));
});

test('leaving the picker without saving keeps the coach', async () => {
  await openCoach();
  await pressButton('Change coach');

  await pressControl('radio', /^Theo/);
  await pressButton('Back');

  expect(await screen.findByRole('header', { name: 'Maya' })).toBeOnTheScreen();
});
