/**
 * Returns the caption at positionSec, or null between cues. A cue is { startSec, endSec, text },
 * with an exclusive endSec. Overlapping cues each take a line.
 */
export function getCaptionText(cues, positionSec) {
  const activeCues = cues.filter((cue) => cue.startSec <= positionSec && positionSec < cue.endSec);
  return activeCues.length > 0 ? activeCues.map((cue) => cue.text).join('\n') : null;
}
