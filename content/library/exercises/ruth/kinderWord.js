export const KINDER_WORD = {
  id: 'word',
  coachId: 'ruth',
  name: 'A kinder word',
  technique: 'meditation',
  concerns: ['lowMood', 'loneliness', 'relationships', 'anger', 'burnout'],
  requiredTraits: [],
  excludedTraits: [],
  isFree: false,
  scene: 'coach',
  steps: [
    {
      durationSec: 3,
      action: 'greet',
      cue: 'Come and sit a moment',
      hint: 'Plain words are enough',
    },
    {
      durationSec: 12,
      action: 'rest',
      cue: 'Admit it’s hard',
      hint: '“This is difficult”',
      caption:
        'First, you may admit that this is hard. Keep your eyes open if you like, and stop if it’s too much.',
    },
    {
      durationSec: 12,
      action: 'lookAround',
      cue: 'You’re in company',
      hint: '“Other people feel this too”',
      caption:
        'A great many people have felt just this, and some are feeling it now. It doesn’t make you odd.',
    },
    {
      durationSec: 13,
      action: 'handOnHeart',
      cue: 'Say something kind',
      hint: '“I can go easy on myself”',
      caption:
        'Now say what you’d like to hear from someone fond of you. Plain words will do nicely.',
    },
    { durationSec: 5, action: 'close', cue: 'There now', hint: 'Keep that voice nearby' },
  ],
};
