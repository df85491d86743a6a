import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { DEV_API_PORT, DEV_EXPO_PORT } from '../ports';

/** The API runs beside Expo's dev server. An exported web build is served by the API itself. */
export function getDevApiUrl(): string {
  const bundleOrigin =
    Platform.OS === 'web' ? window.location.origin : `http://${Constants.expoConfig?.hostUri}`;
  return bundleOrigin.replace(`:${DEV_EXPO_PORT}`, `:${DEV_API_PORT}`);
}
