/** Stands in for the native side of expo-widgets: it keeps what the system would keep between launches. */

export interface StoredWidget {
  layout: string;
  initialProps: object;
  timeline: { date: Date; props: object }[];
  options: { name: string; value: string }[];
  reloadCount: number;
}

/** A Live Activity or a custom notification. */
export interface StoredActivity {
  layout: string;
  props: object;
  id?: string;
  url?: string;
  staleDate?: Date;
  isEnded: boolean;
}

export const fakeSystem = {
  widgets: new Map<string, StoredWidget>(),
  activities: new Set<StoredActivity>(),
  isPermitted: true,
};

export function resetFakeSystem(): void {
  fakeSystem.widgets.forEach((widget) => Object.assign(widget, { timeline: [], options: [], reloadCount: 0 }));
  fakeSystem.activities.clear();
  fakeSystem.isPermitted = true;
}

function assertPropertyList(value: unknown): void {
  if (value === null || value === undefined) {
    throw new Error(`UserDefaults cannot store ${value} in widget props`);
  }
  if (typeof value === 'object') {
    Object.values(value).forEach(assertPropertyList);
  }
}

export function createWidget(name: string, layout: string, initialProps: object) {
  const widget: StoredWidget = { layout, initialProps, timeline: [], options: [], reloadCount: 0 };
  fakeSystem.widgets.set(name, widget);
  return {
    updateSnapshot: (props: object) => (widget.timeline = [{ date: new Date(0), props }]),
    updateTimeline(timeline: StoredWidget['timeline']) {
      assertPropertyList(timeline);
      widget.timeline = timeline;
    },
    setConfigurationParameterEnum: (_name: string, options: StoredWidget['options']) => (widget.options = options),
    reload: () => widget.reloadCount++,
  };
}

export function createLiveActivity(_name: string, layout: string) {
  return {
    start: (props: object, options: object) => fakeSystem.activities.add({ layout, props, isEnded: false, ...options }),
    getInstances: () =>
      [...fakeSystem.activities].map((activity) => ({
        getState: () => (activity.isEnded ? 'ended' : 'active'),
        getProps: () => activity.props,
        update: async (props: object, options: object) => Object.assign(activity, { props }, options),
        async end(dismissalPolicy: unknown, props = activity.props) {
          Object.assign(activity, { props, isEnded: true });
          if (dismissalPolicy === 'immediate') fakeSystem.activities.delete(activity);
        },
      })),
  };
}

export function createCustomNotification(_name: string, layout: string) {
  const listNotifications = () =>
    [...fakeSystem.activities].map((activity) => ({
      id: activity.id,
      getProps: async () => activity.props,
      cancel: async () => fakeSystem.activities.delete(activity),
    }));
  const get = async (id: string) => listNotifications().find((notification) => notification.id === id) ?? null;
  return {
    async post(props: object, { id, url, ongoing }: { id: string; url: string; ongoing: boolean }) {
      await (await get(id))?.cancel();
      fakeSystem.activities.add({ layout, props, id, url, isEnded: !ongoing });
    },
    get,
    getActive: async () => listNotifications(),
    cancelAll: async () => fakeSystem.activities.clear(),
  };
}

export const after = (date: Date) => ({ after: date });
export const areActivitiesEnabled = () => fakeSystem.isPermitted;
export const widgetsDirectory = 'file:///app-group/';
