import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { useState } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { IconTile } from '../../../components/IconTile';
import { Touchable } from '../../../components/Touchable';
import { useServices } from '../../../services/ServicesContext';
import { createStylesHook } from '../../../theme/createStylesHook';
import { useLargeText } from '../../../theme/useLargeText';
import { useTheme } from '../../../theme/useTheme';
import { formatReminderTime } from '../formatReminderTime';
import { SettingsSwitch } from './SettingsSwitch';

const SLOT_APPEARANCE = {
  morning: { label: 'Morning', icon: Sunrise, tone: 'accent' },
  day: { label: 'Day', icon: Sun, tone: 'primary' },
  evening: { label: 'Evening', icon: Moon, tone: 'violet' },
};

export function ReminderRow({ slot, time, isEnabled, disabled, onTimeChange, onToggle }) {
  const { TimePicker } = useServices();
  const { colors } = useTheme();
  const styles = useStyles();
  const isTextLarge = useLargeText();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { label, icon, tone } = SLOT_APPEARANCE[slot];
  const formattedTime = formatReminderTime(time);

  function handleConfirm(selectedTime) {
    setIsPickerOpen(false);
    onTimeChange(selectedTime);
  }

  return (
    <View style={styles.row}>
      <Touchable
        accessibilityLabel={`${label} reminder time, ${formattedTime}`}
        disabled={disabled}
        onPress={() => setIsPickerOpen(true)}
        style={styles.timeButton}
      >
        {!isTextLarge && <IconTile icon={icon} tone={tone} size={40} />}
        <View>
          <AppText variant="bodyStrong">{label}</AppText>
          <View style={styles.row}>
            <AppText variant="bodyStrong" color="primary">
              {formattedTime}
            </AppText>
            <ChevronDown size={16} color={colors.primary} />
          </View>
        </View>
      </Touchable>
      <SettingsSwitch
        label={`${label} reminder`}
        value={isEnabled}
        disabled={disabled}
        onValueChange={onToggle}
      />
      {isPickerOpen && (
        <TimePicker
          label={`${label} reminder time`}
          value={time}
          onConfirm={handleConfirm}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  timeButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
}));
