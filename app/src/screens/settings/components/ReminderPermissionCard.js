import Bell from 'lucide-react-native/icons/bell';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { selectShouldPromptForReminders } from '../../../store/reminders/selectors';
import { reminderPromptAnswered } from '../../../store/reminders/slice';
import { requestPushPermission } from '../../../store/reminders/thunks';
import { createStylesHook } from '../../../theme/createStylesHook';
import { useLargeText } from '../../../theme/useLargeText';

/** Explains reminders before the system prompt appears. It renders nothing once answered. */
export function ReminderPermissionCard() {
  const styles = useStyles();
  const isTextLarge = useLargeText();
  const dispatch = useDispatch();
  const shouldPrompt = useSelector(selectShouldPromptForReminders);

  if (!shouldPrompt) {
    return null;
  }
  return (
    <Card>
      <View style={styles.heading}>
        {!isTextLarge && <IconTile icon={Bell} tone="accent" />}
        <AppText variant="title" accessibilityRole="header" style={styles.title}>
          Want a gentle nudge?
        </AppText>
      </View>
      <AppText>
        Leeway can suggest a class when you wake, during the day and before bed. You choose the
        times in Settings.
      </AppText>
      <ButtonRow>
        <Button
          label="Not now"
          variant="secondary"
          onPress={() => dispatch(reminderPromptAnswered())}
        />
        <Button label="Remind me" onPress={() => dispatch(requestPushPermission())} />
      </ButtonRow>
    </Card>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
}));
