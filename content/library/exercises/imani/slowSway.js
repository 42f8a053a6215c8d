export const SLOW_SWAY = {
  id: 'sway',
  coachId: 'imani',
  name: 'A slow sway',
  technique: 'movement',
  concerns: ['panic', 'anxiety', 'anger', 'overthinking', 'relationships', 'loneliness'],
  requiredTraits: [],
  excludedTraits: [],
  isFree: true,
  scene: 'coach',
  steps: [
    { durationSec: 3, action: 'greet', cue: 'Sway with me', hint: 'Sit down if you feel unsteady' },
    {
      durationSec: 10,
      action: 'sway',
      cue: 'Side to side',
      hint: 'Tiny is fine',
      caption:
        'Shift your weight from side to side. Tiny is fine. Sit if you’re unsteady, and stop if dizzy.',
    },
    {
      durationSec: 10,
      action: 'sway',
      cue: 'Feel the ground',
      hint: 'One side, then the other',
      caption: 'That’s it. Eyes open, and feel the ground catch you on each side.',
    },
    {
      durationSec: 9,
      action: 'fadingSway',
      cue: 'Smaller and smaller',
      hint: 'Until it hardly shows',
      caption: 'Now make it smaller, and smaller, until only you know it’s there.',
      panicCaption:
        'Now make it smaller. If you have new chest pain, fainting or severe breathlessness, get urgent help.',
    },
    {
      durationSec: 5,
      action: 'rest',
      cue: 'Find the middle',
      hint: 'And settle there',
      caption: 'Come to rest in the middle. There you are.',
    },
    { durationSec: 5, action: 'close', cue: 'Steady', hint: 'That rhythm goes where you go' },
  ],
};
