export { BarChart, type BarGroup } from './BarChart';
export { ChartLegend, type LegendItem } from './ChartLegend';
export { useCursorTarget } from './cursor';
export { GapCaption } from './GapCaption';
export { getGapEndpoints } from './gaps';
export { LineChart } from './LineChart';
export { StackedBar, type StackedSegment } from './StackedBar';
export type { ChartPoint, Interval, MarginPoint } from './types';
export { useRevealProgress } from './useRevealProgress';
