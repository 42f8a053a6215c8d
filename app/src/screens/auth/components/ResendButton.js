import { millisecondsInSecond } from 'date-fns/constants';
import { useEffect, useState } from 'react';

import { Button } from '../../../components/Button';

// A new code replaces the last, so an immediate resend would invalidate an email in transit.
const COOLDOWN_SEC = 30;

/** Disabled for COOLDOWN_SEC after mounting. Change its key to restart the cooldown. */
export function ResendButton({ isLoading, onPress }) {
  const [remainingSec, setRemainingSec] = useState(COOLDOWN_SEC);

  useEffect(() => {
    // Timers pause while the member is in their mail app, so each tick reads the clock.
    const startedAtMs = Date.now();
    const intervalId = setInterval(() => {
      const elapsedSec = Math.round((Date.now() - startedAtMs) / millisecondsInSecond);
      setRemainingSec(COOLDOWN_SEC - elapsedSec);
      if (elapsedSec >= COOLDOWN_SEC) {
        clearInterval(intervalId);
      }
    }, millisecondsInSecond);
    return () => clearInterval(intervalId);
  }, []);

  return (
    <Button
      label={remainingSec > 0 ? `Send a new code in ${remainingSec} sec` : 'Send a new code'}
      variant="text"
      disabled={remainingSec > 0}
      isLoading={isLoading}
      onPress={onPress}
    />
  );
}
