import AsyncStorage from '@react-native-async-storage/async-storage';

export const ANDROID_MAX_ROW_BYTES = 2_000_000;

/** Returns the text of every row in the device's storage, by key. */
export function copyStoredRows() {
  return { ...AsyncStorage.__INTERNAL_MOCK_STORAGE__ };
}

export function restoreStoredRows(rows) {
  AsyncStorage.__INTERNAL_MOCK_STORAGE__ = rows;
}
