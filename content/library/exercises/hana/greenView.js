export const GREEN_VIEW = {
  id: 'green',
  coachId: 'hana',
  name: 'A green view',
  technique: 'meditation',
  concerns: ['lowEnergy', 'lackOfFocus', 'burnout', 'lowMood'],
  requiredTraits: [],
  excludedTraits: [],
  isFree: false,
  scene: 'coach',
  steps: [
    { durationSec: 3, action: 'greet', cue: 'Rest your eyes', hint: 'On something that grows' },
    {
      durationSec: 10,
      action: 'lookAround',
      cue: 'Find something green',
      hint: 'A tree, a plant or these leaves',
      caption:
        'Eyes open. Is there a tree or a plant in sight? The leaves in this picture will do.',
    },
    {
      durationSec: 15,
      action: 'rest',
      cue: 'Let your gaze soften',
      hint: 'How many shades are there?',
      caption:
        'Let your gaze rest there. How many shades can you find? Stop if your eyes feel strained.',
    },
    {
      durationSec: 15,
      action: 'smile',
      cue: 'Follow one leaf',
      hint: 'Slowly, around its edge',
      caption: 'Choose one leaf and follow its edge. Notice that it wants nothing from you.',
    },
    { durationSec: 5, action: 'close', cue: 'Come back slowly', hint: 'The view will keep' },
  ],
};
