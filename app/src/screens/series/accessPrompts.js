/** What a member without access reads, by access status. Each action opens the Paywall. */
export const ACCESS_PROMPTS = {
  none: {
    title: 'Series are part of Leeway Plus',
    message: 'Build a habit with one short class a day.',
    actionLabel: 'See plans',
  },
  unverified: {
    title: 'Reconnect to open your series',
    message: 'Go online for a moment so that Leeway can confirm your subscription.',
    actionLabel: 'Confirm subscription',
  },
};
