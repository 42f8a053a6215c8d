import { View } from 'react-native';

import { getToneColors } from '../theme/colors';
import { createStylesHook } from '../theme/createStylesHook';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { RATING_SCALES } from './ratingScales';
import { Touchable } from './Touchable';

/** variant is 'mood' or 'stress'; value is an integer from 1 to 5, or null when unanswered. */
export function RatingScale({ variant, label, value, onChange }) {
  const styles = useStyles();
  const { name, options } = RATING_SCALES[variant];

  return (
    <View style={styles.scale}>
      {label ? (
        <AppText variant="label" color="textBody">
          {label}
        </AppText>
      ) : null}
      <View accessibilityRole="radiogroup" accessibilityLabel={name} style={styles.options}>
        {options.map((option) => (
          <RatingOption
            key={option.value}
            scaleName={name}
            option={option}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </View>
  );
}

function RatingOption({ scaleName, option, isSelected, onPress }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { value, label, icon: Icon, tone } = option;
  const { foreground, background } = getToneColors(colors, tone);

  return (
    <Touchable
      accessibilityRole="radio"
      accessibilityLabel={`${scaleName} ${value} of 5, ${label}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.option}
    >
      <View style={[styles.tile, { backgroundColor: isSelected ? foreground : background }]}>
        <Icon size={26} color={isSelected ? colors.surface : foreground} />
      </View>
      <AppText
        variant="caption"
        color={isSelected ? tone : 'textSecondary'}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.4}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ radius, spacing }) => ({
  scale: { gap: spacing.sm },
  options: { flexDirection: 'row', marginHorizontal: -3 },
  option: { flex: 1, alignItems: 'center', gap: spacing.xs, paddingHorizontal: 3 },
  tile: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    height: 48,
    borderRadius: radius.card,
  },
}));
