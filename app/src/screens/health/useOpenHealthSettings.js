import { showErrorToast } from '../../adapters/toast';
import { useServices } from '../../services/ServicesContext';

/** Returns a press handler that calls HealthSource.openSettings and reports a failure. */
export function useOpenHealthSettings() {
  const { healthSource } = useServices();

  return () =>
    healthSource
      .openSettings()
      .catch(() => showErrorToast(`Leeway couldn’t open ${healthSource.storeName}.`));
}
