export const CHECK_THE_EVIDENCE = {
  id: 'evidence',
  coachId: 'owen',
  name: 'Check the evidence',
  technique: 'cbt',
  concerns: ['anxiety', 'lowMood', 'overthinking', 'loneliness'],
  requiredTraits: ['selfCriticism'],
  excludedTraits: [],
  isFree: false,
  scene: 'prompt',
  steps: [
    {
      durationSec: 3,
      action: 'greet',
      cue: 'Let’s test a thought',
      hint: 'Real problems stay real',
    },
    {
      durationSec: 11,
      action: 'think',
      cue: 'Catch the thought',
      hint: 'What is your mind telling you?',
      caption:
        'What’s your mind saying about you? Get the exact words. Stop if this makes it louder.',
      card: { label: 'The thought', text: 'Put it into one sentence.' },
    },
    {
      durationSec: 12,
      action: 'think',
      cue: 'What supports it?',
      hint: 'Facts only',
      caption:
        'What supports it? Facts only, please. If there’s a real problem, it stays on the list.',
      card: { label: 'For', text: 'What do I know for a fact?' },
    },
    {
      durationSec: 14,
      action: 'think',
      cue: 'What doesn’t fit?',
      hint: 'What would a friend point out?',
      caption: 'Now, what has it left out? Minds are rather selective editors.',
      card: { label: 'Against', text: 'What has this thought left out?' },
    },
    {
      durationSec: 13,
      action: 'think',
      cue: 'Say it fairly',
      hint: 'Accurate beats cheerful',
      caption: 'Write a second draft with both sides in. It needn’t be cheerful, only accurate.',
      card: { label: 'A fairer version', text: '“It’s true that…, and it’s also true that…”' },
    },
    { durationSec: 5, action: 'close', cue: 'A fairer draft', hint: 'Use that one today' },
  ],
};
