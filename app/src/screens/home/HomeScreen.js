import Settings from 'lucide-react-native/icons/settings';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useDeferredValue } from 'react';
import { useSelector } from 'react-redux';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { selectIsOnline } from '../../store/device/selectors';
import { ScoreCard } from '../progress/components/ScoreCard';
import { ContinueSeriesCard } from '../series/components/ContinueSeriesCard';
import { ReminderPermissionCard } from '../settings/components/ReminderPermissionCard';
import { CheckInCard } from './components/CheckInCard';
import { CoachButton } from './components/CoachButton';
import { Greeting } from './components/Greeting';
import { QuickHelp } from './components/QuickHelp';
import { Recommendations } from './components/Recommendations';

export function HomeScreen({ navigation }) {
  const isOnline = useSelector(selectIsOnline);
  // False on the first render, so that the cards below the fold do not delay the launch.
  const shouldRenderAllCards = useDeferredValue(true, false);
  const settingsButton = (
    <IconButton
      icon={Settings}
      label="Settings"
      variant="onPrimary"
      onPress={() => navigation.navigate('Settings')}
    />
  );

  return (
    <Screen hasLogo leftAction={<CoachButton />} rightAction={settingsButton}>
      <Greeting />
      <QuickHelp />
      {!isOnline && (
        <Notice
          tone="warning"
          icon={WifiOff}
          message="You’re offline. Check-ins are saved on this phone, and Calm now still works."
        />
      )}
      <CheckInCard />
      <Recommendations />
      {shouldRenderAllCards && (
        <>
          <ReminderPermissionCard />
          <ScoreCard />
          <ContinueSeriesCard />
          <AppText variant="caption" color="textSecondary" align="center">
            Leeway is not a medical service.
          </AppText>
        </>
      )}
    </Screen>
  );
}
