export { computeMean, computeMedian, computeSum } from './aggregation.js';
export * from './calendarMonth.js';
export * from './checkInHistory.js';
export { listDatesBetween } from './dateRange.js';
export * from './streak.js';
