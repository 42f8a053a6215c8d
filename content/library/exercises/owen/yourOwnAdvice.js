export const YOUR_OWN_ADVICE = {
  id: 'advice',
  coachId: 'owen',
  name: 'Your own advice',
  technique: 'cbt',
  concerns: ['stress', 'anger', 'relationships', 'burnout', 'loneliness', 'lowMood', 'anxiety'],
  requiredTraits: [],
  excludedTraits: [],
  isFree: false,
  scene: 'prompt',
  steps: [
    {
      durationSec: 3,
      action: 'greet',
      cue: 'Take a step back',
      hint: 'Skip this if you feel unreal',
    },
    {
      durationSec: 12,
      action: 'think',
      cue: 'Use your own name',
      hint: 'Say what’s going on',
      caption:
        'Say what you’re feeling, using your own name. Skip this if you feel detached or unreal.',
      card: { label: 'From outside', text: '“[Your name] is feeling… because…”' },
    },
    {
      durationSec: 9,
      action: 'rest',
      cue: 'Does it make sense?',
      hint: 'As you’d judge a friend',
      caption: 'If a friend told you that, would you think it understandable? I think you would.',
      card: { label: 'Be fair', text: 'Would I blame a friend for feeling this?' },
    },
    {
      durationSec: 12,
      action: 'think',
      cue: 'Give some advice',
      hint: 'One kind, practical line',
      caption:
        'What would you tell that friend they need right now? Say it to yourself, in the same tone.',
      card: { label: 'Your advice', text: '“Listen, what you need right now is…”' },
    },
    { durationSec: 5, action: 'close', cue: 'Sound advice', hint: 'Consider taking it' },
  ],
};
