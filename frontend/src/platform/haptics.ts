import {
  AndroidHaptics,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';
import { logError } from './logError';

// On Android, `selectionAsync` and `notificationAsync` run the vibrator directly, which ignores the
// system's touch feedback setting.

const CONFIRM_HAPTIC_MIN_API_LEVEL = 30;

export function playSelectionHaptic(): void {
  if (Platform.OS === 'android') {
    performAndroidHapticsAsync(AndroidHaptics.Clock_Tick).catch(logError);
  } else {
    selectionAsync().catch(logError);
  }
}

export function playSuccessHaptic(): void {
  if (Platform.OS === 'android') {
    const hasConfirmHaptic = Platform.Version >= CONFIRM_HAPTIC_MIN_API_LEVEL;
    const haptic = hasConfirmHaptic ? AndroidHaptics.Confirm : AndroidHaptics.Virtual_Key;
    performAndroidHapticsAsync(haptic).catch(logError);
  } else {
    notificationAsync(NotificationFeedbackType.Success).catch(logError);
  }
}
