import Coffee from 'lucide-react-native/icons/coffee';
import Ear from 'lucide-react-native/icons/ear';
import Eye from 'lucide-react-native/icons/eye';
import Flower2 from 'lucide-react-native/icons/flower-2';
import Hand from 'lucide-react-native/icons/hand';

export const GROUNDING_STEPS = [
  { icon: Eye, cue: '5 things you can see', hint: 'Look around slowly, and name each one.' },
  { icon: Hand, cue: '4 things you can feel', hint: 'Your sleeve, the chair, the floor, the air.' },
  { icon: Ear, cue: '3 things you can hear', hint: 'Start nearby, then listen further away.' },
  { icon: Flower2, cue: '2 things you can smell', hint: 'Or remember two smells that you like.' },
  { icon: Coffee, cue: '1 thing you can taste', hint: 'A sip of water counts.' },
];
