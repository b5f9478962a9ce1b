import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '@/api/account/hooks';
import { MenuGroup, Slider, type SliderProps, Text, Value, type ValueProps } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { spacing } from '@/theme';
import { convertFromBar, convertToBar } from '@/utils/units';

import type { RulesEditor } from './useRulesEditor';

const BATTERY_RANGE = { min: 5, max: 80, step: 5 };
/** Both lie within the server's limits of 1.5 to 4.5 bar. */
const PRESSURE_RANGES = { bar: { min: 1.5, max: 4.5, step: 0.1 }, psi: { min: 22, max: 65, step: 1 } };

export function ThresholdsGroup({ rules, updateRules }: RulesEditor): ReactElement {
  const { t } = useTranslation('alerts');
  const { formatPercent, formatPressure } = useFormatters();
  const unit = useAccount().data?.units.pressure ?? 'bar';
  return (
    <MenuGroup title={t('thresholds.title')} dividerInset={0}>
      <ThresholdRow
        {...BATTERY_RANGE}
        label={t('thresholds.battery')}
        value={rules.lowSocPct}
        formatValue={formatPercent}
        onSave={(lowSocPct) => updateRules({ lowSocPct })}
      />
      <ThresholdRow
        {...PRESSURE_RANGES[unit]}
        label={t('thresholds.tire')}
        value={convertFromBar(rules.lowTireBar, unit)}
        formatValue={(pressure) => formatPressure(convertToBar(pressure, unit))}
        onSave={(pressure) => updateRules({ lowTireBar: convertToBar(pressure, unit) })}
      />
    </MenuGroup>
  );
}

interface ThresholdRowProps extends Pick<SliderProps, 'label' | 'min' | 'max' | 'step'> {
  value: number;
  formatValue: (value: number) => Exclude<ValueProps['quantity'], string>;
  onSave: (value: number) => void;
}

function ThresholdRow({ value, formatValue, onSave, ...sliderProps }: ThresholdRowProps): ReactElement {
  const [draggedValue, setDraggedValue] = useState<number | null>(null);
  const quantity = formatValue(draggedValue ?? value);
  return (
    <View style={styles.row}>
      <View style={styles.heading}>
        <Text variant="rowTitle" style={styles.label}>
          {sliderProps.label}
        </Text>
        <Value variant="titleMedium" quantity={quantity} />
      </View>
      <Slider
        {...sliderProps}
        value={value}
        valueText={quantity.text}
        style={styles.slider}
        onChange={setDraggedValue}
        onSlidingComplete={(nextValue) => {
          setDraggedValue(null);
          if (nextValue !== value) onSave(nextValue);
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.xs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
  // The track is inset by half the thumb; this aligns it with the label.
  slider: { marginHorizontal: -spacing.md },
});
