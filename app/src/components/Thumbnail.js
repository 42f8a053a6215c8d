import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { createStylesHook } from '../theme/createStylesHook';
import { useTheme } from '../theme/useTheme';
import { LogoMark } from './LogoMark';

// A wide frame crops more from the bottom, because the sun or moon is near the top.
const CONTENT_POSITION = { top: '25%', left: '50%' };

/** Artwork with children drawn over it. The logo replaces a url that fails to load. */
export function Thumbnail({ url, style, children }) {
  const { duration } = useTheme();
  const styles = useStyles();
  const [failedUrl, setFailedUrl] = useState(null);

  return (
    <View style={[styles.frame, style]}>
      {failedUrl === url && (
        <View style={[StyleSheet.absoluteFill, styles.fallback]}>
          <LogoMark size={40} />
        </View>
      )}
      <Image
        source={url}
        contentFit="cover"
        contentPosition={CONTENT_POSITION}
        cachePolicy="memory-disk"
        transition={duration.transition}
        accessible={false}
        onError={() => setFailedUrl(url)}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, opacity }) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.playerBackground },
  fallback: { alignItems: 'center', justifyContent: 'center', opacity: opacity.disabled },
}));
