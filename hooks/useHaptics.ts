import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

const HAPTICS = {
  playSelection: (): void => void selectionAsync(),
  playSuccess: (): void => void notificationAsync(NotificationFeedbackType.Success),
  playError: (): void => void notificationAsync(NotificationFeedbackType.Error),
};

export function useHaptics(): typeof HAPTICS {
  return HAPTICS;
}
