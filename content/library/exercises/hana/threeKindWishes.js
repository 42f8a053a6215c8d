export const THREE_KIND_WISHES = {
  id: 'wishes',
  coachId: 'hana',
  name: 'Three kind wishes',
  technique: 'meditation',
  concerns: ['loneliness', 'relationships'],
  requiredTraits: ['reconnection'],
  excludedTraits: [],
  isFree: false,
  scene: 'coach',
  steps: [
    { durationSec: 3, action: 'greet', cue: 'Three small wishes', hint: 'Start with someone easy' },
    {
      durationSec: 13,
      action: 'smile',
      cue: 'For someone you like',
      hint: '“May today be gentle with you”',
      caption:
        'Who is easy to like? A pet counts. Wish them a gentle day. If it stirs grief, you can stop.',
    },
    {
      durationSec: 13,
      action: 'handOnHeart',
      cue: 'For yourself',
      hint: '“May today be gentle with me”',
      caption:
        'Can you offer yourself the same wish, with eyes open or closed? Half meaning it is enough.',
    },
    {
      durationSec: 13,
      action: 'rest',
      cue: 'For a stranger',
      hint: 'Someone who feels as you do',
      caption: 'Somewhere, a stranger feels just as you do now. What would you wish for them?',
    },
    { durationSec: 5, action: 'close', cue: 'Three of you, now', hint: 'Notice how that feels' },
  ],
};
