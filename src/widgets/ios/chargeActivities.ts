import { addMilliseconds } from 'date-fns';
import { after, areActivitiesEnabled, type LiveActivity } from 'expo-widgets';

import type { ChargeActivityProps } from '../props';
import { type ChargeActivities, FINAL_STATE_DURATION_MS } from '../surfaces';
import { chargeActivityFactory } from './ChargeActivity';
import { copyLogoImage } from './images';

function listRunningActivities(): LiveActivity<ChargeActivityProps>[] {
  return chargeActivityFactory.getInstances().filter((activity) => ['active', 'stale'].includes(activity.getState()));
}

function findActivity(sessionId: string): LiveActivity<ChargeActivityProps> | undefined {
  return listRunningActivities().find((activity) => activity.getProps().sessionId === sessionId);
}

function getStaleDate(props: ChargeActivityProps): Date {
  return new Date(props.updateTime.staleTimestamp);
}

async function addLogoUri(props: ChargeActivityProps): Promise<ChargeActivityProps> {
  return { ...props, logoUri: await copyLogoImage() };
}

export const iosChargeActivities: ChargeActivities = {
  requestPermission: async () => areActivitiesEnabled(),
  listRunning: async () => listRunningActivities().map((activity) => activity.getProps()),
  start: async (props) =>
    void chargeActivityFactory.start(await addLogoUri(props), { url: props.url, staleDate: getStaleDate(props) }),
  update: async (props) =>
    findActivity(props.sessionId)?.update(await addLogoUri(props), { staleDate: getStaleDate(props) }),
  finish: async (props, now) =>
    findActivity(props.sessionId)?.end(after(addMilliseconds(now, FINAL_STATE_DURATION_MS)), await addLogoUri(props)),
  remove: async (sessionId) => findActivity(sessionId)?.end('immediate'),
  async removeAll() {
    // An ended activity can still be on the Lock Screen.
    await Promise.all(chargeActivityFactory.getInstances().map((activity) => activity.end('immediate')));
  },
};
