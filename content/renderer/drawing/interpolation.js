export function clampNumber(value, minimum = 0, maximum = 1) {
  return Math.min(maximum, Math.max(minimum, value));
}

export function interpolateNumber(start, end, ratio) {
  return start + (end - start) * ratio;
}

export function interpolatePoint(start, end, ratio) {
  return {
    x: interpolateNumber(start.x, end.x, ratio),
    y: interpolateNumber(start.y, end.y, ratio),
  };
}

/** Sine easing. A ratio outside 0 to 1 is clamped. */
export function easeInOut(ratio) {
  return (1 - Math.cos(Math.PI * clampNumber(ratio))) / 2;
}

/** Returns a sine wave from -1 to 1 that starts at 0 and rises. */
export function getSineWave(timeSec, periodSec) {
  return Math.sin((2 * Math.PI * timeSec) / periodSec);
}

export function toRadians(degrees) {
  return (degrees * Math.PI) / 180;
}

export function toDegrees(radians) {
  return (radians * 180) / Math.PI;
}

/** Returns the equivalent angle from -180 to 180 degrees. */
export function wrapAngle(degrees) {
  return degrees - 360 * Math.round(degrees / 360);
}
