export const NAME_THE_THOUGHT = {
  id: 'unhook',
  coachId: 'ruth',
  name: 'Name the thought',
  technique: 'meditation',
  concerns: ['overthinking', 'anxiety', 'lackOfFocus'],
  requiredTraits: ['worry'],
  isFree: false,
  scene: 'prompt',
  steps: [
    {
      durationSec: 3,
      action: 'greet',
      cue: 'A busy mind, is it?',
      hint: 'No need to push it away',
    },
    {
      durationSec: 11,
      action: 'think',
      cue: 'Spot the thought',
      hint: 'The one that keeps calling',
      caption:
        'Which thought keeps calling round? There’s no need to shoo it off. Stop if it upsets you.',
      card: { label: 'Notice', text: '“I’m having the thought that…”' },
    },
    {
      durationSec: 11,
      action: 'smile',
      cue: 'Give it a name',
      hint: 'Like an old neighbour',
      caption: 'Give it a name, and nod to it as you would to a talkative neighbour.',
      card: { label: 'Name it', text: '“Ah, this story again.”' },
    },
    {
      durationSec: 11,
      action: 'lookAround',
      cue: 'Come back to now',
      hint: 'What’s in front of you?',
      caption: 'Now, eyes open, see what’s in front of you. It may chatter on while you do.',
      card: { label: 'Return', text: 'What was I doing just now?' },
    },
    { durationSec: 5, action: 'close', cue: 'On you go', hint: 'Nod again when it comes back' },
  ],
};
