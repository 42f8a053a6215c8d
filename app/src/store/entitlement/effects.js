export function startEntitlementEffects() {}
