import { MAX_SCORE } from '@leeway/domain';
import { daysInWeek } from 'date-fns/constants';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';

import { Card } from '../../../components/Card';
import { createStylesHook } from '../../../theme/createStylesHook';
import { useTheme } from '../../../theme/useTheme';
import { describeScoreHistory } from '../chartSummaries';
import { DateAxis } from './DateAxis';
import { HistoryFigure } from './HistoryFigure';

const PLOT_HEIGHT = 140;
const Y_AXIS_WIDTH = 28;

/** points holds one { date, value } per date, with a null value for a gap. */
export function ScoreChart({ points }) {
  const { colors, spacing } = useTheme();
  const styles = useStyles();
  const { width: windowWidth } = useWindowDimensions();
  const [measuredWidth, setMeasuredWidth] = useState(0);

  // Without a layout, subtract the padding of the screen and of the card on both sides.
  const plotWidth = (measuredWidth || windowWidth - 4 * spacing.xl) - Y_AXIS_WIDTH;
  const columnWidth = plotWidth / points.length;

  return (
    <Card>
      <HistoryFigure title="Score" dayCount={points.length} summary={describeScoreHistory(points)}>
        <View onLayout={(event) => setMeasuredWidth(event.nativeEvent.layout.width)}>
          <LineChart
            data={points}
            // The library's default invents a value for each gap.
            interpolateMissingValues={false}
            disableScroll
            allowFontScaling={false}
            width={plotWidth}
            height={PLOT_HEIGHT}
            spacing={columnWidth}
            initialSpacing={columnWidth / 2}
            endSpacing={0}
            maxValue={MAX_SCORE}
            noOfSections={4}
            showFractionalValues={false}
            color={colors.primary}
            thickness={2.5}
            dataPointsColor={colors.primary}
            dataPointsRadius={points.length > daysInWeek ? 2.5 : 4.5}
            rulesType="solid"
            rulesColor={colors.divider}
            xAxisColor={colors.divider}
            xAxisLabelsHeight={0}
            yAxisThickness={0}
            yAxisLabelWidth={Y_AXIS_WIDTH}
            yAxisTextStyle={styles.yAxisLabel}
          />
          <View style={styles.dateAxis}>
            <DateAxis points={points} />
          </View>
        </View>
      </HistoryFigure>
    </Card>
  );
}

const useStyles = createStylesHook(({ colors, spacing, typography }) => ({
  yAxisLabel: { ...typography.caption, color: colors.textSecondary },
  dateAxis: { marginTop: spacing.sm, marginLeft: Y_AXIS_WIDTH },
}));
