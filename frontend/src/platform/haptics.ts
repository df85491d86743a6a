import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { logError } from './logError';

export function playSelectionHaptic(): void {
  selectionAsync().catch(logError);
}

export function playSuccessHaptic(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(logError);
}
