export const PARK_THE_WORRY = {
  id: 'park',
  coachId: 'owen',
  name: 'Park the worry',
  technique: 'sleep',
  concerns: ['poorSleep'],
  requiredTraits: ['worry'],
  excludedTraits: [],
  isFree: false,
  scene: 'night',
  steps: [
    {
      durationSec: 3,
      action: 'greet',
      cue: 'Office hours are over',
      hint: 'Let’s book this for tomorrow',
    },
    {
      durationSec: 11,
      action: 'think',
      cue: 'Give it a title',
      hint: 'Five words at most',
      caption:
        'Give the worry a title, five words at most. Jot it down if there’s paper. Stop if it grows.',
    },
    {
      durationSec: 11,
      action: 'think',
      cue: 'Give it a time',
      hint: 'Tomorrow, well before bed',
      caption:
        'Book it ten minutes tomorrow, well before bed. It’ll get a far better version of you.',
    },
    {
      durationSec: 9,
      action: 'rest',
      cue: 'If it comes back',
      hint: '“You have an appointment”',
      caption: 'If it turns up early, remind it politely that it has an appointment.',
    },
    {
      durationSec: 6,
      action: 'exhale',
      cue: 'Breathe out',
      hint: 'Nothing more tonight',
      caption: 'Breathe out, eyes open or shut. No further business.',
    },
    {
      durationSec: 5,
      action: 'close',
      cue: 'Closed until morning',
      hint: 'Put the screen down now',
    },
  ],
};
