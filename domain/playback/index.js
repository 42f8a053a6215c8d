export * from './breathingTimeline.js';
export * from './crisisLines.js';
export * from './cues.js';
export * from './safetyAdvice.js';
export * from './watchedRanges.js';
