export const THUMBNAIL_COUNTS = { day: 180, night: 48 };

/** Returns a file name without its extension, such as day-001 for setName day and index 0. */
export function formatThumbnailName(setName, index) {
  return `${setName}-${String(index + 1).padStart(3, '0')}`;
}
