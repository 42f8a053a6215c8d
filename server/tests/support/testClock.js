import { millisecondsInMinute } from 'date-fns/constants';

/** Returns a clock that starts at startTime and moves only when a test advances it. */
export function createTestClock(startTime = new Date()) {
  let nowMs = startTime.getTime();

  function advanceMinutes(minuteCount) {
    nowMs += minuteCount * millisecondsInMinute;
  }

  return {
    now: () => new Date(nowMs),
    advanceMinutes,
    advanceHours: (hourCount) => advanceMinutes(hourCount * 60),
    advanceDays: (dayCount) => advanceMinutes(dayCount * 24 * 60),
  };
}
