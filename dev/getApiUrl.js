import Constants from 'expo-constants';
import { Platform } from 'react-native';

const API_PORT = process.env.EXPO_PUBLIC_API_PORT ?? '4000';

/** The API runs on the host that serves the bundle. In the preview, ?apiPort= overrides its port. */
export function getApiUrl() {
  if (Platform.OS === 'web') {
    const { hostname, searchParams } = new URL(window.location.href);
    return `http://${hostname}:${Number(searchParams.get('apiPort') ?? API_PORT)}`;
  }
  const { hostname } = new URL(`http://${Constants.expoConfig.hostUri}`);
  return `http://${hostname}:${API_PORT}`;
}
