export const SMALLEST_STEP = {
  id: 'step',
  coachId: 'owen',
  name: 'The smallest step',
  technique: 'cbt',
  concerns: ['lowMood', 'lowEnergy', 'lackOfFocus', 'burnout'],
  requiredTraits: [],
  isFree: false,
  scene: 'prompt',
  steps: [
    { durationSec: 3, action: 'greet', cue: 'Let’s aim low', hint: 'Small is the whole idea' },
    {
      durationSec: 10,
      action: 'think',
      cue: 'Pick one thing',
      hint: 'Useful or pleasant',
      caption: 'Pick one thing that would make the next hour slightly better. Slightly is plenty.',
      card: { label: 'One thing', text: 'What would make the next hour a bit better?' },
    },
    {
      durationSec: 11,
      action: 'think',
      cue: 'Now shrink it',
      hint: 'Until it’s almost silly',
      caption: 'Shrink it until it’s faintly ridiculous. One line, one cup, one shoe.',
      card: { label: 'Smaller', text: 'What could I do in two minutes?' },
    },
    {
      durationSec: 10,
      action: 'think',
      cue: 'See the first move',
      hint: 'Which hand? Which object?',
      caption:
        'Picture the first move. You can stop after it. If weeks go by like this, do tell a doctor.',
      card: { label: 'First move', text: '“All I have to do is…”' },
    },
    { durationSec: 5, action: 'close', cue: 'Over to you', hint: 'Just that one step' },
  ],
};
