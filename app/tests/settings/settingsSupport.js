import { fireEvent, screen } from '@testing-library/react-native';

import { createGrantedPush } from '../reminders/pushSupport';
import { launchSignedInApp, pressButton } from '../support/app';

/** Takes launchSignedInApp's options and a Push, which has permission by default. */
export async function launchSettings({ push = createGrantedPush(), ...options } = {}) {
  const context = await launchSignedInApp({ ...options, services: { push } });
  await pressButton('Settings');
  await screen.findByText('Signed in as');
  return { ...context, push };
}

export async function typeDeletionConfirmation(text) {
  await pressButton('Delete account');
  fireEvent.changeText(await screen.findByLabelText('Type DELETE to confirm'), text);
}

export function findWelcomeButton() {
  return screen.findByRole('button', { name: 'Sign in' });
}
