export const THREE_GOOD_THINGS = {
  id: 'good',
  coachId: 'ruth',
  name: 'Three good things',
  technique: 'sleep',
  concerns: ['poorSleep'],
  requiredTraits: [],
  excludedTraits: ['fright'],
  isFree: false,
  scene: 'night',
  steps: [
    {
      durationSec: 3,
      action: 'greet',
      cue: 'Before you drift off',
      hint: 'One is enough on a hard day',
    },
    {
      durationSec: 14,
      action: 'think',
      cue: 'Something you enjoyed',
      hint: 'A taste, a song, some sun',
      caption:
        'Think of one small thing you enjoyed today. A hot drink will do nicely. Eyes open or closed.',
    },
    {
      durationSec: 14,
      action: 'think',
      cue: 'Someone who was kind',
      hint: 'It may have been you',
      caption:
        'Now someone who was decent, even in passing. Skip it if nothing comes. One is enough.',
    },
    {
      durationSec: 14,
      action: 'think',
      cue: 'Something good now',
      hint: 'The pillow, the quiet',
      caption:
        'And one thing that’s all right this very minute. The cool side of the pillow, perhaps.',
    },
    { durationSec: 5, action: 'close', cue: 'Take those to bed', hint: 'Put the screen down now' },
  ],
};
