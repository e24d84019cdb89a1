import * as ExpoNotifications from 'expo-notifications';

import type { NotificationPermission, Notifications } from './types';

const CHANNEL_ID = 'rewards';

function toPermission({
  granted,
  canAskAgain,
}: ExpoNotifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

// Android shows neither the permission prompt nor a notification before a channel exists; iOS ignores the call.
async function createChannel(): Promise<void> {
  await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Finished routines',
    importance: ExpoNotifications.AndroidImportance.HIGH,
  });
}

export function createNativeNotifications(): Notifications {
  ExpoNotifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false }),
  });

  return {
    getPermission: async () => toPermission(await ExpoNotifications.getPermissionsAsync()),

    async requestPermission() {
      await createChannel();
      return toPermission(await ExpoNotifications.requestPermissionsAsync());
    },

    getPushToken: () =>
      ExpoNotifications.getDevicePushTokenAsync().then(
        ({ type, data }) => ({ token: String(data), platform: type === 'ios' ? 'ios' : 'android' }),
        () => null,
      ),

    async showNotification({ title, body, learnerId }) {
      await createChannel();
      await ExpoNotifications.scheduleNotificationAsync({
        content: { title, body, data: { learnerId } },
        trigger: { channelId: CHANNEL_ID },
      });
    },

    addTapListener(listener) {
      function handleResponse({ notification }: ExpoNotifications.NotificationResponse): void {
        ExpoNotifications.clearLastNotificationResponse();
        const learnerId = notification.request.content.data?.learnerId;
        if (typeof learnerId === 'string') listener(learnerId);
      }

      // A tap that launches the app precedes every listener.
      const launchResponse = ExpoNotifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
