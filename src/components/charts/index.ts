export { BarChart, type BarGroup } from './BarChart';
export { ChartLegend, type LegendItem } from './ChartLegend';
export { useCursorTarget, type Cursor } from './cursor';
export { GapCaption } from './GapCaption';
export { getGapEndpoints, splitAtGaps } from './gaps';
export { LineChart, type LineChartProps } from './LineChart';
export { StackedBar, type StackedSegment } from './StackedBar';
export type { ChartPoint, Interval, MarginPoint, PeriodBand } from './types';
export { useScrubGesture } from './useScrubGesture';
