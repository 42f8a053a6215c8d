import { isNewerRecord } from '@leeway/domain';

import { selectQueuedRecordKeys, selectRefusedRecordKeys } from '../syncQueue/selectors';
import { saveAndQueue } from '../syncQueue/thunks';

/** Returns the thunk creators { saveRecord, pullRecords } for a slice from createHistorySlice. */
export function createHistoryThunks({ slice, fetchPage, operation, recordKeyPrefix }) {
  function saveRecord(record) {
    const recordKey = recordKeyPrefix + record.id;
    return saveAndQueue(slice.actions.recordSaved(record), { operation, recordKey });
  }

  /** Selects the records that the server has accepted or sent. */
  function selectSyncedRecords(state) {
    const unsyncedKeys = new Set([
      ...selectQueuedRecordKeys(state),
      ...selectRefusedRecordKeys(state),
    ]);
    return state[slice.name].items.filter(({ id }) => !unsyncedKeys.has(recordKeyPrefix + id));
  }

  /** Stores every page after cursor, and resolves to those pages. */
  function pullPages(cursor) {
    return async (dispatch, getState, { httpClient }) => {
      const page = await fetchPage(httpClient, cursor);
      dispatch(slice.actions.pageReceived(page));
      const laterPages = page.hasMore ? await dispatch(pullPages(page.cursor)) : [];
      return [page, ...laterPages];
    };
  }

  function resendMissingRecords() {
    return async (dispatch, getState) => {
      const serverRecords = (await dispatch(pullPages(null))).flatMap(({ items }) => items);
      const serverRecordsById = new Map(serverRecords.map((record) => [record.id, record]));
      selectSyncedRecords(getState())
        .filter((record) => isNewerRecord(record, serverRecordsById.get(record.id)))
        .forEach((record) => dispatch(saveRecord(record)));
    };
  }

  function pullRecords() {
    return async (dispatch, getState) => {
      const syncedCount = selectSyncedRecords(getState()).length;
      const pages = await dispatch(pullPages(getState()[slice.name].cursor));
      // Records are never deleted, so a lower count means that a backup was restored.
      if (pages.at(-1).totalCount < syncedCount) {
        await dispatch(resendMissingRecords());
      }
    };
  }

  return { saveRecord, pullRecords };
}
