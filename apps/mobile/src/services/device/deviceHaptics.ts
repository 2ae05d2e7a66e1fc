import { impactAsync, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import type { Haptics } from '../haptics';

export const deviceHaptics: Haptics = {
  signalSuccess: () => void notificationAsync(NotificationFeedbackType.Success),
  signalImpact: () => void impactAsync(),
};
