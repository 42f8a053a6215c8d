export const selectQueuedWrites = (state) => state.syncQueue.items;
export const selectQueuedWriteCount = (state) => state.syncQueue.items.length;
