import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { t } from '@/locales';
import { noPush, type PushPermission, type PushPort, type PushToken } from './pushPort';

const ANDROID_CHANNEL = 'friends';

function permissionFrom({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus): PushPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

const tokenFrom = ({ type, data }: Notifications.DevicePushToken): PushToken => ({
  platform: type === 'ios' ? 'ios' : 'android',
  value: String(data),
});

const phonePush: PushPort = {
  permission: async () => permissionFrom(await Notifications.getPermissionsAsync()),

  requestPermission: async () => permissionFrom(await Notifications.requestPermissionsAsync()),

  token: async () => tokenFrom(await Notifications.getDevicePushTokenAsync()),

  listen({ onArrival, onTap, onNewToken }) {
    // Android shows its permission dialog only to an app that has a channel.
    if (Platform.OS === 'android') {
      const channel = { name: t('inbox.push.channel'), importance: Notifications.AndroidImportance.DEFAULT };
      Notifications.setNotificationChannelAsync(ANDROID_CHANNEL, channel).catch(console.warn);
    }
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
    });

    function takeTap(response: Notifications.NotificationResponse | null) {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      onTap(response.notification.request.content.data ?? {});
    }

    takeTap(Notifications.getLastNotificationResponse());
    const subscriptions = [
      Notifications.addNotificationReceivedListener(() => onArrival()),
      Notifications.addNotificationResponseReceivedListener(takeTap),
      Notifications.addPushTokenListener((token) => onNewToken(tokenFrom(token))),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },

  clearShown: () => Notifications.dismissAllNotificationsAsync(),
};

// Expo Go has no token of this app's own, and on Android it throws when asked for one.
export const push: PushPort = isRunningInExpoGo() ? noPush : phonePush;
