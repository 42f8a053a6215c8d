import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { ToastHost } from './components/ToastHost';
import { RootNavigator } from './navigation/RootNavigator';
import { StorageErrorScreen } from './screens/launch/StorageErrorScreen';
import { ServicesContext } from './services/ServicesContext';
import { useOpenedStore } from './store/useOpenedStore';
import { FONT_ASSETS } from './theme/fonts';

SplashScreen.preventAutoHideAsync();

/** services holds the API address and the platform adapters. index.js lists them. */
export function App({ services }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const { store, hasFailed, retryOpening } = useOpenedStore(services);
  const isReady = (areFontsLoaded || fontError !== null) && (store !== null || hasFailed);

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      {hasFailed ? (
        <StorageErrorScreen onRetry={retryOpening} />
      ) : (
        <ServicesContext value={services}>
          <Provider store={store}>
            <RootNavigator />
          </Provider>
        </ServicesContext>
      )}
      <ToastHost />
    </SafeAreaProvider>
  );
}
