import { createSlice, nanoid } from '@reduxjs/toolkit';

/** An item is { id, operation, recordKey, record }. operations.js lists the operations. */
export const syncQueueSlice = createSlice({
  name: 'syncQueue',
  initialState: { items: [], refusedRecordKeys: [] },
  reducers: {
    /** Each write carries the whole record, so it replaces an unsent one with its recordKey. */
    writeQueued: {
      prepare: (write) => ({ payload: { id: nanoid(), ...write } }),
      reducer(state, { payload: item }) {
        state.items = [
          ...state.items.filter(({ recordKey }) => recordKey !== item.recordKey),
          item,
        ];
      },
    },
    writeDequeued(state, { payload: itemId }) {
      state.items = state.items.filter(({ id }) => id !== itemId);
    },
    /** Drops the item, and keeps its recordKey so that no later sync resends the record. */
    writeRefused(state, { payload: item }) {
      state.items = state.items.filter(({ id }) => id !== item.id);
      state.refusedRecordKeys = [...new Set([...state.refusedRecordKeys, item.recordKey])];
    },
    /** Moves a failed item to the end, where it delays no other record. */
    writeDeferred(state, { payload: itemId }) {
      state.items = [
        ...state.items.filter(({ id }) => id !== itemId),
        ...state.items.filter(({ id }) => id === itemId),
      ];
    },
  },
});

export const { writeQueued, writeDequeued, writeRefused, writeDeferred } = syncQueueSlice.actions;
