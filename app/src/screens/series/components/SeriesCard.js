import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { selectHasEntitlement } from '../../../store/entitlement/selectors';
import { selectSeriesProgress } from '../../../store/seriesProgress/selectors';
import { createStylesHook } from '../../../theme/createStylesHook';
import { getSeriesAccessibilityLabel } from '../seriesLabels';
import { useSeriesActions } from '../useSeriesActions';
import { SeriesArtwork } from './SeriesArtwork';
import { SeriesHeading } from './SeriesHeading';
import { SeriesProgressBar } from './SeriesProgressBar';

export function SeriesCard({ series, style }) {
  const styles = useStyles();
  const progress = useSelector((state) => selectSeriesProgress(state, series.id));
  const isLocked = !useSelector(selectHasEntitlement);
  const { openSeries } = useSeriesActions(series);

  return (
    <Card
      accessibilityLabel={getSeriesAccessibilityLabel({ series, progress, isLocked })}
      onPress={openSeries}
      style={[styles.card, style]}
    >
      <SeriesArtwork series={series} height={104}>
        {isLocked && <Badge icon={Lock} label="Plus" isOnMedia style={styles.badge} />}
      </SeriesArtwork>
      <View style={styles.content}>
        <SeriesHeading series={series} />
        <SeriesProgressBar series={series} progress={progress} />
      </View>
    </Card>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  card: { gap: 0, padding: 0 },
  badge: { alignSelf: 'flex-end', margin: spacing.md },
  content: { gap: spacing.md, padding: spacing.lg },
}));
