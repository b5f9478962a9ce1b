import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { AlertCategory } from '@/api/alerts/api';
import { i18n } from '@/i18n';

import { ALERT_CATEGORIES } from './categories';
import type { AlertTarget, Push, PushPermission } from './Push';

const { AndroidImportance, SchedulableTriggerInputTypes } = Notifications;

// Without a handler, the system drops a notification that falls due while the app is in the foreground.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Creates the Android channel or the iOS category. Resolves to false if the user has turned the channel off. */
async function declareCategory(category: AlertCategory): Promise<boolean> {
  const name = i18n.t(`alerts:category.${category}`);
  if (Platform.OS !== 'android') {
    await Notifications.setNotificationCategoryAsync(category, [], { previewPlaceholder: name });
    return true;
  }
  const importance = category === 'software' ? AndroidImportance.DEFAULT : AndroidImportance.HIGH;
  // An existing channel keeps the importance that the user chose.
  const channel = await Notifications.setNotificationChannelAsync(category, { name, importance });
  return channel?.importance !== AndroidImportance.NONE;
}

function toPermission({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus): PushPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

async function getPermission(): Promise<PushPermission> {
  return toPermission(await Notifications.getPermissionsAsync());
}

function reportTarget({ request }: Notifications.Notification, listener: (target: AlertTarget) => void): void {
  const { carId, chargeId } = request.content.data ?? {};
  if (typeof carId === 'string') listener({ carId, chargeId: typeof chargeId === 'string' ? chargeId : null });
}

export const nativePush: Push = {
  getPermission,

  async register() {
    // Android shows its permission prompt only once a channel exists.
    for (const category of ALERT_CATEGORIES) await declareCategory(category);
    const permission = await getPermission();
    return permission === 'undetermined' ? toPermission(await Notifications.requestPermissionsAsync()) : permission;
  },

  async schedule({ id, carId, chargeId, category, title, body, showAt }) {
    if ((await getPermission()) !== 'granted' || !(await declareCategory(category))) return false;
    await Notifications.cancelScheduledNotificationAsync(id);
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {
        title,
        body,
        // iOS stores the data as a property list, which cannot hold null.
        data: chargeId ? { carId, chargeId } : { carId },
        sound: true,
        categoryIdentifier: category,
        threadIdentifier: carId,
      },
      trigger: showAt
        ? { type: SchedulableTriggerInputTypes.DATE, date: showAt, channelId: category }
        : { channelId: category },
    });
    return true;
  },

  cancel: (alertId) => Notifications.cancelScheduledNotificationAsync(alertId),

  async cancelAll() {
    Notifications.clearLastNotificationResponse();
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  onReceive(listener) {
    const subscription = Notifications.addNotificationReceivedListener((shown) => reportTarget(shown, listener));
    return () => subscription.remove();
  },

  onOpen(listener) {
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      if (!response) return;
      // The next subscriber would otherwise get this tap again.
      Notifications.clearLastNotificationResponse();
      reportTarget(response.notification, listener);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    handleResponse(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
