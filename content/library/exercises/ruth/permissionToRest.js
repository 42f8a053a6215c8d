export const PERMISSION_TO_REST = {
  id: 'rest',
  coachId: 'ruth',
  name: 'Permission to rest',
  technique: 'meditation',
  concerns: ['lowEnergy', 'burnout', 'stress'],
  requiredTraits: [],
  excludedTraits: [],
  isFree: false,
  scene: 'coach',
  steps: [
    { durationSec: 3, action: 'greet', cue: 'Nothing to do here', hint: 'Eyes open or closed' },
    {
      durationSec: 10,
      action: 'release',
      cue: 'Let yourself be held',
      hint: 'By the chair or the floor',
      caption:
        'Let the chair or the floor take your weight. Eyes open or closed, and stop whenever you like.',
    },
    {
      durationSec: 12,
      action: 'relaxFace',
      cue: 'Stop trying',
      hint: 'Even to relax',
      caption: 'You needn’t breathe any special way. You needn’t even relax.',
    },
    {
      durationSec: 14,
      action: 'rest',
      cue: 'Simply sit',
      hint: 'I’ll watch the time',
      caption: 'Nobody needs you for these few seconds. I’ll keep an eye on the time.',
    },
    { durationSec: 5, action: 'close', cue: 'Go gently', hint: 'You don’t have to earn a rest' },
  ],
};
