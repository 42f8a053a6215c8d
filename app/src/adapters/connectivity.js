import NetInfo from '@react-native-community/netinfo';

/** Calls listener(isOnline) now and on every change. Returns the unsubscribe function. */
export function subscribeToConnectivity(listener) {
  // By default NetInfo polls a Google host on iOS. configure() drops listeners, so it comes first.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  // isConnected is null while unknown.
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
