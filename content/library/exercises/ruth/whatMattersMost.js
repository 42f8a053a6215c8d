export const WHAT_MATTERS_MOST = {
  id: 'matters',
  coachId: 'ruth',
  name: 'What matters most',
  technique: 'cbt',
  concerns: ['relationships', 'lowMood', 'lowEnergy'],
  requiredTraits: [],
  isFree: false,
  scene: 'prompt',
  steps: [
    { durationSec: 3, action: 'greet', cue: 'One small choice', hint: 'Keep it within reach' },
    {
      durationSec: 13,
      action: 'think',
      cue: 'Choose a quality',
      hint: 'Kind, honest, patient, brave',
      caption: 'How would you like to be today? Kind, perhaps, or honest, or brave. One is plenty.',
      card: { label: 'Today', text: '“I’d like to be a little more…”' },
    },
    {
      durationSec: 14,
      action: 'think',
      cue: 'Find one small act',
      hint: 'Towards yourself counts',
      caption:
        'What small thing would such a person do next? Skip anything unsafe. Kindness to yourself counts.',
      card: { label: 'One act', text: 'What would that look like in five minutes?' },
    },
    {
      durationSec: 9,
      action: 'smile',
      cue: 'Choose your moment',
      hint: 'It needn’t go perfectly',
      caption: 'Choose your moment for it. It needn’t go perfectly to be worth doing.',
      card: { label: 'When', text: '“I’ll do it when…”' },
    },
    {
      durationSec: 5,
      action: 'close',
      cue: 'That will do nicely',
      hint: 'One small act is plenty',
    },
  ],
};
