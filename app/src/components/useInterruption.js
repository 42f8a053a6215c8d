import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AppState } from 'react-native';

/**
 * Calls onInterruption when the app leaves the foreground, and when the screen loses focus or
 * unmounts. onInterruption must keep its identity between renders.
 */
export function useInterruption(onInterruption) {
  useFocusEffect(
    useCallback(() => {
      // iOS can terminate an app from the app switcher, where its state is only `inactive`.
      const subscription = AppState.addEventListener('change', (appState) => {
        if (appState !== 'active') onInterruption();
      });
      return () => {
        subscription.remove();
        onInterruption();
      };
    }, [onInterruption]),
  );
}
