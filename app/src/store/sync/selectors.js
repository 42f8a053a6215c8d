/** True until the current sync has ended, with or without success. */
export const selectIsSyncPending = (state) => ['idle', 'running'].includes(state.sync.status);
