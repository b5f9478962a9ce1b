export interface ChartPoint {
  x: number;
  y: number;
}

export interface Interval {
  start: number;
  end: number;
}

export interface LineSeries {
  /** Sorted by `x`. */
  points: ChartPoint[];
  color: string;
  hasArea?: boolean;
  markers?: 'last' | 'ends';
}

export interface SecondarySeries {
  /** Sorted by `x`. */
  points: ChartPoint[];
  color: string;
  axisLabelColor: string;
}

export interface PeriodBand extends Interval {
  label: string;
  color: string;
  labelColor: string;
}

export interface MarginPoint {
  x: number;
  low: number;
  high: number;
}

export interface ReferenceLine {
  y: number;
  label: string;
}

/** The data of a `LineChart`. All values are in display units. */
export interface LineChartData {
  series: LineSeries;
  /** Drawn against its own axis, on the right. */
  secondarySeries?: SecondarySeries;
  /** Intervals without data. The lines are dashed across them. */
  gaps?: Interval[];
  periods?: PeriodBand[];
  marginBand?: MarginPoint[];
  scatterPoints?: ChartPoint[];
  referenceLine?: ReferenceLine;
  forecastPoints?: ChartPoint[];
  /** Defaults to the extent of the data. */
  xDomain?: [number, number];
  /** Values that the left axis must include besides the data. Defaults to `[0]`. */
  yIncludes?: number[];
}

export interface PlotArea {
  left: number;
  top: number;
  right: number;
  bottom: number;
}
