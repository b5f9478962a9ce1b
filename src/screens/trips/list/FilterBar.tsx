import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { TripFilter } from '@/api/trips/api';
import { Chip, type IconName } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { layout, spacing } from '@/theme';

import { formatDateRange } from './dateRanges';

interface FilterBarProps {
  filter: TripFilter;
  onChange: (filter: TripFilter) => void;
  onOpen: () => void;
}

interface Criterion {
  label: string;
  activeLabel: string | null | undefined;
  icon?: IconName;
  clearedFields: TripFilter;
}

/** One chip per criterion: an unset one opens the filter sheet, and a set one removes itself. */
export function FilterBar({ filter, onChange, onOpen }: FilterBarProps): ReactElement {
  const { t } = useTranslation('trips');
  const formatters = useFormatters();
  const minDistance = formatters.formatDistance(filter.minDistanceKm, 0);
  const criteria: Criterion[] = [
    {
      label: t('filter.allDates'),
      activeLabel: formatDateRange(filter, formatters, t),
      icon: 'calendar-outline',
      clearedFields: { from: undefined, to: undefined },
    },
    { label: t('filter.tag'), activeLabel: filter.tag, icon: 'pricetag-outline', clearedFields: { tag: undefined } },
    {
      label: t('filter.minDistanceChip'),
      activeLabel: minDistance.isMissing ? null : t('filter.orMore', { distance: minDistance.text }),
      clearedFields: { minDistanceKm: undefined },
    },
  ];

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      {criteria.map(({ label, activeLabel, icon, clearedFields }) =>
        activeLabel ? (
          <Chip
            key={label}
            selected
            label={activeLabel}
            accessibilityLabel={t('filter.remove', { label: activeLabel })}
            trailingIcon="close"
            onPress={() => onChange({ ...filter, ...clearedFields })}
          />
        ) : (
          <Chip key={label} label={label} icon={icon} trailingIcon="chevron-down" onPress={onOpen} />
        ),
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  chips: {
    gap: spacing.sm,
    paddingHorizontal: layout.screenPadding,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
});
