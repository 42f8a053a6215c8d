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
      <SeriesArtwork series={series} height={132} />
      <View style={styles.content}>
        <SeriesHeading series={series} />
        {series.description ? <AppText>{series.description}</AppText> : null}
        <SeriesProgressBar series={series} progress={progress} />
      </View>
    </Card>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  card: { gap: 0, padding: 0 },
  content: { gap: spacing.md, padding: spacing.lg },
}));
