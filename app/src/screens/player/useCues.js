import { useEffect, useState } from 'react';

import { fetchCues } from '../../services/captionsApi';
import { useServices } from '../../services/ServicesContext';

/** Returns { cues, hasFailed, retryLoading }. `cues` is empty until captionsPath has loaded. */
export function useCues(captionsPath) {
  const { apiUrl } = useServices();
  const [cues, setCues] = useState([]);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!hasFailed) fetchCues(apiUrl, captionsPath).then(setCues, () => setHasFailed(true));
  }, [apiUrl, captionsPath, hasFailed]);

  return { cues, hasFailed, retryLoading: () => setHasFailed(false) };
}
