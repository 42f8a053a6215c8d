import { getAnsweredAt, getLocalDate } from '@leeway/domain';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { AppText } from '../../../components/AppText';
import { formatClockTime, formatRecentDate } from '../../../components/dateFormatting';
import { IconTile } from '../../../components/IconTile';
import { getRatingOption } from '../../../components/ratingScales';
import { TextLink } from '../../../components/TextLink';
import { selectTimezone, selectToday } from '../../../store/device/selectors';
import { createStylesHook } from '../../../theme/createStylesHook';

/** With onUpdate it stands alone in the card. Without, it is a footer below the form. */
export function CheckInSummary({ checkIn, onUpdate }) {
  const today = useSelector(selectToday);
  const timezone = useSelector(selectTimezone);
  const styles = useStyles();
  const mood = getRatingOption('mood', checkIn.mood);
  const stress = getRatingOption('stress', checkIn.stress);
  const answeredAt = new Date(getAnsweredAt(checkIn));
  const dateLabel = formatRecentDate(getLocalDate(answeredAt, timezone), today);

  return (
    <View style={[styles.row, !onUpdate && styles.footer]}>
      <IconTile icon={mood.icon} tone={mood.tone} size={40} />
      <View accessible style={styles.text}>
        <AppText variant="label">{`Mood: ${mood.label} · Stress:\u00A0${stress.label}`}</AppText>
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
  footer: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.divider },
  text: { flex: 1 },
}));
