import { fetchAccountExport } from '../../services/accountApi';
import { selectToday } from '../device/selectors';
import { selectHealthExport } from '../health/selectors';
import { selectQueuedWrites } from '../syncQueue/selectors';
import { flushSyncQueue } from '../syncQueue/thunks';

/**
 * Shares one JSON file with the server's records and with what only this device holds.
 * Rejects with an ApiError or a NetworkError when the server's part is unavailable.
 */
export function exportMemberData() {
  return async (dispatch, getState, { httpClient, shareFile }) => {
    await dispatch(flushSyncQueue());
    // Read before the request, so that a write sent meanwhile appears in at least one list.
    const queuedWrites = selectQueuedWrites(getState());
    const serverData = await fetchAccountExport(httpClient);
    const memberData = {
      exportedAt: new Date().toISOString(),
      ...serverData,
      ...selectHealthExport(getState()),
      unsentChanges: queuedWrites.map(({ operation, record }) => ({ operation, record })),
    };
    await shareFile({
      fileName: `leeway-export-${selectToday(getState())}.json`,
      mimeType: 'application/json',
      content: JSON.stringify(memberData, null, 2),
    });
  };
}
