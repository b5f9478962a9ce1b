import { HStack, Image, ProgressView, Rectangle, Spacer, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  accessibilityHidden,
  accessibilityLabel,
  aspectRatio,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  privacySensitive,
  resizable,
  scaleEffect,
  tint,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import { createWidget, type WidgetEnvironment } from 'expo-widgets';

import { SIGNED_OUT_PROPS } from '../baseProps';
import type { CarWidgetConfiguration, CarWidgetProps } from '../props';

function HomeScreenWidget(props: CarWidgetProps, environment: WidgetEnvironment<CarWidgetConfiguration>) {
  'widget';
  const carId = environment.configuration.car ?? 'selected';
  const car = props.cars.find(({ id }) => carId === 'selected' || id === carId);
  const isMedium = environment.widgetFamily === 'systemMedium';
  const palette = isMedium ? props.heroPalette : props.palettes[environment.colorScheme ?? 'light'];
  const isStale = car !== undefined && Number(environment.date) >= car.updateTime.staleTimestamp;
  const status = isStale ? car.staleStatus : car?.status;

  const styleText = (size: number, weight: 'medium' | 'semibold' | 'bold' | 'heavy', color: string) => [
    font({ size, weight }),
    foregroundStyle(color),
    lineLimit(1),
    minimumScaleFactor(0.7),
  ];
  const rootModifiers = [
    frame({ maxWidth: 1000, maxHeight: 1000, alignment: 'topLeading' }),
    containerBackground(
      isMedium
        ? {
            type: 'linearGradient',
            colors: props.heroGradients[status?.tone ?? 'default'],
            startPoint: { x: 0, y: 0 },
            endPoint: { x: 1, y: 1 },
          }
        : palette.background,
      'widget',
    ),
    widgetURL((car ?? props.fallback).url),
  ];

  if (!car || !status || car.message) {
    const { name, message } = car ?? props.fallback;
    return (
      <VStack alignment="leading" spacing={4} modifiers={rootModifiers}>
        <Image systemName="bolt.car.fill" size={24} color={palette.bar.default} modifiers={[accessibilityHidden()]} />
        <Spacer />
        <Text modifiers={styleText(15, 'bold', palette.text)}>{name}</Text>
        <Text modifiers={[font({ size: 13, weight: 'medium' }), foregroundStyle(palette.secondaryText)]}>
          {message}
        </Text>
      </VStack>
    );
  }

  const toneColor = palette.bar[status.tone];
  const updateColor = isStale ? palette.staleText : palette.secondaryText;
  const { level, updateTime } = car;

  return (
    <VStack alignment="leading" spacing={0} modifiers={rootModifiers}>
      <HStack spacing={4}>
        <Text modifiers={styleText(15, 'bold', palette.text)}>{car.name}</Text>
        <Spacer />
        <Image systemName={status.symbol} size={13} color={toneColor} modifiers={[accessibilityLabel(status.label)]} />
        {isMedium && <Text modifiers={styleText(12, 'semibold', palette.text)}>{status.label}</Text>}
      </HStack>
      <Spacer minLength={0} />
      <HStack spacing={8} alignment="bottom">
        <VStack alignment="leading" spacing={0}>
          <HStack spacing={3} alignment="firstTextBaseline">
            <Text modifiers={styleText(40, 'heavy', palette.text)}>{level.value}</Text>
            {level.unit !== '' && (
              <Text modifiers={styleText(20, 'semibold', palette.secondaryText)}>{level.unit}</Text>
            )}
          </HStack>
          <Text modifiers={styleText(13, 'semibold', palette.secondaryText)}>{car.range}</Text>
        </VStack>
        <Spacer minLength={0} />
        {isMedium && car.imageUri !== '' && (
          <Image
            uiImage={car.imageUri}
            modifiers={[
              resizable(),
              aspectRatio({ contentMode: 'fit' }),
              frame({ maxHeight: 66 }),
              accessibilityHidden(),
            ]}
          />
        )}
      </HStack>
      <ZStack modifiers={[frame({ height: 18 }), accessibilityHidden()]}>
        <ProgressView value={level.fraction} modifiers={[tint(toneColor), scaleEffect({ x: 1, y: 1.5 })]} />
        {isMedium && level.limitFraction > 0 && (
          // A widget cannot measure its width, so a narrow gradient positions the limit marker.
          <Rectangle
            modifiers={[
              frame({ height: 14 }),
              foregroundStyle({
                type: 'linearGradient',
                colors: ['transparent', palette.text, palette.text, 'transparent'],
                startPoint: { x: level.limitFraction - 0.008, y: 0.5 },
                endPoint: { x: level.limitFraction, y: 0.5 },
              }),
            ]}
          />
        )}
      </ZStack>
      <HStack spacing={4}>
        {isMedium && (
          <Text modifiers={[...styleText(12, 'semibold', palette.text), privacySensitive()]}>{car.detail}</Text>
        )}
        {isMedium && <Spacer />}
        <Image systemName="clock" size={11} color={updateColor} modifiers={[accessibilityHidden()]} />
        {isStale ? (
          <Text modifiers={styleText(12, 'medium', updateColor)}>
            <Text date={new Date(updateTime.timestamp)} dateStyle="relative" />
            {props.ageSuffix}
          </Text>
        ) : (
          <Text modifiers={styleText(12, 'medium', updateColor)}>{updateTime.label}</Text>
        )}
      </HStack>
    </VStack>
  );
}

export const homeScreenWidget = createWidget('CarWidget', HomeScreenWidget, SIGNED_OUT_PROPS);
