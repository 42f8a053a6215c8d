import { daysInWeek } from 'date-fns/constants';
import { View } from 'react-native';

import { Card } from '../../../components/Card';
import { getRatingOption, RATING_SCALES } from '../../../components/ratingScales';
import { createStylesHook } from '../../../theme/createStylesHook';
import { useTheme } from '../../../theme/useTheme';
import { describeRatingHistory } from '../chartSummaries';
import { DailyBars } from './DailyBars';
import { DateAxis } from './DateAxis';
import { HistoryFigure } from './HistoryFigure';

const BAR_TONES = { mood: 'primary', stress: 'teal' };
const ICON_SIZE = 28;

/** variant is 'mood' or 'stress'. A week shows the scale's icons; a longer range shows bars. */
export function RatingHistory({ variant, points }) {
  const { name, options } = RATING_SCALES[variant];

  return (
    <Card>
      <HistoryFigure
        title={`${name} check-ins`}
        dayCount={points.length}
        summary={describeRatingHistory(variant, points)}
      >
        {points.length === daysInWeek ? (
          <RatingIcons variant={variant} points={points} />
        ) : (
          <DailyBars points={points} maxValue={options.length} tone={BAR_TONES[variant]} />
        )}
        <DateAxis points={points} />
      </HistoryFigure>
    </Card>
  );
}

function RatingIcons({ variant, points }) {
  const styles = useStyles();

  return (
    <View style={styles.icons}>
      {points.map(({ date, value }) =>
        value === null ? (
          <View key={date} style={styles.gap} />
        ) : (
          <RatingIcon key={date} variant={variant} value={value} />
        ),
      )}
    </View>
  );
}

function RatingIcon({ variant, value }) {
  const { colors } = useTheme();
  const { icon: Icon, tone } = getRatingOption(variant, Math.round(value));
  return <Icon size={ICON_SIZE} color={colors[tone]} strokeWidth={1.75} />;
}

const useStyles = createStylesHook(({ colors, radius }) => ({
  icons: { flexDirection: 'row', justifyContent: 'space-around' },
  gap: {
    width: ICON_SIZE,
    height: ICON_SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceMuted,
  },
}));
