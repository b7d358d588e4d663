import * as Haptics from 'expo-haptics';
import Toast from 'react-native-simple-toast';

import type { Feedback } from '../services/feedback';

const VIBRATIONS = {
  tap: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export const feedback: Feedback = {
  showToast: (message) => Toast.show(message, Toast.LONG),
  vibrate: (kind) => void VIBRATIONS[kind](),
};
