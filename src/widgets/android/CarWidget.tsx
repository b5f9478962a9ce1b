import { Column, LinearProgressIndicator, Row, Spacer, Text } from '@expo/ui/jetpack-compose';
import {
  background,
  cornerRadius,
  fillMaxSize,
  fillMaxWidth,
  height,
  openURL,
  padding,
  paddingAll,
} from '@expo/ui/jetpack-compose/modifiers';
import { createWidget, type WidgetEnvironment } from 'expo-widgets';

import { SIGNED_OUT_PROPS } from '../baseProps';
import type { CarWidgetProps } from '../props';

function CarWidget(props: CarWidgetProps, environment: WidgetEnvironment) {
  'widget';
  const car = props.cars[0];
  const { name, message, url } = car ?? props.fallback;
  const palette = props.palettes[environment.colorScheme ?? 'light'];
  const rootModifiers = [fillMaxSize(), background(palette.background), cornerRadius(24), paddingAll(16), openURL(url)];

  const renderText = (text: string, fontSize: number, color: string, fontWeight: 'normal' | 'bold', maxLines = 1) => (
    <Text color={color} maxLines={maxLines} style={{ fontSize, fontWeight }}>
      {text}
    </Text>
  );

  if (!car || message) {
    return (
      <Column verticalArrangement="center" modifiers={rootModifiers}>
        {renderText(name, 15, palette.text, 'bold')}
        {renderText(message, 13, palette.secondaryText, 'normal', 3)}
      </Column>
    );
  }

  const isStale = Number(environment.date) >= car.updateTime.staleTimestamp;
  const status = isStale ? car.staleStatus : car.status;
  const isWide = (environment.widgetSize?.width ?? 0) >= 250;
  const details = [status.label, car.range, isWide ? car.detail : ''].filter(Boolean);

  return (
    <Column verticalArrangement="center" modifiers={rootModifiers}>
      {renderText(name, 15, palette.text, 'bold')}
      <Row verticalAlignment="bottom">
        {renderText(car.level.value, 40, palette.text, 'bold')}
        <Text
          color={palette.secondaryText}
          style={{ fontSize: 20, fontWeight: 'bold' }}
          modifiers={[padding(3, 0, 0, 6)]}
        >
          {car.level.unit}
        </Text>
      </Row>
      {renderText(details.join(' · '), 13, palette.secondaryText, 'normal')}
      <Spacer modifiers={[height(6)]} />
      <LinearProgressIndicator
        progress={car.level.fraction}
        color={palette.bar[status.tone]}
        trackColor={palette.track}
        modifiers={[fillMaxWidth(), height(6), cornerRadius(3)]}
      />
      <Spacer modifiers={[height(6)]} />
      {/* Android does not redraw a widget on a schedule, so the label has a date and stays true however old it is. */}
      {renderText(car.updateTime.labelWithDate, 12, isStale ? palette.staleText : palette.secondaryText, 'normal', 2)}
    </Column>
  );
}

export const carWidget = createWidget('CarWidget', CarWidget, SIGNED_OUT_PROPS);
