import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';

import { toLeapYearDate, type Conflict, type DayRange, type TimeRange } from './form/coverage';
import type { SeasonValues } from './form/formValues';
import type { TariffProblem } from './form/validation';

interface TariffText {
  getSeasonName(seasons: SeasonValues[], index: number): string;
  formatDayRange(range: DayRange): string;
  /** "from 20:00 to 21:00 on weekdays" */
  describeTimeRange(range: TimeRange): string;
  describeSeasonConflict(conflict: Conflict<DayRange>, seasons: SeasonValues[]): string;
  describeProblem(problem: TariffProblem, seasons: SeasonValues[]): string;
}

export function useTariffText(): TariffText {
  const { t } = useTranslation('tariffs');
  const { formatCalendarDate, formatTimeOfDay } = useFormatters();

  function getSeasonName(seasons: SeasonValues[], index: number): string {
    const defaultName = seasons.length === 1 ? t('seasons.allYear') : t('seasons.numbered', { number: index + 1 });
    return seasons[index]?.name.trim() || defaultName;
  }

  function formatDayRange({ from, to }: DayRange): string {
    const formatDay = (monthDay: string): string => formatCalendarDate(toLeapYearDate(monthDay), 'short');
    return from === to ? formatDay(from) : t('seasons.range', { from: formatDay(from), to: formatDay(to) });
  }

  function describeTimeRange({ start, end, days }: TimeRange): string {
    const times = { start: formatTimeOfDay(start), end: formatTimeOfDay(end) };
    return t(`windows.onDays.${days}`, { range: start === end ? t('windows.allDay') : t('windows.range', times) });
  }

  function describeSeasonConflict(conflict: Conflict<DayRange>, seasons: SeasonValues[]): string {
    const range = formatDayRange(conflict);
    const names = conflict.indexes.map((index) => getSeasonName(seasons, index)).join(t('seasons.nameSeparator'));
    return conflict.indexes.length > 0 ? t('seasons.overlap', { names, range }) : t('seasons.uncovered', { range });
  }

  function describeProblem({ reason, seasonIndex }: TariffProblem, seasons: SeasonValues[]): string {
    const reasonText = t(`blocked.${reason}`);
    if (seasonIndex === undefined || seasons.length === 1) return reasonText;
    return t('blocked.inSeason', { season: getSeasonName(seasons, seasonIndex), reason: reasonText });
  }

  return { getSeasonName, formatDayRange, describeTimeRange, describeSeasonConflict, describeProblem };
}
