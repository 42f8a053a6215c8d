import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { createStylesHook } from '../theme/createStylesHook';
import { useTheme } from '../theme/useTheme';

/** Artwork with children drawn over it. The background shows until url loads, and if it fails. */
export function Thumbnail({ url, style, children }) {
  const { duration } = useTheme();
  const styles = useStyles();

  return (
    <View style={[styles.frame, style]}>
      <Image
        source={url}
        contentFit="cover"
        cachePolicy="memory-disk"
        transition={duration.transition}
        accessible={false}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.playerBackground },
}));
