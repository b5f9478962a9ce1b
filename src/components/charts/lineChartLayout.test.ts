import { computeLineChartLayout } from './lineChartLayout';

test.each([
  [-0.1, ['0', '6', '12']],
  [-2, ['-6', '0', '6', '12']],
])('a secondary series that dips to %d gets the ticks %j', (minValue, expectedLabels) => {
  const points = [minValue, 11].map((y, x) => ({ x, y }));
  const data = {
    series: { points: [{ x: 0, y: 100 }], color: 'purple' },
    secondarySeries: { points, color: 'blue', axisLabelColor: 'blue' },
  };

  const { rightAxis } = computeLineChartLayout(data, { width: 300, height: 160, topInset: 0, formatTick: String });

  expect(rightAxis?.ticks.map((tick) => tick.label)).toEqual(expectedLabels);
});
