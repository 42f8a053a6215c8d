import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import VideoOff from 'lucide-react-native/icons/video-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { CalmNowOffer } from '../../../components/CalmNowOffer';
import { IconTile } from '../../../components/IconTile';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { BottomSheet } from './BottomSheet';

const LOAD_FAILURE = {
  icon: VideoOff,
  title: 'This class couldn’t load',
  hint: 'Check your connection, then try again.',
};
const OFFLINE_FAILURE = {
  icon: WifiOff,
  title: 'Connect to play',
  hint: 'This class will load when you’re back online. Calm now works without a connection.',
};

export function PlaybackFailure({ isOnline, hasCrisisLine, onRetry }) {
  const { icon, title, hint } = isOnline ? LOAD_FAILURE : OFFLINE_FAILURE;

  useAnnouncement(title);

  return (
    <BottomSheet
      hasCrisisLine={hasCrisisLine}
      actions={isOnline && <Button icon={RotateCcw} label="Retry" onPress={onRetry} />}
    >
      <IconTile icon={icon} tone="accent" size={56} isRound style={styles.icon} />
      <AppText variant="title" align="center" accessibilityRole="header">
        {title}
      </AppText>
      <AppText align="center">{hint}</AppText>
      <CalmNowOffer />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  icon: { alignSelf: 'center' },
});
