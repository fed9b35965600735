import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import type { Haptics } from './Haptics';

export const expoHaptics: Haptics = {
  signalSuccess: () => void notificationAsync(NotificationFeedbackType.Success),
};
