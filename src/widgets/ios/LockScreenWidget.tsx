import { AccessoryWidgetBackground, Gauge, HStack, Image, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  accessibilityLabel,
  containerBackground,
  font,
  frame,
  gaugeStyle,
  lineLimit,
  minimumScaleFactor,
  opacity,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import { createWidget, type WidgetEnvironment } from 'expo-widgets';

import { SIGNED_OUT_PROPS } from '../baseProps';
import type { CarWidgetConfiguration, CarWidgetProps } from '../props';

function LockScreenWidget(props: CarWidgetProps, environment: WidgetEnvironment<CarWidgetConfiguration>) {
  'widget';
  const carId = environment.configuration.car ?? 'selected';
  const car = props.cars.find(({ id }) => carId === 'selected' || id === carId);
  const { name, message, url } = car ?? props.fallback;
  const family = environment.widgetFamily;

  const styleText = (size: number, weight: 'medium' | 'semibold' | 'bold') => [
    font({ size, weight }),
    lineLimit(1),
    minimumScaleFactor(0.6),
  ];
  const rootModifiers = [containerBackground('transparent', 'widget'), widgetURL(url)];
  const rectangleModifiers = [frame({ maxWidth: 1000, alignment: 'leading' }), ...rootModifiers];

  if (!car || message) {
    if (family === 'accessoryInline') return <Text modifiers={rootModifiers}>{message}</Text>;
    if (family === 'accessoryCircular') {
      return (
        <ZStack modifiers={rootModifiers}>
          <AccessoryWidgetBackground />
          <Image systemName="bolt.car.fill" size={22} modifiers={[accessibilityLabel(message)]} />
        </ZStack>
      );
    }
    return (
      <VStack alignment="leading" spacing={1} modifiers={rectangleModifiers}>
        <Text modifiers={styleText(13, 'bold')}>{name}</Text>
        <Text modifiers={[font({ size: 12, weight: 'medium' })]}>{message}</Text>
      </VStack>
    );
  }

  const { updateTime } = car;
  const now = Number(environment.date);
  const isStale = now >= updateTime.staleTimestamp;
  const status = isStale ? car.staleStatus : car.status;
  const level = car.level.value + car.level.unit;
  const shortUpdateTime = now >= updateTime.nextDayTimestamp ? updateTime.date : updateTime.time;

  if (family === 'accessoryInline') {
    const parts = isStale ? [level, status.label, shortUpdateTime] : [level, car.range, shortUpdateTime];
    return <Text modifiers={rootModifiers}>{parts.join(' · ')}</Text>;
  }

  if (family === 'accessoryCircular') {
    // The texts lie over the gauge, whose own label slots are shown or hidden at the system's discretion.
    return (
      <ZStack modifiers={[opacity(isStale ? 0.7 : 1), ...rootModifiers]}>
        <Gauge value={car.level.fraction} modifiers={[gaugeStyle('circular')]} />
        <VStack spacing={0} modifiers={[frame({ maxWidth: 42 })]}>
          {isStale && <Image systemName={status.symbol} size={9} modifiers={[accessibilityLabel(status.label)]} />}
          <Text modifiers={styleText(15, 'bold')}>{level}</Text>
          <Text modifiers={styleText(10, 'medium')}>{shortUpdateTime}</Text>
        </VStack>
      </ZStack>
    );
  }

  return (
    <VStack alignment="leading" spacing={1} modifiers={rectangleModifiers}>
      <HStack spacing={4}>
        <Image systemName={status.symbol} size={11} modifiers={[accessibilityLabel(status.label)]} />
        <Text modifiers={styleText(13, 'semibold')}>{name}</Text>
      </HStack>
      <Text modifiers={styleText(18, 'bold')}>{`${level} · ${car.range}`}</Text>
      {isStale ? (
        <Text modifiers={styleText(12, 'medium')}>
          <Text date={new Date(updateTime.timestamp)} dateStyle="relative" />
          {props.ageSuffix}
        </Text>
      ) : (
        <Text modifiers={styleText(12, 'medium')}>{updateTime.label}</Text>
      )}
    </VStack>
  );
}

export const lockScreenWidget = createWidget('LockScreenCarWidget', LockScreenWidget, SIGNED_OUT_PROPS);
