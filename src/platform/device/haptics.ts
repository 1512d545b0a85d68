import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

import type { HapticsAdapter } from '@/platform/adapters';

export const haptics: HapticsAdapter = {
  notifySuccess: () => void notificationAsync(NotificationFeedbackType.Success),
  notifyError: () => void notificationAsync(NotificationFeedbackType.Error),
  notifySelection: () => void selectionAsync(),
};
