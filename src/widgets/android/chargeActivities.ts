import { millisecondsInHour } from 'date-fns/constants';
import { requestPermissionsAsync } from 'expo-notifications';

import type { ChargeActivityProps } from '../props';
import { type ChargeActivities, FINAL_STATE_DURATION_MS } from '../surfaces';
import { chargeNotificationFactory } from './ChargeNotification';

/** Each update restarts this timeout. It removes the notification of a device that no longer gets updates. */
const UPDATE_TIMEOUT_MS = 8 * millisecondsInHour;

async function postNotification(props: ChargeActivityProps): Promise<void> {
  await chargeNotificationFactory.post(props, {
    id: props.sessionId,
    title: props.title,
    text: `${props.level.value}${props.level.unit} · ${props.updateTime.label}`,
    url: props.url,
    ongoing: props.isActive,
    timeoutAfter: props.isActive ? UPDATE_TIMEOUT_MS : FINAL_STATE_DURATION_MS,
  });
}

export const androidChargeActivities: ChargeActivities = {
  requestPermission: async () => (await requestPermissionsAsync()).granted,
  async listRunning() {
    const notifications = await chargeNotificationFactory.getActive();
    const propsList = await Promise.all(notifications.map((notification) => notification.getProps()));
    return propsList.filter((props) => props.isActive);
  },
  start: postNotification,
  update: postNotification,
  finish: postNotification,
  remove: async (sessionId) => (await chargeNotificationFactory.get(sessionId))?.cancel(),
  removeAll: () => chargeNotificationFactory.cancelAll(),
};
