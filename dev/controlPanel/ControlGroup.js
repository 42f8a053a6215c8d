import { AppText } from '@leeway/app/src/components/AppText';
import { Card } from '@leeway/app/src/components/Card';
import { Chip } from '@leeway/app/src/components/Chip';
import { createStylesHook } from '@leeway/app/src/theme/createStylesHook';
import { View } from 'react-native';

export function ControlGroup({ title, children }) {
  const styles = useStyles();

  return (
    <Card style={styles.group}>
      <AppText variant="bodyStrong">{title}</AppText>
      {children}
    </Card>
  );
}

/** labels maps each option's value to its label. */
export function OptionChips({ labels, value, onChange }) {
  const styles = useStyles();

  return (
    <View style={styles.chips}>
      {Object.entries(labels).map(([option, label]) => (
        <Chip
          key={option}
          label={label}
          isSelected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  group: { gap: spacing.xs, padding: spacing.md },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
}));
