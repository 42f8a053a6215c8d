import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useSelector } from 'react-redux';

import { useReducedMotion } from '../theme/useReducedMotion';
import { useTheme } from '../theme/useTheme';
import { PUBLIC_SCREENS, SCREENS_BY_STAGE } from './screens';
import { selectNavigationStage } from './selectNavigationStage';

const Stack = createNativeStackNavigator();

const ANIMATION_BY_ROUTE = {
  Player: 'slide_from_bottom',
  BreathingGuide: 'slide_from_bottom',
  Paywall: 'slide_from_bottom',
  SeriesCompletion: 'fade',
};

function buildNavigationTheme({ isDark, colors }) {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
}

export function RootNavigator() {
  const theme = useTheme();
  const isMotionReduced = useReducedMotion();
  const accountStage = useSelector(selectNavigationStage);
  // A change of stage closes every screen, so the end of loading waits for Calm now to close.
  const [isLoadingStageHeld, setIsLoadingStageHeld] = useState(false);
  const stage = isLoadingStageHeld ? 'accountLoading' : accountStage;
  const screens = { ...SCREENS_BY_STAGE[stage], ...PUBLIC_SCREENS };

  function getScreenListeners({ route }) {
    const shouldHoldStage = stage === 'accountLoading' && route.name === 'BreathingGuide';
    return { focus: () => setIsLoadingStageHeld(shouldHoldStage) };
  }

  function getScreenOptions({ route }) {
    const animation = ANIMATION_BY_ROUTE[route.name] ?? 'slide_from_right';
    return {
      headerShown: false,
      animation: isMotionReduced ? 'none' : animation,
      animationDuration: theme.duration.transition,
      // On iOS the back swipe would compete with the Player's scrubber.
      gestureEnabled: route.name !== 'Player',
    };
  }

  return (
    <NavigationContainer theme={buildNavigationTheme(theme)}>
      <Stack.Navigator screenOptions={getScreenOptions} screenListeners={getScreenListeners}>
        <Stack.Group navigationKey={stage}>
          {Object.entries(screens).map(([name, getComponent]) => (
            <Stack.Screen key={name} name={name} getComponent={getComponent} />
          ))}
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
