import { millisecondsInDay } from 'date-fns/constants';

import { addDaysToDate } from '../time/localTime.js';
import { groupByProperty } from './aggregation.js';

/** Returns every date (YYYY-MM-DD) from `from` to `to`, both inclusive. */
export function listDatesBetween(from, to) {
  const dayCount = (Date.parse(to) - Date.parse(from)) / millisecondsInDay + 1;
  return Array.from({ length: dayCount }, (_, index) => addDaysToDate(from, index));
}

/** Returns a Map from localDate to its Sessions or CheckIns, for the dates in the range. */
export function groupByLocalDate(records, from, to) {
  const recordsInRange = records.filter(({ localDate }) => localDate >= from && localDate <= to);
  return groupByProperty(recordsInRange, 'localDate');
}
