export const FIVE_SENSES = {
  id: 'senses',
  coachId: 'hana',
  name: 'Five senses',
  technique: 'meditation',
  concerns: ['panic', 'anxiety', 'overthinking'],
  requiredTraits: [],
  excludedTraits: [],
  isFree: true,
  scene: 'coach',
  steps: [
    { durationSec: 3, action: 'greet', cue: 'Come back to here', hint: 'Skip any sense you like' },
    {
      durationSec: 14,
      action: 'lookAround',
      cue: 'Five things you see',
      hint: 'Name each one slowly',
      caption:
        'With your eyes open, what are five things you can see? Skip any sense that doesn’t suit you.',
    },
    {
      durationSec: 12,
      action: 'scanHands',
      cue: 'Four you can feel',
      hint: 'Fabric, air, the ground',
      caption: 'What are four things you can feel? A sleeve, perhaps, or the air on your face.',
      panicCaption:
        'What are four things you can feel? If you have new chest pain, fainting or severe breathlessness, get urgent help.',
    },
    {
      durationSec: 10,
      action: 'listen',
      cue: 'Three you can hear',
      hint: 'Near or far',
      caption: 'Which three sounds are here, near or far?',
    },
    {
      durationSec: 8,
      action: 'rest',
      cue: 'Two you can smell',
      hint: 'Faint ones count',
      caption: 'Can you find two smells? Faint ones count.',
    },
    {
      durationSec: 6,
      action: 'rest',
      cue: 'One you can taste',
      hint: 'Whatever is there',
      caption: 'And one taste, whatever is there?',
    },
    { durationSec: 5, action: 'close', cue: 'You are here', hint: 'Go round again if it helps' },
  ],
};
