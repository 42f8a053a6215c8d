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
import { IconTile } from '../../../components/IconTile';
import { SectionHeading } from '../../../components/SectionHeading';
import { Touchable } from '../../../components/Touchable';
import { selectHasEntitlement } from '../../../store/entitlement/selectors';
import { selectFeaturedSeries } from '../../../store/seriesProgress/selectors';
import { createStylesHook } from '../../../theme/createStylesHook';
import { CONCERN_APPEARANCE } from '../../../theme/taxonomyAppearance';
import { selectMainConcern } from '../selectors';
import { getSeriesAccessibilityLabel } from '../seriesLabels';
import { useSeriesActions } from '../useSeriesActions';
import { SeriesHeading } from './SeriesHeading';
import { SeriesProgressBar } from './SeriesProgressBar';

export function ContinueSeriesCard() {
  const featuredSeries = useSelector(selectFeaturedSeries);
  return featuredSeries && <FeaturedSeries {...featuredSeries} />;
}

function FeaturedSeries({ series, progress, isSuggestion, isDoneToday }) {
  const styles = useStyles();
  const isLocked = !useSelector(selectHasEntitlement);
  const concern = useSelector((state) => selectMainConcern(state, series));
  const { openSeries, playDay } = useSeriesActions(series);
  const nextDayNumber = getNextSeriesDay(series, progress);
  const canContinue = !isSuggestion && !isLocked && nextDayNumber !== null;

  return (
    <View style={styles.group}>
      <SectionHeading title={isSuggestion ? 'A series for you' : 'Continue series'} />
      <Card>
        <Touchable
          accessibilityLabel={getSeriesAccessibilityLabel({ series, progress, isLocked })}
          onPress={openSeries}
          style={styles.group}
        >
          <SeriesHeading series={series} artwork={<IconTile {...CONCERN_APPEARANCE[concern]} />}>
            <IconTile
              icon={isLocked ? Lock : ChevronRight}
              tone={isLocked ? 'accent' : 'primary'}
              size={32}
              isRound
            />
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

const useStyles = createStylesHook(({ spacing }) => ({
  group: { gap: spacing.md },
}));
