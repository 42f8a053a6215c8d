import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { createStylesHook } from '../theme/createStylesHook';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { FieldError } from './FieldError';

export function TextField({
  label,
  isLabelHidden = false,
  icon: Icon,
  trailingAction,
  error,
  style,
  ...inputProps
}) {
  const { colors } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <AppText variant="label" color="textBody">
          {label}
        </AppText>
      )}
      <View style={[styles.frame, isFocused && styles.focusedFrame, error && styles.invalidFrame]}>
        {Icon && <Icon size={20} color={isFocused ? colors.primary : colors.textSecondary} />}
        <TextInput
          accessibilityLabel={label}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, !trailingAction && styles.insetInput]}
          {...inputProps}
        />
        {trailingAction}
      </View>
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, fonts, radius, spacing }) => ({
  field: { gap: spacing.sm },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  focusedFrame: { borderColor: colors.primary, boxShadow: `0px 0px 0px 1px ${colors.primary}` },
  invalidFrame: { borderColor: colors.error, boxShadow: `0px 0px 0px 1px ${colors.error}` },
  input: {
    flex: 1,
    minHeight: 48,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.textPrimary,
  },
  insetInput: { marginRight: spacing.md },
}));
