import fc from 'fast-check';

import { countMonthsBetween, shiftMonth } from '@/utils/months';

import { getWindowEnd } from './monthWindow';

test('a month is inside its six-month window, and that window is inside its report', () => {
  fc.assert(
    fc.property(fc.nat(11), fc.nat(240), (monthIndex, monthsAgo) => {
      const currentMonth = shiftMonth('2026-01', monthIndex);
      const month = shiftMonth(currentMonth, -monthsAgo);

      const windowEnd = getWindowEnd(month, currentMonth, 6);
      const reportEnd = getWindowEnd(month, currentMonth, 12);

      expect([0, 1, 2, 3, 4, 5]).toContain(countMonthsBetween(month, windowEnd));
      expect([0, 6]).toContain(countMonthsBetween(windowEnd, reportEnd));
    }),
    { seed: 1 },
  );
});
