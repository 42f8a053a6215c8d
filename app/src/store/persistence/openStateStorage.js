import { shallowEqual } from 'react-redux';

import { readChunkedText, writeChunkedText } from './chunkedStorage';

/** redux-persist recreates _persist at each launch, so only its version is compared. */
function getComparableState(state) {
  return { ...state, _persist: state?._persist.version };
}

/**
 * Reads every key, then resolves to a redux-persist storage engine that serves those values.
 * redux-persist overwrites a key whose read fails, so a failure must reject here, before it starts.
 */
export async function openStateStorage(keys) {
  const readEntry = async (key) => [key, JSON.parse(await readChunkedText(key))];
  const storedStates = new Map(await Promise.all(keys.map(readEntry)));
  let lastWrite = Promise.resolve();

  async function writeChangedState(key, state) {
    if (!shallowEqual(getComparableState(state), getComparableState(storedStates.get(key)))) {
      await writeChunkedText(key, JSON.stringify(state));
      storedStates.set(key, state);
    }
  }

  return {
    getItem: async (key) => storedStates.get(key),

    /** Writes run one at a time, in call order, whether or not the previous one failed. */
    setItem(key, stagedState) {
      // redux-persist passes the same object each time and mutates it.
      const state = { ...stagedState };
      const startWrite = () => writeChangedState(key, state);
      lastWrite = lastWrite.then(startWrite, startWrite);
      return lastWrite;
    },
  };
}
