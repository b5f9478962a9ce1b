import { i18n } from '@/i18n';
import { createFormatters } from '@/utils/formatters';

import { formatDateRange, getPresetRanges } from './dateRanges';

test.each([
  ['2027-01-31', { from: '2026-12-01', to: '2026-12-31' }],
  ['2028-03-31', { from: '2028-02-01', to: '2028-02-29' }],
])('the month before %s is whole', (today, expectedRange) => {
  expect(getPresetRanges(today).lastMonth).toEqual(expectedRange);
});

test.each([
  [{}, null],
  [{ from: '2026-10-01', to: '2026-10-31' }, 'October 2026'],
  [{ from: '2026-01-01', to: '2026-12-31' }, '2026'],
  [{ from: '2026-10-03', to: '2026-10-03' }, 'Oct 3, 2026'],
  [{ from: '2026-10-03', to: '2026-10-09' }, 'Oct 3 – Oct 9, 2026'],
  [{ from: '2025-12-24', to: '2026-01-02' }, 'Dec 24, 2025 – Jan 2, 2026'],
  [{ from: '2026-10-03' }, 'From Oct 3, 2026'],
  [{ to: '2026-10-03' }, 'Until Oct 3, 2026'],
])('%j is named %s', (range, expectedName) => {
  expect(formatDateRange(range, createFormatters({}), i18n.getFixedT(null, 'trips'))).toBe(expectedName);
});
