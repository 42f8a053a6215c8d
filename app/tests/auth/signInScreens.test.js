import { buildSession } from '@leeway/server/tests/support/builders';
import { act, screen } from '@testing-library/react-native';
import { millisecondsInHour } from 'date-fns/constants';

import { signOut } from '../../src/store/account/thunks';
import { toggleFavourite } from '../../src/store/favourites/thunks';
import { getStore, launchApp, launchSignedInApp, pressButton, pressControl } from '../support/app';
import { returnToApp } from '../support/device';
import { createEmail, createMember, fetchSignInCode } from '../support/members';
import {
  buildErrorResponse,
  getRequests,
  interceptRequests,
  setServerReachable,
} from '../support/network';
import {
  enterCode,
  findCodeField,
  openCodeEntry,
  signInThroughScreens,
  submitEmail,
} from '../support/signInFlow';
import { waitForSync } from '../support/store';

const ONBOARDING_TITLE = 'What can we help with?';

function limitRequests(retryAfterSec) {
  interceptRequests(() => {
    const response = buildErrorResponse(429, 'rate_limited');
    response.headers.set('Retry-After', String(retryAfterSec));
    return response;
  });
}

async function expireSignIn() {
  const { member } = await launchSignedInApp();
  interceptRequests(() => buildErrorResponse(401, 'unauthorized'));
  returnToApp();
  return member;
}

describe('Welcome', () => {
  test('says that Leeway is not a medical service', async () => {
    await launchApp();

    expect(await screen.findByText(/not a medical service/)).toBeOnTheScreen();
  });

  test.each(['Help', 'Privacy policy', 'Terms of use'])(
    'opens %s without an account',
    async (label) => {
      await launchApp();

      await pressControl('link', label);

      expect(await screen.findByRole('header', { name: label })).toBeOnTheScreen();
    },
  );

  test('explains an expired sign-in', async () => {
    await expireSignIn();

    expect(await screen.findByText('Your sign-in has expired')).toBeOnTheScreen();
  });

  test('says how to keep the writes that are queued when a sign-in expires', async () => {
    await expireSignIn();

    act(() => getStore().dispatch(toggleFavourite('meeting')));

    expect(await screen.findByText(/Sign in with the same email/)).toBeOnTheScreen();
  });
});

describe('email entry', () => {
  test('is prefilled after an expired sign-in', async () => {
    const member = await expireSignIn();

    await pressButton('Sign in');

    expect(await screen.findByLabelText('Email address')).toHaveDisplayValue(member.email);
  });

  test.each([
    ['  ', 'Enter your email address.'],
    ['ana.example.com', 'Enter an email address like name@example.com.'],
  ])('rejects "%s" beside the field', async (emailText, expectedMessage) => {
    await launchApp();

    await submitEmail(emailText);

    expect(await screen.findByRole('alert', { name: expectedMessage })).toBeOnTheScreen();
  });

  test('sends the code on "Try again" once the server is reachable', async () => {
    await launchApp();
    setServerReachable(false);
    await submitEmail(createEmail());
    await screen.findByText(/couldn’t reach Leeway/);

    setServerReachable(true);
    await pressButton('Try again');

    expect(await findCodeField()).toBeOnTheScreen();
  });

  test.each([
    [20, '1 minute'],
    [1500, '25 minutes'],
    [80_000, '23 hours'],
  ])('shows a Retry-After of %d s as %s', async (retryAfterSec, expectedDelay) => {
    await launchApp();
    limitRequests(retryAfterSec);

    await submitEmail(createEmail());

    expect(
      await screen.findByText(`Too many attempts. You can try again in ${expectedDelay}.`),
    ).toBeOnTheScreen();
  });

  test('lets a rate-limited member use the code that they already have', async () => {
    await launchApp();
    const code = await openCodeEntry(createEmail());
    await pressButton('Back');
    limitRequests(1500);
    await pressButton('Send code');

    await pressButton('I already have a code');
    interceptRequests(null);
    await enterCode(code);

    expect(await screen.findByText(ONBOARDING_TITLE)).toBeOnTheScreen();
  });
});

describe('code entry', () => {
  test.each([
    ['with spaces', (code) => ` ${code.slice(0, 3)} ${code.slice(3)} `],
    ['inside a sentence', (code) => `Valid for 10 minutes: ${code}.`],
  ])('accepts a code pasted %s', async (_condition, formatCode) => {
    await launchApp();
    const code = await openCodeEntry(createEmail());

    await enterCode(formatCode(code));

    expect(await screen.findByText(ONBOARDING_TITLE)).toBeOnTheScreen();
  });

  test('replaces the digits typed so far with a pasted code', async () => {
    await launchApp();
    const code = await openCodeEntry(createEmail());
    await enterCode('12');

    await enterCode(`12${code}`);

    expect(await screen.findByText(ONBOARDING_TITLE)).toBeOnTheScreen();
  });

  test('clears a wrong code and says why', async () => {
    await launchApp();
    const code = await openCodeEntry(createEmail());

    await enterCode(code === '000000' ? '111111' : '000000');

    expect(await screen.findByRole('alert', { name: /wrong or has expired/ })).toBeOnTheScreen();
    expect(await findCodeField()).toHaveDisplayValue('');
  });

  test('spends no attempt on an incomplete code', async () => {
    await launchApp();
    await openCodeEntry(createEmail());

    await enterCode('123');
    await pressButton('Continue');

    expect(await screen.findByRole('alert', { name: 'Enter all 6 digits.' })).toBeOnTheScreen();
    expect(getRequests().map(({ path }) => path)).toEqual(['/auth/code']);
  });

  test('keeps the code for "Try again" when the server is unreachable', async () => {
    await launchApp();
    const code = await openCodeEntry(createEmail());
    setServerReachable(false);
    await enterCode(code);
    await screen.findByText(/couldn’t reach Leeway/);

    setServerReachable(true);
    await pressButton('Try again');

    expect(await screen.findByText(ONBOARDING_TITLE)).toBeOnTheScreen();
  });

  test('offers no resend during the cooldown', async () => {
    await launchApp();

    await openCodeEntry(createEmail());

    expect(screen.getByText(/^Send a new code in \d+ sec/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();
  });

  test('offers a resend when the clock is set back during the cooldown', async () => {
    await launchApp();
    await openCodeEntry(createEmail());

    jest.setSystemTime(Date.now() - millisecondsInHour);
    act(() => jest.advanceTimersByTime(30_000));

    expect(screen.getByRole('button', { name: 'Send a new code' })).toBeOnTheScreen();
  });

  test('signs in with a code that was resent after the cooldown', async () => {
    const email = createEmail();
    await launchApp();
    await openCodeEntry(email);
    act(() => jest.advanceTimersByTime(30_000));

    await pressButton('Send a new code');
    await screen.findByText('A new code is on its way');
    await enterCode(await fetchSignInCode(email));

    expect(await screen.findByText(ONBOARDING_TITLE)).toBeOnTheScreen();
  });
});

test('an address with capitals and a leading space has the same account and history', async () => {
  const email = createEmail();
  await launchApp();
  await signInThroughScreens(` ${email.toUpperCase()}`);
  await screen.findByText(ONBOARDING_TITLE);
  const firstAuthSubject = getStore().getState().account.authSubject;
  await act(() => getStore().dispatch(signOut()));
  await createMember({ email, sessions: [buildSession({ classId: 'meeting' })] });

  await signInThroughScreens(email);
  await pressButton('Skip');
  await waitForSync(getStore());
  await pressButton(/^Your coach/);

  expect(getStore().getState().account.authSubject).toBe(firstAuthSubject);
  expect(await screen.findByLabelText('Classes together: 1')).toBeOnTheScreen();
});
