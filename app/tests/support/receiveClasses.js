import { act } from '@testing-library/react-native';

import { catalogChangesReceived } from '../../src/store/catalog/slice';
import { getStore } from './app';

/** Adds or replaces classes in the running app only, because all tests share the server's catalog. */
export function receiveClasses(classes) {
  const store = getStore();
  const { syncedAt } = store.getState().catalog;
  act(() => {
    store.dispatch(catalogChangesReceived({ coaches: [], classes, series: [], syncedAt }));
  });
}
