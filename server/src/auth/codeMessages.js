const WORDING_BY_PURPOSE = {
  signIn: {
    subject: 'Your Leeway sign-in code',
    introduction: 'Your code to sign in to Leeway is',
    reassurance: 'Nobody can sign in without it.',
  },
  deleteAccount: {
    subject: 'Confirm that you want to delete your Leeway account',
    introduction: 'Your code to permanently delete your Leeway account is',
    reassurance: 'Nothing is deleted without it.',
  },
};

/** The code stays out of the subject, which mail servers log and lock screens show. */
export function buildCodeMessage({ purpose, code, lifetimeMin }) {
  const { subject, introduction, reassurance } = WORDING_BY_PURPOSE[purpose];
  const paragraphs = [
    `${introduction} ${code}`,
    `It works once, for the next ${lifetimeMin} minutes.`,
    `If you didn't ask for this code, you can ignore this email.\n${reassurance}`,
  ];
  return { subject, text: paragraphs.join('\n\n') };
}
