import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';

import { useTheme } from '../../../theme/useTheme';

const FADE_STYLE = { height: 28 };

/** Darkens the video behind children, and fades out away from `edge` ('top' or 'bottom'). */
export function Scrim({ edge, style, children }) {
  const { mediaScrim, mediaScrimTransparent } = useTheme().colors;

  return (
    <View>
      {edge === 'bottom' && (
        <LinearGradient colors={[mediaScrimTransparent, mediaScrim]} style={FADE_STYLE} />
      )}
      <View style={[{ backgroundColor: mediaScrim }, style]}>{children}</View>
      {edge === 'top' && (
        <LinearGradient colors={[mediaScrim, mediaScrimTransparent]} style={FADE_STYLE} />
      )}
    </View>
  );
}
