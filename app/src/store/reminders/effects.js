export function startRemindersEffects() {}
