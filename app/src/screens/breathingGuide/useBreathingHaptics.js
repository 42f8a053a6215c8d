import { EXHALE_DURATION_SEC } from '@leeway/domain';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useEffect } from 'react';

/** Emits a light impact on each second of an inhale, and one heavy impact as an exhale starts. */
export function useBreathingHaptics({ phase, phaseRemainingSec }) {
  useEffect(() => {
    if (phase === 'inhale') {
      impactAsync(ImpactFeedbackStyle.Light);
    } else if (phase === 'exhale' && phaseRemainingSec === EXHALE_DURATION_SEC) {
      impactAsync(ImpactFeedbackStyle.Heavy);
    }
  }, [phase, phaseRemainingSec]);
}
