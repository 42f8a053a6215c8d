export const SURF_THE_URGE = {
  id: 'urge',
  coachId: 'hana',
  name: 'Surf the urge',
  technique: 'meditation',
  concerns: ['anger', 'lackOfFocus'],
  requiredTraits: ['urge'],
  excludedTraits: [],
  isFree: false,
  scene: 'coach',
  steps: [
    { durationSec: 3, action: 'greet', cue: 'Wait with me', hint: 'An urge to harm? Get help now' },
    {
      durationSec: 10,
      action: 'think',
      cue: 'What is the urge?',
      hint: 'Rate it from one to ten',
      caption:
        'What do you want to do, and how strongly, out of ten? If it’s to harm yourself or anyone, stop and get help.',
    },
    {
      durationSec: 13,
      action: 'scanChest',
      cue: 'Where does it pull?',
      hint: 'Hands, jaw or chest',
      caption:
        'Where does it pull? Hands, jaw, chest? Watch it with your eyes open, and do nothing.',
    },
    {
      durationSec: 13,
      action: 'rest',
      cue: 'Watch it move',
      hint: 'Rising, steady or falling?',
      caption: 'Is it rising, steady or falling? Notice that you can feel it without obeying it.',
    },
    {
      durationSec: 8,
      action: 'think',
      cue: 'Rate it again',
      hint: 'Any number is fine',
      caption: 'What is the number now? Any answer is fine.',
    },
    { durationSec: 5, action: 'close', cue: 'You waited', hint: 'Now you get to choose' },
  ],
};
