export const THREE_COLOURS = {
  id: 'colours',
  coachId: 'hana',
  name: 'Three colours',
  technique: 'meditation',
  concerns: ['panic', 'anxiety', 'lackOfFocus', 'anger'],
  requiredTraits: [],
  excludedTraits: [],
  isFree: true,
  scene: 'coach',
  steps: [
    {
      durationSec: 3,
      action: 'greet',
      cue: 'Look up with me',
      hint: 'Shapes work as well as colours',
    },
    {
      durationSec: 9,
      action: 'lookAround',
      cue: 'Find something blue',
      hint: 'Or something round',
      caption: 'Eyes open. Where is something blue, or something round? Stop whenever you need.',
    },
    {
      durationSec: 9,
      action: 'lookAround',
      cue: 'Find something green',
      hint: 'Or something square',
      caption: 'Now something green, or square. Where does the light fall on it?',
      panicCaption:
        'Now something green, or square. If you have new chest pain, fainting or severe breathlessness, get urgent help.',
    },
    {
      durationSec: 9,
      action: 'lookAround',
      cue: 'Find something white',
      hint: 'Or something tiny',
      caption: 'And something white, or tiny. What had you not noticed about it?',
    },
    { durationSec: 5, action: 'close', cue: 'Still here', hint: 'There are always more colours' },
  ],
};
