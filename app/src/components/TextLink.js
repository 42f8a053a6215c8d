import { createStylesHook } from '../theme/createStylesHook';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export function TextLink({
  label,
  color = 'primary',
  isUnderlined = false,
  style,
  ...touchableProps
}) {
  const styles = useStyles();

  return (
    <Touchable
      accessibilityRole="link"
      accessibilityLabel={label}
      style={[styles.link, style]}
      {...touchableProps}
    >
      <AppText variant="label" color={color} style={isUnderlined && styles.underlinedLabel}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ minTargetSize }) => ({
  link: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: minTargetSize,
    minHeight: minTargetSize,
  },
  underlinedLabel: { textDecorationLine: 'underline' },
}));
