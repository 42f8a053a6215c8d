export const ONE_SHORT_HELLO = {
  id: 'hello',
  coachId: 'theo',
  name: 'One short hello',
  technique: 'cbt',
  concerns: ['loneliness', 'lowMood'],
  requiredTraits: [],
  isFree: true,
  scene: 'prompt',
  steps: [
    { durationSec: 3, action: 'greet', cue: 'One message', hint: 'Short is fine' },
    {
      durationSec: 11,
      action: 'think',
      cue: 'Pick one person',
      hint: 'Someone safe and easy',
      caption: 'Pick one person. Someone safe. It doesn’t matter how long it’s been.',
      card: { label: 'Who', text: 'Who would be glad to see your name?' },
    },
    {
      durationSec: 13,
      action: 'think',
      cue: 'Find one line',
      hint: 'No apology, no big news',
      caption: 'Think of one line. No apology. No big news. Borrow mine if you like.',
      card: { label: 'You could say', text: '“You crossed my mind. How are things?”' },
    },
    {
      durationSec: 10,
      action: 'think',
      cue: 'Choose when',
      hint: 'Straight after this is good',
      caption:
        'Decide when to send it, or skip it today. Replies can be slow. That’s not a verdict.',
      card: { label: 'When', text: 'Right after this, or at a time you pick.' },
    },
    { durationSec: 5, action: 'close', cue: 'That’s your part', hint: 'A reply may take a while' },
  ],
};
