import { useEffect, useState } from 'react';

import { openStore } from './openStore';

/** Opens the store, which is null until then, and starts its effects after the first render. */
export function useOpenedStore(services) {
  const [result, setResult] = useState({ store: null, hasFailed: false });
  const [attemptCount, setAttemptCount] = useState(1);
  const { store, startEffects, hasFailed } = result;

  useEffect(() => {
    openStore(services).then(
      (openedStore) => setResult({ ...openedStore, hasFailed: false }),
      () => setResult({ store: null, hasFailed: true }),
    );
  }, [services, attemptCount]);

  useEffect(() => startEffects?.(), [startEffects]);

  return { store, hasFailed, retryOpening: () => setAttemptCount(attemptCount + 1) };
}
