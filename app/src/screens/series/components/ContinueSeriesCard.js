import { getNextSeriesDay } from '@leeway/domain';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import Play from 'lucide-react-native/icons/play';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { SectionHeading } from '../../../components/SectionHeading';
import { Touchable } from '../../../components/Touchable';
import { selectHasEntitlement } from '../../../store/entitlement/selectors';
import { selectFeaturedSeries } from '../../../store/seriesProgress/selectors';
import { createStylesHook } from '../../../theme/createStylesHook';
import { useTheme } from '../../../theme/useTheme';
import { getSeriesAccessibilityLabel } from '../seriesLabels';
import { useSeriesActions } from '../useSeriesActions';
import { SeriesArtwork } from './SeriesArtwork';
import { SeriesHeading } from './SeriesHeading';
import { SeriesProgressBar } from './SeriesProgressBar';

export function ContinueSeriesCard() {
  const featuredSeries = useSelector(selectFeaturedSeries);
  return featuredSeries && <FeaturedSeries {...featuredSeries} />;
}

function FeaturedSeries({ series, progress, isSuggestion, isDoneToday }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const isLocked = !useSelector(selectHasEntitlement);
  const { openSeries, playDay } = useSeriesActions(series);
  const nextDayNumber = getNextSeriesDay(series, progress);
  const canContinue = !isSuggestion && !isLocked && nextDayNumber !== null;
  const TrailingIcon = isLocked ? Lock : ChevronRight;

  return (
    <View style={styles.group}>
      <SectionHeading title={isSuggestion ? 'A series for you' : 'Continue series'} />
      <Card>
        <Touchable
          accessibilityLabel={getSeriesAccessibilityLabel({ series, progress, isLocked })}
          onPress={openSeries}
          style={styles.group}
        >
          <SeriesHeading
            series={series}
            artwork={<SeriesArtwork series={series} style={styles.artwork} />}
          >
            <TrailingIcon size={20} color={colors.textSecondary} />
          </SeriesHeading>
          <SeriesProgressBar series={series} progress={progress} />
        </Touchable>
        {isDoneToday && <Badge icon={Check} label="Done for today" tone="success" />}
        {canContinue && (
          <Button
            label={`Play day ${nextDayNumber}`}
            icon={Play}
            variant={isDoneToday ? 'secondary' : 'primary'}
            onPress={() => playDay(nextDayNumber)}
          />
        )}
      </Card>
    </View>
  );
}

const useStyles = createStylesHook(({ radius, spacing }) => ({
  group: { gap: spacing.md },
  artwork: { width: 56, height: 56, borderRadius: radius.control },
}));
