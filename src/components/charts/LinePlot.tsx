import { scaleUtc } from 'd3-scale';

import { AXIS_LABEL_OFFSET, layoutLabels, X_AXIS_HEIGHT } from './axes';
import { ChartAnnotations } from './ChartAnnotations';
import { ChartBands } from './ChartBands';
import { ChartGrid } from './ChartGrid';
import { ChartLabel } from './ChartLabel';
import type { LineChartLayout } from './lineChartLayout';
import { SeriesPath } from './SeriesPath';
import type { LineChartData } from './types';

const X_TICK_COUNT = 4;

interface LinePlotProps {
  data: LineChartData;
  layout: LineChartLayout;
  xTicks?: number[];
  formatX: (x: number) => string;
}

/** The static SVG layers of a `LineChart`, back to front. */
export function LinePlot({ data, layout, xTicks, formatX }: LinePlotProps) {
  const { series, secondarySeries, gaps, periods } = data;
  const { plot, xDomain, xScale, leftAxis, rightAxis } = layout;
  const ticks = xTicks ?? [xDomain[0], ...scaleUtc(xDomain, [0, 1]).ticks(X_TICK_COUNT).map(Number), xDomain[1]];
  const xLabels = layoutLabels(
    ticks.map((tick) => ({ text: formatX(tick), x: xScale(tick) })),
    plot.left,
    plot.right,
  );

  return (
    <>
      <ChartBands layout={layout} periods={periods} gaps={gaps} />
      <ChartGrid plot={plot} axis={leftAxis} />
      <ChartAnnotations layout={layout} data={data} />
      <SeriesPath series={series} gaps={gaps} xScale={xScale} yScale={leftAxis.scale} strokeWidth={2.5} />
      {secondarySeries && rightAxis && (
        <>
          <SeriesPath series={secondarySeries} gaps={gaps} xScale={xScale} yScale={rightAxis.scale} strokeWidth={2} />
          {rightAxis.ticks.map(({ y, label }) => (
            <ChartLabel
              key={y}
              x={plot.right + AXIS_LABEL_OFFSET}
              y={y}
              text={label}
              anchor="start"
              color={secondarySeries.axisLabelColor}
            />
          ))}
        </>
      )}
      {xLabels.map(({ text, x }) => (
        <ChartLabel key={x} x={x} y={plot.bottom + X_AXIS_HEIGHT * 0.65} text={text} />
      ))}
    </>
  );
}
