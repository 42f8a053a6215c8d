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
      <SeriesArtwork series={series} style={styles.banner} />
      <SeriesHeading series={series} />
      {series.description ? <AppText>{series.description}</AppText> : null}
      <SeriesProgressBar series={series} progress={progress} />
    </Card>
  );
}

const useStyles = createStylesHook(({ radius, spacing }) => ({
  // The negative margins cancel the card's padding.
  banner: {
    height: 150,
    marginTop: -spacing.xl,
    marginHorizontal: -spacing.xl,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
}));
