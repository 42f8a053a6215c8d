import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { createStylesHook } from '../../../theme/createStylesHook';
import { SeriesArtwork } from './SeriesArtwork';
import { SeriesHeading } from './SeriesHeading';
import { SeriesProgressBar } from './SeriesProgressBar';

export function SeriesOverview({ series, progress }) {
  const styles = useStyles();

  return (
    <Card>
      <SeriesHeading
        series={series}
        artwork={<SeriesArtwork series={series} style={styles.artwork} />}
      />
      {series.description ? <AppText>{series.description}</AppText> : null}
      <SeriesProgressBar series={series} progress={progress} />
    </Card>
  );
}

const useStyles = createStylesHook(({ radius, spacing }) => ({
  artwork: { width: 104, height: 104, marginRight: spacing.xs, borderRadius: radius.card },
}));
