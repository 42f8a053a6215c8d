import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Users from 'lucide-react-native/icons/users';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { formatCount } from '../../../components/formatting';
import { IconTile } from '../../../components/IconTile';
import { createStylesHook } from '../../../theme/createStylesHook';
import { selectPaidContentCounts } from '../selectors';

/** Omits each benefit that the catalog does not support. */
function listBenefits({ classCount, paidClassCount, coachCount, seriesCount }) {
  return [
    paidClassCount > 0 && {
      icon: CirclePlay,
      tone: 'primary',
      text: `All ${formatCount(classCount, 'class', 'classes')}`,
    },
    seriesCount > 0 && {
      icon: CalendarCheck,
      tone: 'violet',
      text: `${formatCount(seriesCount, 'series', 'series')} to build a daily habit`,
    },
    coachCount > 0 && {
      icon: Users,
      tone: 'accent',
      text: `Exclusive classes from ${formatCount(coachCount, 'coach', 'coaches')}`,
    },
    { icon: HeartPulse, tone: 'teal', text: 'Mental Fitness score and history' },
  ].filter(Boolean);
}

export function BenefitList() {
  const styles = useStyles();
  const counts = useSelector(selectPaidContentCounts);

  return (
    <Card style={styles.card}>
      {listBenefits(counts).map(({ icon, tone, text }) => (
        <View key={text} style={styles.row}>
          <IconTile icon={icon} tone={tone} size={32} />
          <AppText style={styles.text}>{text}</AppText>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  card: { gap: spacing.sm, padding: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
}));
