export function startHealthEffects() {}
