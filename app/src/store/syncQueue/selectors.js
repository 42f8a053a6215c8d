export const selectQueuedWrites = (state) => state.syncQueue.items;
export const selectQueuedWriteCount = (state) => state.syncQueue.items.length;
export const selectRefusedRecordKeys = (state) => state.syncQueue.refusedRecordKeys;

export const selectQueuedRecordKeys = (state) =>
  selectQueuedWrites(state).map(({ recordKey }) => recordKey);
