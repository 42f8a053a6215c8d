import { Dialog } from '@leeway/app/src/components/Dialog';
import { useTheme } from '@leeway/app/src/theme/useTheme';
import { useState } from 'react';

function getInputStyle({ isDark, colors, fonts, radius, spacing, typography }) {
  return {
    alignSelf: 'center',
    padding: spacing.md,
    border: `1px solid ${colors.controlBorder}`,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
    color: colors.textPrimary,
    colorScheme: isDark ? 'dark' : 'light',
    fontFamily: fonts.semiBold,
    fontSize: typography.headline.fontSize,
  };
}

export function PreviewTimePicker({ label, value, onConfirm, onCancel }) {
  const theme = useTheme();
  const [time, setTime] = useState(value);
  const actions = [
    { label: 'Save', onPress: () => onConfirm(time), disabled: time === '' },
    { label: 'Cancel', onPress: onCancel, variant: 'secondary' },
  ];

  return (
    <Dialog title={label} actions={actions} onClose={onCancel}>
      <input
        type="time"
        aria-label={label}
        value={time}
        onChange={(event) => setTime(event.target.value)}
        style={getInputStyle(theme)}
      />
    </Dialog>
  );
}
