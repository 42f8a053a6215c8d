export const SOMETHING_TO_TOUCH = {
  id: 'object',
  coachId: 'ruth',
  name: 'Something to touch',
  technique: 'meditation',
  concerns: ['panic', 'anxiety', 'lackOfFocus', 'overthinking'],
  requiredTraits: [],
  excludedTraits: [],
  isFree: true,
  scene: 'coach',
  steps: [
    { durationSec: 3, action: 'greet', cue: 'Find something near', hint: 'A key, a sleeve, a cup' },
    {
      durationSec: 10,
      action: 'holdCup',
      cue: 'Take it in your hand',
      hint: 'Is it warm or cool?',
      caption:
        'Take hold of something near you. A sleeve will do. Keep your eyes open, and stop if you wish.',
    },
    {
      durationSec: 10,
      action: 'holdCup',
      cue: 'Run your thumb over it',
      hint: 'Rough, smooth, ridged',
      caption: 'Run your thumb over it slowly. Find a seam, or a worn place.',
      panicCaption:
        'Run your thumb over it slowly. If you have new chest pain, fainting or severe breathlessness, do get urgent help.',
    },
    {
      durationSec: 10,
      action: 'holdCup',
      cue: 'Have a good look',
      hint: 'Find one new detail',
      caption: 'Now have a good look at it. You needn’t feel calm. Only keep it company.',
    },
    { durationSec: 5, action: 'close', cue: 'Keep it with you', hint: 'For as long as you like' },
  ],
};
