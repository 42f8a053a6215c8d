/** Returns { title, hint } for an access that prevents reading, and undefined for any other. */
export function describeAccessProblem(access, storeName) {
  return {
    denied: {
      title: 'Health access is off',
      hint: `Reconnect ${storeName} to see your Mental Fitness score.`,
    },
    updateRequired: {
      title: `Install or update ${storeName}`,
      hint: 'Your Mental Fitness score needs its latest version.',
    },
    unavailable: {
      title: `This device doesn’t support ${storeName}`,
      hint: 'Leeway can’t work out a score here. Everything else still works.',
    },
  }[access];
}
