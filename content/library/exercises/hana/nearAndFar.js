export const NEAR_AND_FAR = {
  id: 'sounds',
  coachId: 'hana',
  name: 'Near and far',
  technique: 'meditation',
  concerns: ['lackOfFocus', 'overthinking', 'stress'],
  requiredTraits: [],
  excludedTraits: [],
  isFree: false,
  scene: 'coach',
  steps: [
    { durationSec: 3, action: 'greet', cue: 'Just listen', hint: 'Or use your eyes instead' },
    {
      durationSec: 12,
      action: 'listen',
      cue: 'The nearest sound',
      hint: 'Or the nearest thing you see',
      caption:
        'What is the nearest sound? If listening is hard, skip it and use your open eyes instead.',
    },
    {
      durationSec: 12,
      action: 'listen',
      cue: 'The farthest sound',
      hint: 'Or the farthest thing you see',
      caption: 'And the farthest? Notice how it arrives without any help from you.',
    },
    {
      durationSec: 12,
      action: 'rest',
      cue: 'Both at once',
      hint: 'You, in the middle',
      caption: 'Can you hold near and far together? If a thought comes, let it be one more sound.',
    },
    { durationSec: 5, action: 'close', cue: 'A wider space', hint: 'It was here all along' },
  ],
};
