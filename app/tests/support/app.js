import { cleanup, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { App } from '../../src/App';
import { HomeScreen } from '../../src/screens/home/HomeScreen';
import { selectHasEntitlement } from '../../src/store/entitlement/selectors';
import { setAppState } from './device';
import { registerProcess, terminateApp } from './process';
import { createServices } from './services';
import { flushStorage, launchSignedInStore, waitForState, waitForSync } from './store';

export function getStore() {
  return screen.UNSAFE_getByType(Provider).props.store;
}

/** Returns Home's navigation object, which can open any of a member's screens. */
export function getNavigation() {
  return screen.UNSAFE_getByType(HomeScreen).props.navigation;
}

export function renderApp(services) {
  render(<App services={services} />);
  registerProcess(cleanup);
}

/** Launches the app on the device's current storage. Resolves to { services } once it shows. */
export async function launchApp(services = createServices()) {
  renderApp(services);
  await waitFor(getStore);
  return { services };
}

/** Swipes the app away, as a member would, and launches it again. */
export async function relaunchApp(services) {
  setAppState('background');
  await flushStorage(getStore());
  await terminateApp();
  setAppState('active');
  return launchApp(services);
}

/** Waits for the control with this role and accessible name, then presses it. */
export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function openTab(name) {
  return pressControl('tab', name);
}

/**
 * Launches on Home, fully synced. Takes launchSignedInStore's options, and healthAnswer: the button
 * to press on the health permission screen, or null to stay there. Resolves to { member, services }.
 */
export async function launchSignedInApp({ healthAnswer = 'Skip', ...options } = {}) {
  const { member, services } = await launchSignedInStore(options);
  await terminateApp();
  await launchApp(services);
  if (healthAnswer) {
    await pressButton(healthAnswer);
    await screen.findByRole('tab', { name: 'Home' });
  }
  if (options.isSubscriber) {
    await waitForState(getStore(), selectHasEntitlement);
  }
  await waitForSync(getStore());
  return { member, services };
}
