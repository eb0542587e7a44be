import { PUSH_KINDS, type PushDevice } from '@cinque/core';
import { getIosPushNotificationServiceEnvironmentAsync } from 'expo-application';
import * as Notifications from 'expo-notifications';
import * as z from 'zod';

import { i18n } from '../../locales/i18n';
import type { PushAdapter, PushPermission } from '../push';

// Only a path inside the app is accepted; a push without one opens the notification list.
const pushDataSchema = z.object({ route: z.string().regex(/^\/\w/) }).catch({ route: '/notifications' });

export const nativePush: PushAdapter = {
  getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    // Android 13 shows its prompt only after a channel exists.
    await createAndroidChannels();
    return convertPermission(await Notifications.requestPermissionsAsync());
  },

  async register() {
    await createAndroidChannels();
    return convertToken(await Notifications.getDevicePushTokenAsync());
  },

  onTokenChange(listener) {
    const subscription = Notifications.addPushTokenListener(
      (token) => void convertToken(token).then(listener),
    );
    return () => subscription.remove();
  },

  onReceive(listener) {
    Notifications.setNotificationHandler({
      handleNotification(notification) {
        const { shouldShowBanner } = listener(parseRoute(notification));
        return Promise.resolve({
          shouldShowBanner,
          shouldShowList: shouldShowBanner,
          // Android shows no banner for a silent notification.
          shouldPlaySound: shouldShowBanner,
          shouldSetBadge: false,
        });
      },
    });
    return () => Notifications.setNotificationHandler(null);
  },

  onTap(listener) {
    function reportTap(response: Notifications.NotificationResponse): void {
      // The stored response would otherwise be reported again to the next session.
      Notifications.clearLastNotificationResponse();
      listener(parseRoute(response.notification));
    }
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) {
      reportTap(launchResponse);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
    return () => subscription.remove();
  },

  dismissPushes: () => Notifications.dismissAllNotificationsAsync(),
};

/** Creates or renames one channel per push kind. It does nothing on iOS. */
async function createAndroidChannels(): Promise<void> {
  for (const kind of PUSH_KINDS) {
    await Notifications.setNotificationChannelAsync(kind, {
      name: i18n.t(`notifications.kinds.${kind}`),
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

// `status` is not used, because Android 13 reports `denied` before the first prompt.
function convertPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PushPermission {
  if (granted) {
    return 'granted';
  }
  return canAskAgain ? 'requestable' : 'denied';
}

async function convertToken(deviceToken: Notifications.DevicePushToken): Promise<PushDevice> {
  const token = String(deviceToken.data);
  if (deviceToken.type === 'android') {
    return { gateway: 'fcm', token };
  }
  // A store build has no provisioning profile, so its environment is null.
  const isSandbox = (await getIosPushNotificationServiceEnvironmentAsync()) === 'development';
  return { gateway: isSandbox ? 'apns_sandbox' : 'apns', token };
}

function parseRoute(notification: Notifications.Notification): string {
  return pushDataSchema.parse(notification.request.content.data).route;
}
