import { buildCapacityReport } from '@dev/api/fixtures/battery';

import { buildCapacityChartData } from './capacityChartData';

function buildTrend(...dates: string[]) {
  return dates.map((at) => ({ at, capacityKwh: 72, marginKwh: 3 }));
}

test('the margin band surrounds the trend', () => {
  const { marginBand } = buildCapacityChartData(buildCapacityReport({ trend: buildTrend('2026-08-01', '2026-09-01') }));

  expect(marginBand).toEqual([
    { x: Date.parse('2026-08-01'), low: 69, high: 75 },
    { x: Date.parse('2026-09-01'), low: 69, high: 75 },
  ]);
});

test('with one trend point the margin band follows the estimates', () => {
  const report = buildCapacityReport({ trend: buildTrend('2026-09-30') });

  const { marginBand } = buildCapacityChartData(report);

  expect(marginBand.map(({ x }) => x)).toEqual(report.estimates.map(({ at }) => Date.parse(at)));
});

test('an interval longer than the window is a gap', () => {
  const trend = buildTrend('2026-01-01', '2026-02-01', '2026-09-01');

  const { gaps } = buildCapacityChartData(buildCapacityReport({ trend }));

  expect(gaps).toEqual([{ start: Date.parse('2026-02-01'), end: Date.parse('2026-09-01') }]);
});
