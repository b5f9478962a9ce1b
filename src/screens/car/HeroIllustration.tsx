import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { CAR_VIEW_BOX, CarIllustration, type CarModel } from '@/components';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useTheme } from '@/theme';

/** `scale` makes each model span the same width. `port` is the charge port, in viewBox units. */
const MODEL_GEOMETRY: Record<CarModel, { scale: number; port: { x: number; y: number } }> = {
  S: { scale: 1.046, port: { x: 975, y: 198 } },
  3: { scale: 1.108, port: { x: 972, y: 196 } },
  X: { scale: 1.046, port: { x: 980, y: 158 } },
  Y: { scale: 1.108, port: { x: 972, y: 165 } },
  Cybertruck: { scale: 0.933, port: { x: 1030, y: 200 } },
};

const MAX_STAGE_WIDTH = 540;
const STAGE_HEIGHT_RATIO = 0.41;
const GROUND_Y = 386;

interface HeroIllustrationProps {
  model: CarModel;
  isCharging: boolean;
  isDimmed: boolean;
  style?: StyleProp<ViewStyle>;
}

export function HeroIllustration({ model, isCharging, isDimmed, style }: HeroIllustrationProps): ReactElement {
  const window = useWindowDimensions();
  const { width: measuredWidth, onLayout } = useLayoutSize();
  const availableWidth = measuredWidth || window.width;
  const stageWidth = Math.min(availableWidth, MAX_STAGE_WIDTH);
  const carWidth = stageWidth * MODEL_GEOMETRY[model].scale;
  return (
    <View onLayout={onLayout} style={[styles.stage, { height: stageWidth * STAGE_HEIGHT_RATIO }, style]}>
      <CarIllustration model={model} width={carWidth} style={isDimmed && styles.dimmed} />
      {isCharging && <ChargeCable model={model} width={availableWidth} scale={carWidth / CAR_VIEW_BOX.width} />}
    </View>
  );
}

/** Runs from the charge port to the right edge of `width`. `scale` is points per viewBox unit. */
function ChargeCable({ model, width, scale }: { model: CarModel; width: number; scale: number }): ReactElement {
  const { colors } = useTheme();
  const { x, y } = MODEL_GEOMETRY[model].port;
  const viewBoxWidth = width / scale;
  const minX = (CAR_VIEW_BOX.width - viewBoxWidth) / 2;
  const path = `M${x} ${y}C${x + 50} ${GROUND_Y - 40} ${x + 60} ${GROUND_Y} ${x + 150} ${GROUND_Y}H${minX + viewBoxWidth + 100}`;
  return (
    <View style={styles.cable}>
      <Svg
        aria-hidden
        width={width}
        height={CAR_VIEW_BOX.height * scale}
        viewBox={`${minX} 0 ${viewBoxWidth} ${CAR_VIEW_BOX.height}`}
      >
        <G fill="none" stroke={colors.success}>
          <Path d={path} strokeWidth={22} strokeOpacity={0.18} />
          <Path d={path} strokeWidth={8} />
        </G>
        <Circle cx={x} cy={y} r={30} fill={colors.success} fillOpacity={0.3} />
        <Circle cx={x} cy={y} r={14} fill={colors.success} stroke={colors.onPrimary} strokeWidth={5} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { alignItems: 'center', justifyContent: 'flex-end', marginBottom: 10 },
  dimmed: { opacity: 0.85 },
  cable: { position: 'absolute', left: 0, bottom: 0 },
});
