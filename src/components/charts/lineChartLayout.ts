import { scaleLinear, type ScaleLinear } from 'd3-scale';

import { computeTicks, getAxisWidth, getIntervalCount, X_AXIS_HEIGHT } from './axes';
import type { LineChartData, PlotArea } from './types';

const EDGE_INSET = 8;
const NEGLIGIBLE_DIP_FRACTION = 0.03;

export const PERIOD_LABEL_HEIGHT = 22;

export type Scale = ScaleLinear<number, number>;

export interface Axis {
  scale: Scale;
  ticks: { y: number; label: string }[];
}

export interface LineChartLayout {
  plot: PlotArea;
  xDomain: [number, number];
  xScale: Scale;
  leftAxis: Axis;
  rightAxis: Axis | null;
}

interface LayoutOptions {
  width: number;
  height: number;
  topInset: number;
  formatTick: (value: number) => string;
}

export function createAxis(ticks: number[], plot: PlotArea, formatTick: (value: number) => string): Axis {
  const scale = scaleLinear([Math.min(...ticks), Math.max(...ticks)], [plot.bottom, plot.top]);
  return { scale, ticks: ticks.map((tick) => ({ y: scale(tick), label: formatTick(tick) })) };
}

export function computeLineChartLayout(data: LineChartData, options: LayoutOptions): LineChartLayout {
  const { width, height, topInset, formatTick } = options;
  const leftValues = getLeftAxisValues(data);
  const rightValues = getRightAxisValues(data);
  const intervalCount = getIntervalCount(leftValues, rightValues);
  const leftTicks = computeTicks(leftValues, intervalCount);
  const rightTicks = data.secondarySeries && computeTicks(rightValues, intervalCount);

  const plot = {
    left: getAxisWidth(leftTicks.map(formatTick)),
    right: width - (rightTicks ? getAxisWidth(rightTicks.map(formatTick)) : EDGE_INSET),
    top: Math.max(topInset, EDGE_INSET) + (data.periods?.length ? PERIOD_LABEL_HEIGHT : 0),
    bottom: height - X_AXIS_HEIGHT,
  };
  const xDomain = data.xDomain ?? getXExtent(data);
  return {
    plot,
    xDomain,
    xScale: scaleLinear(xDomain, [plot.left, plot.right]).clamp(true),
    leftAxis: createAxis(leftTicks, plot, formatTick),
    rightAxis: rightTicks ? createAxis(rightTicks, plot, formatTick) : null,
  };
}

function getLeftAxisPoints({ series, scatterPoints = [], forecastPoints = [] }: LineChartData) {
  return [...series.points, ...scatterPoints, ...forecastPoints];
}

function getLeftAxisValues(data: LineChartData): number[] {
  return [
    ...(data.yIncludes ?? [0]),
    ...getLeftAxisPoints(data).map((point) => point.y),
    ...(data.marginBand ?? []).flatMap((point) => [point.low, point.high]),
    ...(data.referenceLine ? [data.referenceLine.y] : []),
  ];
}

/** A slight dip below zero is drawn over the baseline rather than given an interval of its own. */
function getRightAxisValues({ secondarySeries }: LineChartData): number[] {
  const values = [0, ...(secondarySeries?.points ?? []).map((point) => point.y)];
  const dipLimit = -NEGLIGIBLE_DIP_FRACTION * Math.max(...values);
  return values.filter((value) => value >= 0 || value < dipLimit);
}

function getXExtent(data: LineChartData): [number, number] {
  const xValues = getLeftAxisPoints(data)
    .map((point) => point.x)
    .sort((first, second) => first - second);
  return [xValues[0] ?? 0, xValues.at(-1) ?? 0];
}
