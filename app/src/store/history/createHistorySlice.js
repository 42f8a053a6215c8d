import { isNewerRecord } from '@leeway/domain';
import { createSlice, original } from '@reduxjs/toolkit';

/**
 * Creates the slice for CheckIns or Sessions: `items` in ascending order of timeField, and the
 * server's `cursor` for the records received so far. The latest updatedAt wins.
 */
export function createHistorySlice({ name, timeField }) {
  function compareByTime(first, second) {
    return (first[timeField] > second[timeField]) - (first[timeField] < second[timeField]);
  }

  function mergeRecords(state, records) {
    const recordsById = new Map(original(state).items.map((record) => [record.id, record]));
    const newerRecords = records.filter((record) =>
      isNewerRecord(record, recordsById.get(record.id)),
    );
    if (newerRecords.length > 0) {
      newerRecords.forEach((record) => recordsById.set(record.id, record));
      state.items = [...recordsById.values()].sort(compareByTime);
    }
  }

  return createSlice({
    name,
    initialState: { items: [], cursor: null },
    reducers: {
      recordSaved(state, { payload: record }) {
        mergeRecords(state, [record]);
      },
      pageReceived(state, { payload: page }) {
        mergeRecords(state, page.items);
        state.cursor = page.cursor;
      },
    },
  });
}
