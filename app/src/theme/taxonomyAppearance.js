import BatteryLow from 'lucide-react-native/icons/battery-low';
import Brain from 'lucide-react-native/icons/brain';
import Briefcase from 'lucide-react-native/icons/briefcase';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flame from 'lucide-react-native/icons/flame';
import FlameKindling from 'lucide-react-native/icons/flame-kindling';
import Flower2 from 'lucide-react-native/icons/flower-2';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Moon from 'lucide-react-native/icons/moon';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Target from 'lucide-react-native/icons/target';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import Wind from 'lucide-react-native/icons/wind';
import Zap from 'lucide-react-native/icons/zap';

export const CONCERN_APPEARANCE = {
  stress: { icon: Zap, tone: 'accent' },
  anxiety: { icon: Wind, tone: 'teal' },
  lowMood: { icon: CloudRain, tone: 'primary' },
  poorSleep: { icon: Moon, tone: 'violet' },
  panic: { icon: HeartPulse, tone: 'rose' },
  anger: { icon: Flame, tone: 'accent' },
  lackOfFocus: { icon: Target, tone: 'teal' },
  lowEnergy: { icon: BatteryLow, tone: 'success' },
  relationships: { icon: HeartHandshake, tone: 'rose' },
  loneliness: { icon: UserRound, tone: 'primary' },
  overthinking: { icon: Brain, tone: 'violet' },
  burnout: { icon: FlameKindling, tone: 'warning' },
};

export const CAUSE_APPEARANCE = {
  work: { icon: Briefcase, tone: 'primary' },
  money: { icon: Wallet, tone: 'success' },
  social: { icon: Users, tone: 'accent' },
  health: { icon: Stethoscope, tone: 'teal' },
  relationships: { icon: HeartHandshake, tone: 'rose' },
  other: { icon: Ellipsis, tone: 'violet' },
};

export const TECHNIQUE_APPEARANCE = {
  breathwork: { icon: Wind, tone: 'primary' },
  meditation: { icon: Flower2, tone: 'teal' },
  cbt: { icon: Lightbulb, tone: 'accent' },
  movement: { icon: PersonStanding, tone: 'success' },
  sleep: { icon: Moon, tone: 'violet' },
};
