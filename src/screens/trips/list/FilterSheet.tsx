import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TripFilter } from '@/api/trips/api';
import { useTripCount, useTripTags } from '@/api/trips/hooks';
import {
  BottomSheet,
  Button,
  ChipGroup,
  ChoiceChip,
  DateField,
  FieldMessage,
  FieldTitle,
  Slider,
  Text,
  Value,
} from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/services';
import { spacing } from '@/theme';
import { convertFromKm, convertToKm } from '@/utils/units';

import { useCountOptions } from '../useCountOptions';
import { DATE_PRESETS, getPresetRanges, isSameRange } from './dateRanges';

/** In the user's distance unit. */
const MAX_MIN_DISTANCE = 100;

interface FilterSheetProps {
  visible: boolean;
  carId: string;
  filter: TripFilter;
  onApply: (filter: TripFilter) => void;
  onClose: () => void;
}

interface FilterFieldProps {
  filter: TripFilter;
  onChange: (changes: TripFilter) => void;
}

export function FilterSheet({ visible, carId, filter, onApply, onClose }: FilterSheetProps): ReactElement {
  const { t } = useTranslation('trips');
  const getCountOptions = useCountOptions();
  const [editedFilter, setEditedFilter] = useState<TripFilter>();
  const draft = editedFilter ?? filter;
  const areDatesReversed = Boolean(draft.from && draft.to && draft.from > draft.to);
  const { data: counts } = useTripCount(carId, draft, visible && !areDatesReversed);
  const fieldProps = { filter: draft, onChange: (changes: TripFilter) => setEditedFilter({ ...draft, ...changes }) };

  function closeSheet(): void {
    setEditedFilter(undefined);
    onClose();
  }

  return (
    <BottomSheet
      visible={visible}
      title={t('filter.title')}
      action={{ label: t('filter.reset'), onPress: () => setEditedFilter({}) }}
      onClose={closeSheet}
    >
      <DateRangeField {...fieldProps} areDatesReversed={areDatesReversed} />
      <TagField {...fieldProps} carId={carId} />
      <MinDistanceField {...fieldProps} />
      <Button
        label={counts ? t('filter.showCount', getCountOptions(counts.tripCount)) : t('filter.show')}
        disabled={areDatesReversed}
        onPress={() => {
          onApply(draft);
          closeSheet();
        }}
      />
    </BottomSheet>
  );
}

function DateRangeField({
  filter,
  onChange,
  areDatesReversed,
}: FilterFieldProps & { areDatesReversed: boolean }): ReactElement {
  const { t } = useTranslation('trips');
  const { clock } = useServices();
  const presetRanges = getPresetRanges(useFormatters().getLocalDate(clock.now()));
  return (
    <View style={styles.field}>
      <FieldTitle title={t('filter.dateRange')} />
      <ChipGroup>
        {DATE_PRESETS.map((preset) => (
          <ChoiceChip
            key={preset}
            label={t(`filter.presets.${preset}`)}
            selected={isSameRange(filter, presetRanges[preset])}
            onPress={() => onChange(presetRanges[preset])}
          />
        ))}
      </ChipGroup>
      <View style={styles.dates}>
        {(['from', 'to'] as const).map((key) => (
          <DateField
            key={key}
            label={t(`filter.${key}`)}
            placeholder={t('filter.anyDate')}
            value={filter[key] ?? null}
            invalid={key === 'to' && areDatesReversed}
            onChange={(date) => onChange({ [key]: date })}
            style={styles.date}
          />
        ))}
      </View>
      <FieldMessage error={areDatesReversed ? t('filter.reversedDates') : undefined} />
    </View>
  );
}

function TagField({ carId, filter, onChange }: FilterFieldProps & { carId: string }): ReactElement {
  const { t } = useTranslation('trips');
  const { data: usedTags } = useTripTags(carId);
  const tags = [...new Set([...(usedTags ?? []), ...(filter.tag ? [filter.tag] : [])])];
  return (
    <View style={styles.field}>
      <FieldTitle title={t('filter.tag')} />
      {tags.length === 0 ? (
        <Text variant="bodySmall" color="textSecondary">
          {t('filter.noTags')}
        </Text>
      ) : (
        <ChipGroup>
          {tags.map((tag) => (
            <ChoiceChip
              key={tag}
              label={tag}
              selected={tag === filter.tag}
              onPress={() => onChange({ tag: tag === filter.tag ? undefined : tag })}
            />
          ))}
        </ChipGroup>
      )}
    </View>
  );
}

/** Reports its value when the drag ends, so that the count is requested once. */
function MinDistanceField({ filter, onChange }: FilterFieldProps): ReactElement {
  const { t } = useTranslation('trips');
  const { units, formatDistance } = useFormatters();
  const [draggedDistance, setDraggedDistance] = useState<number>();
  const distance = draggedDistance ?? Math.round(convertFromKm(filter.minDistanceKm ?? 0, units.distance));
  const formatInUserUnit = (value: number) => formatDistance(convertToKm(value, units.distance), 0);

  return (
    <View style={styles.distanceField}>
      <View style={styles.spread}>
        <FieldTitle title={t('filter.minDistance')} />
        <Value quantity={formatInUserUnit(distance)} />
      </View>
      <Slider
        label={t('filter.minDistance')}
        value={distance}
        valueText={formatInUserUnit(distance).text}
        max={MAX_MIN_DISTANCE}
        step={1}
        onChange={setDraggedDistance}
        onSlidingComplete={(value) => {
          setDraggedDistance(undefined);
          onChange({ minDistanceKm: value > 0 ? convertToKm(value, units.distance) : undefined });
        }}
      />
      <View aria-hidden style={styles.spread}>
        {[0, MAX_MIN_DISTANCE].map((value) => (
          <Text key={value} variant="caption" color="textSecondary">
            {formatInUserUnit(value).text}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.md, marginBottom: spacing.sm },
  dates: { flexDirection: 'row', gap: spacing.md },
  date: { flex: 1 },
  distanceField: { marginBottom: spacing.sm },
  spread: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', justifyContent: 'space-between' },
});
