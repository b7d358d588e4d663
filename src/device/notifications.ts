import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '../i18n';
import type { Notifications } from '../services/notifications';

const LOW_STOCK_CHANNEL_ID = 'lowStock';

// Without a handler, a notification raised while the app is open is not shown.
ExpoNotifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android lists the channel by name in the app's notification settings. iOS has no channels. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await ExpoNotifications.setNotificationChannelAsync(LOW_STOCK_CHANNEL_ID, {
    name: i18n.t('items.lowStock'),
    importance: ExpoNotifications.AndroidImportance.DEFAULT,
  });
}

export const notifications: Notifications = {
  async requestPermission() {
    await createChannel();
    return (await ExpoNotifications.requestPermissionsAsync()).granted;
  },
  async show({ title, body, path }) {
    await ExpoNotifications.scheduleNotificationAsync({
      content: { title, body, data: { path } },
      trigger: { channelId: LOW_STOCK_CHANNEL_ID },
    });
  },
  subscribeToTaps(listener) {
    const handleResponse = (response: ExpoNotifications.NotificationResponse | null) => {
      const path = response?.notification.request.content.data?.path;
      if (typeof path !== 'string') return;
      ExpoNotifications.clearLastNotificationResponse();
      listener(path);
    };
    handleResponse(ExpoNotifications.getLastNotificationResponse());
    const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
