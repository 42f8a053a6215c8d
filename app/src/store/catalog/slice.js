import { createSlice, original } from '@reduxjs/toolkit';

/** A changed record keeps its index, and a new one is appended. */
function mergeById(storedRecords, changedRecords) {
  const entries = [...storedRecords, ...changedRecords].map((record) => [record.id, record]);
  return [...new Map(entries).values()];
}

export const catalogSlice = createSlice({
  name: 'catalog',
  initialState: { coaches: [], classes: [], series: [], syncedAt: null },
  reducers: {
    catalogChangesReceived(state, { payload: changes }) {
      const { coaches, classes, series } = original(state);
      return {
        coaches: mergeById(coaches, changes.coaches),
        classes: mergeById(classes, changes.classes),
        series: mergeById(series, changes.series),
        syncedAt: changes.syncedAt,
      };
    },
  },
});

export const { catalogChangesReceived } = catalogSlice.actions;
