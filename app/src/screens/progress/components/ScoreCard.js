import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { ActivityIndicator, View } from 'react-native';
import { useSelector } from 'react-redux';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { selectToday } from '../../../store/device/selectors';
import { selectLatestScore } from '../../../store/health/selectors';
import { createStylesHook } from '../../../theme/createStylesHook';
import { useLargeText } from '../../../theme/useLargeText';
import { useTheme } from '../../../theme/useTheme';
import { describeScore, describeScoreDate } from '../scoreTexts';
import { useScorePlaceholder } from '../useScorePlaceholder';
import { ScoreChangeBadge } from './ScoreChangeBadge';
import { ScoreRing } from './ScoreRing';

/** Home renders this card at launch, so it must not import the chart library. */
export function ScoreCard() {
  const placeholder = useScorePlaceholder();
  return placeholder ? <PlaceholderCard {...placeholder} /> : <LatestScoreCard />;
}

function PlaceholderCard({ icon, isLoading, title, hint, actionLabel, onAction }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const artwork = isLoading ? (
    <ActivityIndicator color={colors.primary} style={styles.spinner} />
  ) : (
    <IconTile icon={icon} />
  );

  return (
    <CardRow
      artwork={artwork}
      accessibilityLabel={actionLabel && `${title}. ${hint} ${actionLabel}`}
      onPress={actionLabel && onAction}
    >
      <AppText variant="button">{title}</AppText>
      <AppText variant="label" color="textSecondary">
        {hint}
      </AppText>
      {actionLabel && (
        <AppText variant="bodyStrong" color="primary">
          {actionLabel}
        </AppText>
      )}
    </CardRow>
  );
}

function LatestScoreCard() {
  const navigation = useNavigation();
  const summary = useSelector(selectLatestScore);
  const today = useSelector(selectToday);

  return (
    <CardRow
      artwork={<ScoreRing total={summary.scoreDay.total} size="small" />}
      accessibilityLabel={describeScore(summary, today)}
      onPress={() => navigation.navigate('ScoreDetails')}
    >
      <View>
        <AppText variant="button">Mental Fitness</AppText>
        <AppText variant="label" color="textSecondary">
          {describeScoreDate(summary.scoreDay.date, today)}
        </AppText>
      </View>
      <ScoreChangeBadge change={summary.change} />
    </CardRow>
  );
}

function CardRow({ artwork, children, ...cardProps }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const isTextLarge = useLargeText();

  return (
    <Card style={!isTextLarge && styles.row} {...cardProps}>
      {artwork}
      <View style={[styles.details, !isTextLarge && styles.rowDetails]}>{children}</View>
      {cardProps.onPress && !isTextLarge && <ChevronRight size={20} color={colors.textSecondary} />}
    </Card>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.lg,
  },
  spinner: { width: 48, height: 48 },
  details: { gap: spacing.xs },
  rowDetails: { flex: 1 },
}));
