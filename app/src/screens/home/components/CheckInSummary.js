import { getAnsweredAt, getLocalDate } from '@leeway/domain';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { AppText } from '../../../components/AppText';
import { formatClockTime, formatRecentDate } from '../../../components/dateFormatting';
import { IconTile } from '../../../components/IconTile';
import { formatRatings, getRatingOption } from '../../../components/ratingScales';
import { TextLink } from '../../../components/TextLink';
import { selectTimezone, selectToday } from '../../../store/device/selectors';
import { createStylesHook } from '../../../theme/createStylesHook';
import { useLargeText } from '../../../theme/useLargeText';

/** With onUpdate it stands alone in the card. Without, it is a footer below the form. */
export function CheckInSummary({ checkIn, onUpdate }) {
  const today = useSelector(selectToday);
  const timezone = useSelector(selectTimezone);
  const styles = useStyles();
  const isTextLarge = useLargeText();
  const mood = getRatingOption('mood', checkIn.mood);
  const answeredAt = new Date(getAnsweredAt(checkIn));
  const dateLabel = formatRecentDate(getLocalDate(answeredAt, timezone), today);

  return (
    <View style={[isTextLarge ? styles.column : styles.row, !onUpdate && styles.footer]}>
      {!isTextLarge && <IconTile icon={mood.icon} tone={mood.tone} size={40} />}
      <View accessible style={!isTextLarge && styles.text}>
        <AppText variant="label">{formatRatings(checkIn)}</AppText>
        <AppText variant="caption" color="textSecondary">
          {`Last check-in · ${dateLabel}, ${formatClockTime(answeredAt, timezone)}`}
        </AppText>
      </View>
      {onUpdate && (
        <TextLink
          label="Update"
          accessibilityRole="button"
          accessibilityLabel="Update check-in"
          onPress={onUpdate}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  column: { alignItems: 'flex-start' },
  footer: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.divider },
  text: { flex: 1 },
}));
