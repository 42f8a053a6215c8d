export const FEET_ON_THE_FLOOR = {
  id: 'feet',
  coachId: 'theo',
  name: 'Feet on the floor',
  technique: 'meditation',
  concerns: ['panic', 'anxiety', 'stress', 'lackOfFocus', 'overthinking'],
  requiredTraits: [],
  excludedTraits: [],
  isFree: true,
  scene: 'coach',
  steps: [
    { durationSec: 3, action: 'greet', cue: 'Right. Feet first', hint: 'Keep your eyes open' },
    {
      durationSec: 7,
      action: 'rest',
      cue: 'Name the feeling',
      hint: 'One word will do',
      caption: 'Eyes open. Name what you feel. One word will do.',
    },
    {
      durationSec: 8,
      action: 'scanFeet',
      cue: 'Press your feet down',
      hint: 'Or your hands, on a chair',
      caption: 'Press your feet into the floor. Hands on a chair work too. Feel worse? Stop.',
    },
    {
      durationSec: 7,
      action: 'lookAround',
      cue: 'Look around',
      hint: 'Find three solid things',
      caption: 'Now look around. Find three solid things. That’s where you are.',
      panicCaption:
        'Look around. Find three solid things. New chest pain, fainting or severe breathlessness? Get urgent help.',
    },
    {
      durationSec: 5,
      action: 'close',
      cue: 'Solid ground',
      hint: 'It’s there whenever you need it',
    },
  ],
};
