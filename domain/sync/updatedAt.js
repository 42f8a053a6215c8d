/**
 * Returns the updatedAt for a write at now over previousRecord, which may be undefined.
 * The latest write wins, so the value must increase even when the device's clock has gone back.
 */
export function getNextUpdatedAt(previousRecord, now) {
  const earliestMs = previousRecord?.updatedAt ? Date.parse(previousRecord.updatedAt) + 1 : 0;
  return new Date(Math.max(now.getTime(), earliestMs)).toISOString();
}

/** Returns true when record must replace storedRecord, which may be undefined. */
export function isNewerRecord(record, storedRecord) {
  return !storedRecord || (record.updatedAt ?? '') > (storedRecord.updatedAt ?? '');
}
