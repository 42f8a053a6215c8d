import Activity from 'lucide-react-native/icons/activity';
import Footprints from 'lucide-react-native/icons/footprints';
import Moon from 'lucide-react-native/icons/moon';

export const SUBSCORE_APPEARANCE = {
  sleep: { label: 'Sleep', icon: Moon, tone: 'violet' },
  stress: { label: 'Stress resilience', icon: Activity, tone: 'teal' },
  activity: { label: 'Activity', icon: Footprints, tone: 'success' },
};
