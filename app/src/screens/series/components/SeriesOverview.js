import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { createStylesHook } from '../../../theme/createStylesHook';
import { SeriesArtwork } from './SeriesArtwork';
import { SeriesHeading } from './SeriesHeading';
import { SeriesProgressBar } from './SeriesProgressBar';

export function SeriesOverview({ series, progress }) {
  const styles = useStyles();

  return (
    <Card style={styles.card}>
      <View style={styles.banner}>
        <SeriesArtwork series={series} style={styles.artwork} />
      </View>
      <View style={styles.content}>
        <SeriesHeading series={series} />
        {series.description ? <AppText>{series.description}</AppText> : null}
        <SeriesProgressBar series={series} progress={progress} />
      </View>
    </Card>
  );
}

const useStyles = createStylesHook(({ radius, spacing }) => ({
  card: { gap: 0, padding: 0 },
  banner: {
    aspectRatio: 2,
    overflow: 'hidden',
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  // Thumbnails are square with their subject above the middle, which a centred crop would cut.
  artwork: { width: '100%', aspectRatio: 1, marginTop: '-10%' },
  content: { gap: spacing.md, padding: spacing.lg },
}));
