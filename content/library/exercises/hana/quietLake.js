export const QUIET_LAKE = {
  id: 'lake',
  coachId: 'hana',
  name: 'A quiet lake',
  technique: 'sleep',
  concerns: ['poorSleep'],
  requiredTraits: [],
  excludedTraits: [],
  isFree: true,
  scene: 'night',
  steps: [
    {
      durationSec: 3,
      action: 'greet',
      cue: 'Somewhere quiet',
      hint: 'This lake, or a place you love',
    },
    {
      durationSec: 15,
      action: 'rest',
      cue: 'What can you see?',
      hint: 'Moonlight on the water',
      caption:
        'Picture a lake at night, eyes open or closed. Where does the moonlight fall? Stop if it stirs a hard memory.',
    },
    {
      durationSec: 15,
      action: 'listen',
      cue: 'What can you hear?',
      hint: 'Water against the stones',
      caption:
        'What can you hear? Perhaps water against the stones, and a long gap before it comes again.',
    },
    {
      durationSec: 15,
      action: 'rest',
      cue: 'What can you feel?',
      hint: 'Cool air, a warm blanket',
      caption: 'The air is cool and you are wrapped up warm. How heavy is the blanket?',
    },
    { durationSec: 5, action: 'close', cue: 'Stay by the water', hint: 'Put the screen down now' },
  ],
};
