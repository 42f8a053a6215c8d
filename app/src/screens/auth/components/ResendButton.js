import { millisecondsInSecond } from 'date-fns/constants';
import { useEffect, useState } from 'react';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { createStylesHook } from '../../../theme/createStylesHook';

// A new code replaces the last, so an immediate resend would invalidate an email in transit.
const COOLDOWN_SEC = 30;

/** Shows a countdown for COOLDOWN_SEC after mounting. Change its key to restart it. */
export function ResendButton({ isLoading, onPress }) {
  const styles = useStyles();
  const [remainingSec, setRemainingSec] = useState(COOLDOWN_SEC);

  useEffect(() => {
    // Timers pause while the member is in their mail app, so each tick reads the clock.
    const startedAtMs = Date.now();
    const intervalId = setInterval(() => {
      // Without Math.abs, a clock that is set back an hour would add an hour to the countdown.
      const elapsedSec = Math.round(Math.abs(Date.now() - startedAtMs) / millisecondsInSecond);
      setRemainingSec(COOLDOWN_SEC - elapsedSec);
      if (elapsedSec >= COOLDOWN_SEC) {
        clearInterval(intervalId);
      }
    }, millisecondsInSecond);
    return () => clearInterval(intervalId);
  }, []);

  if (remainingSec > 0) {
    return (
      <AppText color="textSecondary" align="center" style={styles.countdown}>
        Send a new code in {remainingSec} sec
      </AppText>
    );
  }
  return <Button label="Send a new code" variant="text" isLoading={isLoading} onPress={onPress} />;
}

const useStyles = createStylesHook(({ minTargetSize, typography }) => ({
  countdown: { paddingVertical: (minTargetSize - typography.body.lineHeight) / 2 },
}));
