import Cloud from 'lucide-react-native/icons/cloud';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import FaceGrinning from 'lucide-react-native/icons/face-grinning';
import FaceNeutral from 'lucide-react-native/icons/face-neutral';
import FaceSlightlyFrowning from 'lucide-react-native/icons/face-slightly-frowning';
import FaceSlightlySmiling from 'lucide-react-native/icons/face-slightly-smiling';
import Sun from 'lucide-react-native/icons/sun';

import { FaceSadIcon } from './FaceSadIcon';

export const RATING_SCALES = {
  mood: {
    name: 'Mood',
    options: [
      { value: 1, label: 'Awful', icon: FaceSadIcon, tone: 'violet' },
      { value: 2, label: 'Low', icon: FaceSlightlyFrowning, tone: 'violet' },
      { value: 3, label: 'Okay', icon: FaceNeutral, tone: 'primary' },
      { value: 4, label: 'Good', icon: FaceSlightlySmiling, tone: 'teal' },
      { value: 5, label: 'Great', icon: FaceGrinning, tone: 'success' },
    ],
  },
  stress: {
    name: 'Stress',
    options: [
      { value: 1, label: 'Calm', icon: Sun, tone: 'success' },
      { value: 2, label: 'Mild', icon: CloudSun, tone: 'teal' },
      { value: 3, label: 'Tense', icon: Cloud, tone: 'primary' },
      { value: 4, label: 'High', icon: CloudRain, tone: 'violet' },
      { value: 5, label: 'Intense', icon: CloudLightning, tone: 'violet' },
    ],
  },
};

/** variant is 'mood' or 'stress'; value is an integer from 1 to 5. */
export function getRatingOption(variant, value) {
  return RATING_SCALES[variant].options[value - 1];
}

/** Returns both answers, such as 'Mood: Low · Stress: High'. A line breaks only between them. */
export function formatRatings({ mood, stress }) {
  const moodLabel = getRatingOption('mood', mood).label;
  const stressLabel = getRatingOption('stress', stress).label;
  return `Mood:\u00A0${moodLabel} · Stress:\u00A0${stressLabel}`;
}
