import { Image } from 'expo-image';
import UserRound from 'lucide-react-native/icons/user-round';
import { StyleSheet, View } from 'react-native';

import { IconTile } from './IconTile';

/** Decorative: the parent names the coach. An icon shows until photoUrl loads, and if it fails. */
export function CoachAvatar({ photoUrl, size = 48 }) {
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size, borderRadius: size / 2 }]}>
      <IconTile icon={UserRound} size={size} isRound />
      <Image
        source={photoUrl}
        contentFit="cover"
        cachePolicy="memory-disk"
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
