export * from './planReminders.js';
export * from './quietHours.js';
export * from './slots.js';
