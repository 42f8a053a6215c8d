import { Buffer } from 'node:buffer';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { readChunkedText, writeChunkedText } from '../../src/store/persistence/chunkedStorage';
import { ANDROID_MAX_ROW_BYTES, copyStoredRows } from '../support/storage';

function getStoredRows() {
  return Object.values(copyStoredRows());
}

test("text of three-byte characters is stored in rows under Android's limit", async () => {
  await writeChunkedText('key', '安'.repeat(2_000_000));

  const rowSizes = getStoredRows().map((row) => Buffer.byteLength(row));
  expect(Math.max(...rowSizes)).toBeLessThan(ANDROID_MAX_ROW_BYTES);
});

test('no row ends inside a surrogate pair', async () => {
  await writeChunkedText('key', `a${'🌊'.repeat(600_000)}`);

  expect(getStoredRows().every((row) => row.isWellFormed())).toBe(true);
});

test('an interrupted write leaves the previous text readable', async () => {
  await writeChunkedText('key', 'previous');
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));

  await expect(writeChunkedText('key', 'x'.repeat(600_000))).rejects.toThrow('disk is full');

  expect(await readChunkedText('key')).toBe('previous');
});

test('a shorter text leaves no row of the longer one', async () => {
  await writeChunkedText('key', 'x'.repeat(1_200_000));

  await writeChunkedText('key', 'short');

  expect(await AsyncStorage.getAllKeys()).toEqual(['key', 'key:2:0']);
});

test('a missing chunk is an error, not a shorter text', async () => {
  await writeChunkedText('key', 'x'.repeat(600_000));
  await AsyncStorage.removeItem('key:1:1');

  await expect(readChunkedText('key')).rejects.toThrow('Stored chunk key:1:1 is missing');
});
