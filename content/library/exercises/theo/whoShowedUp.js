export const WHO_SHOWED_UP = {
  id: 'thanks',
  coachId: 'theo',
  name: 'Who showed up',
  technique: 'cbt',
  concerns: ['loneliness', 'lowMood', 'relationships'],
  requiredTraits: ['reconnection'],
  isFree: false,
  scene: 'prompt',
  steps: [
    { durationSec: 3, action: 'greet', cue: 'Think back', hint: 'Small things count' },
    {
      durationSec: 12,
      action: 'think',
      cue: 'Recall a kindness',
      hint: 'From anyone, at any time',
      caption:
        'Think of one decent thing someone did for you. Small counts. Stings too much? Stop.',
      card: { label: 'Remember', text: 'Who did something decent for you?' },
    },
    {
      durationSec: 12,
      action: 'think',
      cue: 'Why did it matter?',
      hint: 'Be specific',
      caption: 'What difference did it make? Be specific. They thought you were worth the trouble.',
      card: { label: 'The detail', text: 'What did it change for you that day?' },
    },
    {
      durationSec: 12,
      action: 'think',
      cue: 'Put it in a line',
      hint: 'Sending is optional',
      caption: 'Put it in one line. Send it or keep it. Either works.',
      card: { label: 'You could say', text: '“I still think about that. Thank you.”' },
    },
    { durationSec: 5, action: 'close', cue: 'That was real', hint: 'Keep hold of it' },
  ],
};
