import { useKeepAwake } from 'expo-keep-awake';

/** Keeps the display on while mounted. */
export function KeepAwake() {
  // Deactivation rejects on Android when the activity has already been destroyed.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
