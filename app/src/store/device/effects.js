import { millisecondsInMinute } from 'date-fns/constants';
import { AppState } from 'react-native';

import { subscribeToConnectivity } from '../../adapters/connectivity';
import { appForegrounded } from '../lifecycle';
import { selectIsOnline } from './selectors';
import { clockTicked, connectivityChanged, readClock } from './slice';

/** Turns the device's clock, connectivity and app state into actions. */
export function startDeviceEffects({ store, services }) {
  let tickTimer;

  function scheduleTick() {
    clearTimeout(tickTimer);
    tickTimer = setTimeout(handleTick, millisecondsInMinute - (Date.now() % millisecondsInMinute));
  }

  function handleTick() {
    store.dispatch(clockTicked(readClock()));
    scheduleTick();
  }

  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') {
      handleTick();
      store.dispatch(appForegrounded());
    } else {
      // redux-persist writes on a timer, and timers stop in the background.
      services.persistor.flush();
    }
  });

  const unsubscribeFromConnectivity = subscribeToConnectivity((isOnline) => {
    if (isOnline !== selectIsOnline(store.getState())) {
      store.dispatch(connectivityChanged(isOnline));
    }
  });

  scheduleTick();

  return () => {
    clearTimeout(tickTimer);
    appStateSubscription.remove();
    unsubscribeFromConnectivity();
  };
}
