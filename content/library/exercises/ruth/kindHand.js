export const KIND_HAND = {
  id: 'kind',
  coachId: 'ruth',
  name: 'A kind hand',
  technique: 'meditation',
  concerns: ['loneliness', 'lowMood', 'stress', 'burnout'],
  requiredTraits: [],
  excludedTraits: [],
  isFree: false,
  scene: 'coach',
  steps: [
    { durationSec: 3, action: 'greet', cue: 'Just a moment', hint: 'Touch is optional' },
    {
      durationSec: 8,
      action: 'handOnHeart',
      cue: 'Hand on your chest',
      hint: 'Warm and steady',
      caption: 'Lay a hand on your chest, eyes open or closed. You may skip the touch.',
    },
    {
      durationSec: 9,
      action: 'handOnHeart',
      cue: 'One kind thought',
      hint: '“I’m doing what I can”',
      caption: 'Leave it there, as you would for a tired child. Think: I’m doing what I can.',
    },
    { durationSec: 5, action: 'close', cue: 'There now', hint: 'That’s all it takes' },
  ],
};
