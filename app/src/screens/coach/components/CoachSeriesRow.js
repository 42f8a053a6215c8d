import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { createStylesHook } from '../../../theme/createStylesHook';

export function CoachSeriesRow({ series, isLocked, onPress }) {
  const styles = useStyles();
  const summary = `${series.days}-day series`;

  return (
    <Card
      accessibilityLabel={`${series.title}, ${summary}${isLocked ? ', locked' : ''}`}
      onPress={onPress}
      style={styles.row}
    >
      <IconTile icon={CalendarCheck} tone="violet" size={72} style={styles.tile} />
      <View style={styles.details}>
        <AppText variant="bodyStrong">{series.title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {summary}
        </AppText>
      </View>
      <IconTile
        icon={isLocked ? Lock : ChevronRight}
        tone={isLocked ? 'accent' : 'primary'}
        size={32}
        isRound
      />
    </Card>
  );
}

const useStyles = createStylesHook(({ radius, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  tile: { borderRadius: radius.control },
  details: { flex: 1, gap: 2 },
}));
