import { StyleSheet, View } from 'react-native';

import { getToneColors } from '../theme/colors';
import { useTheme } from '../theme/useTheme';

const CORNER_RADIUS_RATIO = 0.28;

/** isOnTint draws the tile in the surface colour, for a parent that already has the tone's tint. */
export function IconTile({
  icon: Icon,
  tone = 'primary',
  size = 48,
  isRound = false,
  isOnTint = false,
  style,
}) {
  const { colors } = useTheme();
  const { foreground, background } = getToneColors(colors, tone);
  const appearance = {
    width: size,
    height: size,
    borderRadius: isRound ? size / 2 : size * CORNER_RADIUS_RATIO,
    backgroundColor: isOnTint ? colors.surface : background,
  };

  return (
    <View aria-hidden style={[styles.tile, appearance, style]}>
      <Icon size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
