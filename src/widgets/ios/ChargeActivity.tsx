import { HStack, Image, ProgressView, Rectangle, Spacer, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  accessibilityHidden,
  accessibilityLabel,
  activityBackgroundTint,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  padding,
  resizable,
  scaleEffect,
  tint,
} from '@expo/ui/swift-ui/modifiers';
import { createLiveActivity, type LiveActivityEnvironment } from 'expo-widgets';

import type { ChargeActivityProps } from '../props';

function ChargeActivity(props: ChargeActivityProps, environment: LiveActivityEnvironment) {
  'widget';
  const palette = props.palettes.dark;
  const isStale = props.isActive && environment.isStale === true;
  const toneColor = palette.bar[props.isActive && !isStale ? 'charging' : 'asleep'];
  const levelText = props.level.value + props.level.unit;

  const renderText = (text: string, size: number, color: string, weight: 'medium' | 'bold' | 'heavy' = 'bold') => (
    <Text modifiers={[font({ size, weight }), foregroundStyle(color), lineLimit(1), minimumScaleFactor(0.7)]}>
      {text}
    </Text>
  );
  const renderIcon = (size: number) => (
    <Image
      systemName={isStale ? 'clock.fill' : 'bolt.fill'}
      size={size}
      color={isStale ? palette.staleText : toneColor}
      modifiers={[accessibilityLabel(isStale ? props.staleLabel : props.title)]}
    />
  );

  const updateLabel = isStale
    ? renderText(props.staleLabel, 12, palette.staleText, 'medium')
    : renderText(props.updateTime.label, 12, palette.secondaryText, 'medium');
  const header = (
    <HStack spacing={8}>
      {props.logoUri !== '' && (
        <Image
          uiImage={props.logoUri}
          modifiers={[resizable(), frame({ width: 20, height: 20 }), accessibilityHidden()]}
        />
      )}
      {renderText(props.title, 13, palette.text)}
      <Spacer />
      {updateLabel}
    </HStack>
  );
  const level = (
    <HStack spacing={4} alignment="firstTextBaseline">
      {renderIcon(24)}
      {renderText(props.level.value, 40, palette.text, 'heavy')}
      {props.level.unit !== '' && renderText(props.level.unit, 20, palette.secondaryText)}
    </HStack>
  );
  const finish = (
    <VStack alignment="trailing" spacing={0}>
      {renderText(props.finishLabel, 12, palette.secondaryText, 'medium')}
      {renderText(props.finishTime, 20, palette.text, 'heavy')}
    </VStack>
  );
  const progress = (
    <ZStack modifiers={[frame({ height: 14 }), accessibilityHidden()]}>
      <ProgressView value={props.level.fraction} modifiers={[tint(toneColor), scaleEffect({ x: 1, y: 1.5 })]} />
      {props.level.limitFraction > 0 && (
        // A layout cannot measure its width, so a narrow gradient positions the limit marker.
        <Rectangle
          modifiers={[
            foregroundStyle({
              type: 'linearGradient',
              colors: ['transparent', palette.text, palette.text, 'transparent'],
              startPoint: { x: props.level.limitFraction - 0.008, y: 0.5 },
              endPoint: { x: props.level.limitFraction, y: 0.5 },
            }),
          ]}
        />
      )}
    </ZStack>
  );
  const figures = (
    <HStack spacing={8}>
      {props.isActive && renderText(props.power, 13, palette.text)}
      {props.isActive && <Spacer />}
      {renderText(props.energy, 13, palette.text)}
      <Spacer />
      {renderText(props.cost, 13, palette.text)}
    </HStack>
  );

  return {
    banner: (
      <VStack spacing={6} modifiers={[padding({ all: 16 }), activityBackgroundTint(palette.background)]}>
        {header}
        <HStack alignment="bottom">
          {level}
          <Spacer />
          {finish}
        </HStack>
        {progress}
        {figures}
      </VStack>
    ),
    bannerSmall: (
      <VStack
        alignment="leading"
        spacing={4}
        modifiers={[padding({ all: 8 }), activityBackgroundTint(palette.background)]}
      >
        {renderText(`${levelText} · ${props.finishTime}`, 18, palette.text)}
        {progress}
        {updateLabel}
      </VStack>
    ),
    compactLeading: renderIcon(14),
    compactTrailing: renderText(levelText, 14, toneColor),
    minimal: renderText(levelText, 12, toneColor),
    expandedLeading: level,
    expandedTrailing: finish,
    expandedBottom: (
      <VStack spacing={8} modifiers={[padding({ horizontal: 8 })]}>
        {progress}
        {figures}
        {header}
      </VStack>
    ),
  };
}

export const chargeActivityFactory = createLiveActivity('ChargeActivity', ChargeActivity);
