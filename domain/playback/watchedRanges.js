/**
 * The largest position change between two reports that still counts as playback. A larger one is
 * a seek, or a report that the player emitted before it applied a seek.
 */
const MAX_PLAYBACK_STEP_SEC = 2;
/** Absorbs the difference between a container's duration and the catalog's whole seconds. */
const ROUNDING_TOLERANCE_SEC = 0.1;

/** `ranges` holds the played [startSec, endSec] intervals, which never overlap. */
export const INITIAL_WATCH_PROGRESS = { positionSec: 0, ranges: [] };

function addRange(ranges, [startSec, endSec]) {
  const isOverlapping = (range) => range[0] <= endSec && range[1] >= startSec;
  const bounds = [startSec, endSec, ...ranges.filter(isOverlapping).flat()];
  const mergedRange = [Math.min(...bounds), Math.max(...bounds)];
  return [...ranges.filter((range) => !isOverlapping(range)), mergedRange];
}

/** Returns the progress after the player reported positionSec. */
export function recordPlaybackPosition(progress, positionSec) {
  if (!Number.isFinite(positionSec)) return progress;
  const stepSec = positionSec - progress.positionSec;
  if (stepSec <= 0 || stepSec > MAX_PLAYBACK_STEP_SEC) return recordSeek(progress, positionSec);
  return { positionSec, ranges: addRange(progress.ranges, [progress.positionSec, positionSec]) };
}

/** Returns the progress after a seek to positionSec, which adds no watched time. */
export function recordSeek(progress, positionSec) {
  return { positionSec, ranges: progress.ranges };
}

/** Returns the number of distinct whole seconds played. */
export function getWatchedSec({ ranges }) {
  const totalSec = ranges.reduce((sum, [startSec, endSec]) => sum + endSec - startSec, 0);
  return Math.floor(totalSec + ROUNDING_TOLERANCE_SEC);
}
