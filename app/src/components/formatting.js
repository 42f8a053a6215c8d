/** Returns the duration as it appears on a class, such as '45 sec'. */
export function formatDuration(durationSec) {
  return `${durationSec} sec`;
}

/** Returns the count with its noun, such as '1 class' or '1,080 classes'. */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count.toLocaleString('en-GB')} ${count === 1 ? singular : plural}`;
}
