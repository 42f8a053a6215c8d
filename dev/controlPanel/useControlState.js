import { useCallback, useEffect, useState } from 'react';

const POLL_INTERVAL_MS = 1000;

/** Resolves to { email, code }, or to null when no code was sent or the server is unreachable. */
async function fetchLatestSignInCode(apiUrl) {
  try {
    const response = await fetch(`${apiUrl}/dev/sign-in-code`);
    return response.status === 200 ? await response.json() : null;
  } catch {
    return null;
  }
}

async function readControlState({ apiUrl, billing, healthSource, push }) {
  return {
    signInCode: await fetchLatestSignInCode(apiUrl),
    purchaseOutcome: billing.getPurchaseOutcome(),
    hasPendingPurchase: billing.hasPendingPurchase(),
    health: healthSource.getState(),
    pushPermission: await push.getPermission(),
    reminderCount: (await push.getScheduled()).length,
  };
}

/** Polls the fakes and the mail inbox, which the app also changes. state is null at first. */
export function useControlState(services) {
  const [state, setState] = useState(null);
  const refreshState = useCallback(() => readControlState(services).then(setState), [services]);

  useEffect(() => {
    refreshState();
    const timer = setInterval(refreshState, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [refreshState]);

  return { state, refreshState };
}
