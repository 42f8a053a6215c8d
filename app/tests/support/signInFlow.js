import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from './app';
import { fetchSignInCode } from './members';

/** Starts on Welcome, and presses "Send code" for emailText. */
export async function submitEmail(emailText) {
  await pressButton('Sign in');
  fireEvent.changeText(await screen.findByLabelText('Email address'), emailText);
  await pressButton('Send code');
}

export function findCodeField() {
  return screen.findByLabelText('6-digit code');
}

export async function enterCode(text) {
  fireEvent.changeText(await findCodeField(), text);
}

/** Starts on Welcome, ends on the code screen, and resolves to the emailed code. */
export async function openCodeEntry(emailText) {
  await submitEmail(emailText);
  await findCodeField();
  return fetchSignInCode(emailText.trim().toLowerCase());
}

export async function signInThroughScreens(emailText) {
  await enterCode(await openCodeEntry(emailText));
}
