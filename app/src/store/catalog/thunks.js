import { fetchCatalog } from '../../services/catalogApi';
import { catalogChangesReceived, fullCatalogReceived } from './slice';

export function pullCatalog() {
  return async (dispatch, getState, { httpClient }) => {
    const changes = await fetchCatalog(httpClient, getState().catalog.syncedAt);
    if (changes.needsFullSync) {
      dispatch(fullCatalogReceived(await fetchCatalog(httpClient, null)));
      return;
    }
    // Storing only a new syncedAt would rewrite the whole catalog on disk.
    if (changes.coaches.length + changes.classes.length + changes.series.length > 0) {
      dispatch(catalogChangesReceived(changes));
    }
  };
}
