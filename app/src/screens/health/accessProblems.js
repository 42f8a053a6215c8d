/** Returns { title, hint } for an access that prevents reading, and undefined for any other. */
export function describeAccessProblem(access, storeName) {
  return {
    denied: {
      title: 'Health access is off',
      hint: `Reconnect ${storeName} to see your Mental Fitness score.`,
    },
    updateRequired: {
      title: `Install or update ${storeName}`,
      hint: 'Leeway needs the latest version to work out your Mental Fitness score.',
    },
    unavailable: {
      title: 'No Mental Fitness score on this phone',
      hint: `It doesn’t support ${storeName}. Everything else in Leeway still works.`,
    },
  }[access];
}
