import * as ExpoNotifications from 'expo-notifications';

import type { Notifications } from '../services/notifications';

// Without a handler, a notification raised while the app is open is not shown.
ExpoNotifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const notifications: Notifications = {
  requestPermission: async () => (await ExpoNotifications.requestPermissionsAsync()).granted,
  async show({ title, body, path }) {
    await ExpoNotifications.scheduleNotificationAsync({
      content: { title, body, data: { path } },
      trigger: null,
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
