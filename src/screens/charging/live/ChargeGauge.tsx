import { useId, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedProps, useDerivedValue, withTiming, type DerivedValue } from 'react-native-reanimated';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';

import { Text } from '@/components';
import { useRevealProgress } from '@/components/charts';
import { useFormatters } from '@/hooks/useFormatters';
import { durations, progressGradients, useTheme } from '@/theme';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const SIZE = 276;
const CENTER = SIZE / 2;
const STROKE_WIDTH = 20;
const RADIUS = 120;
const START_RADIANS = 0.75 * Math.PI;
const SWEEP_RADIANS = 1.5 * Math.PI;
const ARC_LENGTH = RADIUS * SWEEP_RADIANS;
/** The arc is open at the bottom, so the gauge is shorter than it is wide. */
const HEIGHT = 244;
const TICK_PERCENTS = Array.from({ length: 41 }, (_, index) => index * 2.5);
const LIMIT_LABEL_RADIUS = RADIUS + 30;
const LIMIT_LABEL_WIDTH = 40;
/** With the limit label at either side. */
const OUTER_WIDTH = 2 * LIMIT_LABEL_RADIUS + LIMIT_LABEL_WIDTH + 8;

function getPoint(percent: number, radius: number): { x: number; y: number } {
  'worklet';
  const angle = START_RADIANS + (percent / 100) * SWEEP_RADIANS;
  return { x: CENTER + radius * Math.cos(angle), y: CENTER + radius * Math.sin(angle) };
}

function buildArcPath(endPercent: number): string {
  const [start, end] = [getPoint(0, RADIUS), getPoint(endPercent, RADIUS)];
  const largeArcFlag = (endPercent / 100) * SWEEP_RADIANS > Math.PI ? 1 : 0;
  return `M ${start.x} ${start.y} A ${RADIUS} ${RADIUS} 0 ${largeArcFlag} 1 ${end.x} ${end.y}`;
}

function getRadialLine(
  percent: number,
  innerRadius: number,
  outerRadius: number,
): Record<'x1' | 'y1' | 'x2' | 'y2', number> {
  const [inner, outer] = [getPoint(percent, innerRadius), getPoint(percent, outerRadius)];
  return { x1: inner.x, y1: inner.y, x2: outer.x, y2: outer.y };
}

interface ChargeGaugeProps {
  /** 0 to 100. Null draws an empty track. */
  percent: number | null;
  limitPercent: number | null;
  variant: keyof typeof progressGradients;
  /** Centered in the gauge. */
  children: ReactNode;
}

export function ChargeGauge({ percent, limitPercent, variant, children }: ChargeGaugeProps): ReactElement {
  const { t } = useTranslation('charging');
  const { colors } = useTheme();
  const { formatPercent } = useFormatters();
  const scale = Math.min(1, useWindowDimensions().width / OUTER_WIDTH);
  const gradientId = useId();
  const [startColor, endColor] = progressGradients[variant];
  const limitText = formatPercent(limitPercent).text;
  const arcProps = { fill: 'none', strokeWidth: STROKE_WIDTH, strokeLinecap: 'round' } as const;

  return (
    <View style={[styles.gauge, { transform: [{ scale }] }]}>
      <View
        accessible
        role="img"
        aria-label={t('live.gaugeLabel', { level: formatPercent(percent).text, limit: limitText })}
        style={StyleSheet.absoluteFill}
      >
        <Svg width={SIZE} height={HEIGHT}>
          <Defs>
            <LinearGradient id={gradientId} gradientUnits="userSpaceOnUse" x1={0} y1={SIZE} x2={SIZE} y2={0}>
              <Stop offset={0.2} stopColor={startColor} />
              <Stop offset={0.85} stopColor={endColor} />
            </LinearGradient>
          </Defs>
          <Path d={buildArcPath(100)} stroke={colors.sliderTrack} opacity={0.7} {...arcProps} />
          {limitPercent !== null && (
            <Path
              d={buildArcPath(limitPercent)}
              stroke={startColor}
              opacity={0.25}
              {...arcProps}
              strokeLinecap="butt"
            />
          )}
          {TICK_PERCENTS.map((tick) => (
            <Line
              key={tick}
              {...getRadialLine(tick, tick % 25 === 0 ? 94 : 98, 102)}
              stroke={percent !== null && tick <= percent ? endColor : colors.sliderTrack}
              strokeOpacity={0.7}
              strokeWidth={1.5}
            />
          ))}
          {percent !== null && <LevelArc percent={percent} stroke={`url(#${gradientId})`} />}
          {limitPercent !== null && (
            <Line
              {...getRadialLine(limitPercent, RADIUS - 13, RADIUS + 13)}
              stroke={colors.textPrimary}
              strokeWidth={2.5}
              strokeLinecap="round"
            />
          )}
        </Svg>
      </View>
      {limitPercent !== null && <LimitLabel limitPercent={limitPercent} text={limitText} />}
      <View style={styles.content}>{children}</View>
    </View>
  );
}

function useAnimatedPercent(percent: number): DerivedValue<number> {
  const revealProgress = useRevealProgress();
  const level = useDerivedValue(() => withTiming(percent, { duration: durations.medium }));
  return useDerivedValue(() => level.get() * revealProgress.get());
}

function LevelArc({ percent, stroke }: { percent: number; stroke: string }): ReactElement {
  const { colors } = useTheme();
  const drawnPercent = useAnimatedPercent(percent);
  const arcProps = useAnimatedProps(() => ({ strokeDashoffset: ARC_LENGTH * (1 - drawnPercent.get() / 100) }));
  const knobProps = useAnimatedProps(() => {
    const { x, y } = getPoint(drawnPercent.get(), RADIUS);
    return { cx: x, cy: y };
  });
  return (
    <>
      <AnimatedPath
        d={buildArcPath(100)}
        fill="none"
        stroke={stroke}
        strokeWidth={STROKE_WIDTH}
        strokeLinecap="round"
        strokeDasharray={[ARC_LENGTH, ARC_LENGTH]}
        animatedProps={arcProps}
      />
      <AnimatedCircle r={5} fill={colors.background} animatedProps={knobProps} />
    </>
  );
}

function LimitLabel({ limitPercent, text }: { limitPercent: number; text: string }): ReactElement {
  const { x, y } = getPoint(limitPercent, LIMIT_LABEL_RADIUS);
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      variant="caption"
      weight="bold"
      align="center"
      style={[styles.limitLabel, { left: x - LIMIT_LABEL_WIDTH / 2, top: y - 8 }]}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  gauge: { width: SIZE, minHeight: HEIGHT, alignSelf: 'center' },
  content: { flexGrow: 1, alignItems: 'center', paddingTop: 70 },
  limitLabel: { position: 'absolute', width: LIMIT_LABEL_WIDTH },
});
