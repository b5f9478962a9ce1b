import { Column, LinearProgressIndicator, Spacer, Text } from '@expo/ui/jetpack-compose';
import { cornerRadius, fillMaxWidth, height } from '@expo/ui/jetpack-compose/modifiers';
import { createCustomNotification, type CustomNotificationEnvironment } from 'expo-widgets';

import type { ChargeActivityProps } from '../props';

function ChargeNotification(props: ChargeActivityProps, environment: CustomNotificationEnvironment) {
  'widget';
  const palette = props.palettes[environment.colorScheme];
  const level = props.level.value + props.level.unit;
  const figures = [props.isActive ? props.power : '', props.energy, props.cost].filter(Boolean).join(' · ');

  const renderText = (text: string, fontSize: number, color: string, fontWeight: 'normal' | 'bold' = 'normal') => (
    <Text color={color} maxLines={1} style={{ fontSize, fontWeight }}>
      {text}
    </Text>
  );
  const updateLabel = props.isStale
    ? renderText(props.staleLabel, 12, palette.staleText)
    : renderText(props.updateTime.label, 12, palette.secondaryText);

  return {
    collapsed: (
      <Column modifiers={[fillMaxWidth()]}>
        {renderText(`${level} · ${props.title}`, 14, palette.text, 'bold')}
        {updateLabel}
      </Column>
    ),
    expanded: (
      <Column modifiers={[fillMaxWidth()]}>
        {renderText(props.title, 14, palette.text, 'bold')}
        {renderText(level, 32, palette.text, 'bold')}
        {renderText(`${props.finishLabel} ${props.finishTime}`, 13, palette.secondaryText)}
        <Spacer modifiers={[height(8)]} />
        <LinearProgressIndicator
          progress={props.level.fraction}
          color={palette.bar[props.isActive && !props.isStale ? 'charging' : 'asleep']}
          trackColor={palette.track}
          modifiers={[fillMaxWidth(), height(6), cornerRadius(3)]}
        />
        <Spacer modifiers={[height(8)]} />
        {renderText(figures, 13, palette.text, 'bold')}
        {updateLabel}
      </Column>
    ),
  };
}

export const chargeNotificationFactory = createCustomNotification('ChargeNotification', ChargeNotification);
