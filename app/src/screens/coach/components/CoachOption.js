import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { CoachAvatar } from '../../../components/CoachAvatar';
import { SelectionFrame } from '../../../components/SelectionFrame';
import { createStylesHook } from '../../../theme/createStylesHook';

export function CoachOption({ coach, photoUrl, isSelected, onPress }) {
  const styles = useStyles();

  return (
    <SelectionFrame
      accessibilityRole="radio"
      accessibilityLabel={`${coach.name}, ${coach.specialty}`}
      accessibilityHint={coach.bio}
      isSelected={isSelected}
      onPress={onPress}
    >
      <View style={styles.row}>
        <CoachAvatar photoUrl={photoUrl} size={64} />
        <View style={styles.details}>
          <AppText variant="title" style={styles.name}>
            {coach.name}
          </AppText>
          <AppText variant="label" color="textBody">
            {coach.specialty}
          </AppText>
        </View>
      </View>
      {isSelected && <AppText>{coach.bio}</AppText>}
    </SelectionFrame>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  details: { flex: 1 },
  name: { paddingRight: spacing.xxl },
}));
