import { useDeferredValue, useEffect, useState } from 'react';

import { openStore } from './openStore';

const OPENING_RESULT = { store: null, hasFailed: false };

/** Opens the store, which is null until then, and starts its effects after the first paint. */
export function useOpenedStore(services) {
  const [result, setResult] = useState(OPENING_RESULT);
  const { store, startEffects, hasFailed } = result;
  const isOpening = result === OPENING_RESULT;

  // Attempts never overlap, because two stores would write to the same storage keys.
  useEffect(() => {
    if (isOpening) {
      openStore(services).then(
        (openedStore) => setResult({ ...openedStore, hasFailed: false }),
        () => setResult({ store: null, hasFailed: true }),
      );
    }
  }, [isOpening, services]);

  // React can run effects before it paints. A deferred value changes only afterwards.
  const startDeferredEffects = useDeferredValue(startEffects);
  useEffect(() => startDeferredEffects?.(), [startDeferredEffects]);

  return { store, hasFailed, retryOpening: () => setResult(OPENING_RESULT) };
}
