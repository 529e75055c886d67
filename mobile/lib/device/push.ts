import { pushDataSchema } from '@hearthcut/core/schemas/notifications';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { PushPort } from './ports';

/** Must equal `defaultChannel` in app.config.ts. */
const ANDROID_CHANNEL_ID = 'default';

// Without a handler, a push that arrives while the app is open is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Android shows no banner for a silent notification.
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const push: PushPort = {
  async registerDevice() {
    const platform = Platform.OS === 'ios' ? 'ios' : 'android';
    try {
      // Android 13 shows the permission prompt only once a channel exists.
      if (platform === 'android') {
        await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
          name: 'Hearthcut',
          importance: Notifications.AndroidImportance.HIGH,
        });
      }
      const { granted } = await Notifications.requestPermissionsAsync();
      if (!granted) return null;
      const { data: token } = await Notifications.getDevicePushTokenAsync();
      return { token, platform };
    } catch {
      // The push service is unreachable or not configured. The inbox still shows every event.
      return null;
    }
  },

  async unregisterDevice() {
    await Promise.allSettled([
      Notifications.unregisterForNotificationsAsync(),
      Notifications.dismissAllNotificationsAsync(),
    ]);
  },

  subscribeToTaps(onTap) {
    // The tap that launched the app can be both the last response and an event.
    let lastNotificationId: string | undefined;

    function handleResponse({ notification }: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      const { identifier, content } = notification.request;
      if (identifier === lastNotificationId) return;
      lastNotificationId = identifier;
      const parsed = pushDataSchema.safeParse(content.data);
      if (parsed.success) onTap(parsed.data);
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscription.remove();
  },
};
