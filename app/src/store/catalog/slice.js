import { createSlice, original } from '@reduxjs/toolkit';

/** A changed record keeps its index, and a new one is appended. */
function mergeById(storedRecords, changedRecords) {
  const entries = [...storedRecords, ...changedRecords].map((record) => [record.id, record]);
  return [...new Map(entries).values()];
}

function mergeCatalogs(storedCatalog, changes) {
  return {
    coaches: mergeById(storedCatalog.coaches, changes.coaches),
    classes: mergeById(storedCatalog.classes, changes.classes),
    series: mergeById(storedCatalog.series, changes.series),
    syncedAt: changes.syncedAt,
  };
}

function withdrawRecords(records) {
  return records.map((record) => ({ ...record, isWithdrawn: true }));
}

export const catalogSlice = createSlice({
  name: 'catalog',
  initialState: { coaches: [], classes: [], series: [], syncedAt: null },
  reducers: {
    catalogChangesReceived: (state, { payload: changes }) =>
      mergeCatalogs(original(state), changes),
    /** A stored record that catalog lacks is kept as withdrawn, because history may refer to it. */
    fullCatalogReceived(state, { payload: catalog }) {
      const { coaches, classes, series } = original(state);
      const withdrawnCatalog = {
        coaches: withdrawRecords(coaches),
        classes: withdrawRecords(classes),
        series: withdrawRecords(series),
      };
      return mergeCatalogs(withdrawnCatalog, catalog);
    },
  },
});

export const { catalogChangesReceived, fullCatalogReceived } = catalogSlice.actions;
