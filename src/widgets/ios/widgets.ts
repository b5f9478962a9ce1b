import { i18n } from '@/i18n';

import type { CarWidgetProps, WidgetCar } from '../props';
import type { Widgets } from '../surfaces';
import { homeScreenWidget } from './HomeScreenWidget';
import { copyCarImage } from './images';
import { lockScreenWidget } from './LockScreenWidget';

/** Returns `now` and each later instant at which a layout changes, which WidgetKit renders without the app. */
function listTimelineDates({ cars }: CarWidgetProps, now: Date): Date[] {
  const timestamps = cars.flatMap(({ updateTime }) => [updateTime.staleTimestamp, updateTime.nextDayTimestamp]);
  const futureTimestamps = [...new Set(timestamps)].filter((timestamp) => timestamp > now.getTime());
  return [now, ...futureTimestamps.sort((first, second) => first - second).map((timestamp) => new Date(timestamp))];
}

async function addImageUri(car: WidgetCar): Promise<WidgetCar> {
  return { ...car, imageUri: await copyCarImage(car.model) };
}

export const iosWidgets: Widgets = {
  async show(propsWithoutImages, now) {
    const props = { ...propsWithoutImages, cars: await Promise.all(propsWithoutImages.cars.map(addImageUri)) };
    const timeline = listTimelineDates(props, now).map((date) => ({ date, props }));
    const carOptions = [
      { name: i18n.t('widgets:selectedCar'), value: 'selected' },
      ...props.cars.map((car) => ({ name: car.name, value: car.id })),
    ];
    for (const widget of [homeScreenWidget, lockScreenWidget]) {
      widget.setConfigurationParameterEnum('car', carOptions);
      widget.updateTimeline(timeline);
    }
  },
  // The timeline already holds the stale entries, and a reload would use up the daily budget.
  redraw: () => undefined,
};
