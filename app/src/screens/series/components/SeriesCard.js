import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { selectHasEntitlement } from '../../../store/entitlement/selectors';
import { selectSeriesProgress } from '../../../store/seriesProgress/selectors';
import { createStylesHook } from '../../../theme/createStylesHook';
import { useLargeText } from '../../../theme/useLargeText';
import { getSeriesAccessibilityLabel } from '../seriesLabels';
import { useSeriesActions } from '../useSeriesActions';
import { SeriesArtwork } from './SeriesArtwork';
import { SeriesHeading } from './SeriesHeading';
import { SeriesProgressBar } from './SeriesProgressBar';

export function SeriesCard({ series, style }) {
  const styles = useStyles();
  const isTextLarge = useLargeText();
  const progress = useSelector((state) => selectSeriesProgress(state, series.id));
  const isLocked = !useSelector(selectHasEntitlement);
  const { openSeries } = useSeriesActions(series);

  return (
    <Card
      accessibilityLabel={getSeriesAccessibilityLabel({ series, progress, isLocked })}
      onPress={openSeries}
      style={[styles.card, !isTextLarge && styles.row, style]}
    >
      <SeriesArtwork series={series} style={[styles.artwork, !isTextLarge && styles.rowArtwork]}>
        {isLocked && <Badge icon={Lock} isOnMedia style={styles.lock} />}
      </SeriesArtwork>
      <View style={styles.content}>
        <SeriesHeading series={series} />
        <SeriesProgressBar series={series} progress={progress} />
      </View>
    </Card>
  );
}

const useStyles = createStylesHook(({ radius, spacing }) => ({
  card: { padding: spacing.md, paddingRight: spacing.lg },
  row: { flexDirection: 'row' },
  artwork: {
    justifyContent: 'flex-end',
    minHeight: 96,
    padding: spacing.xs,
    borderRadius: radius.control,
  },
  rowArtwork: { width: 96 },
  lock: { alignSelf: 'flex-end' },
  content: { flexGrow: 1, flexShrink: 1, justifyContent: 'center', gap: spacing.sm },
}));
