import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useFormatters } from '@/hooks/useFormatters';
import type { DateTimePickerProps } from '@/platform/dateTimePicker';
import { useServices } from '@/services';
import { layout, radius, spacing, useTheme } from '@/theme';

import { FieldMessage } from './FieldMessage';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface FieldProps {
  label: string;
  /** Keeps `label` for screen readers and the picker only. */
  hideLabel?: boolean;
  onChange: (value: string) => void;
  error?: string;
  /** Marks the field invalid when its message is shown elsewhere. */
  invalid?: boolean;
  style?: StyleProp<ViewStyle>;
}

interface DateFieldProps extends FieldProps {
  /** YYYY-MM-DD */
  value: string | null;
  placeholder?: string;
  /** Shows day and month only, for a date that repeats every year. */
  hideYear?: boolean;
}

export function DateField({ value, placeholder, hideYear = false, ...fieldProps }: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { formatCalendarDate, getLocalDate } = useFormatters();
  return (
    <PickerField
      {...fieldProps}
      mode="date"
      pickerValue={value ?? getLocalDate(clock.now())}
      isEmpty={value === null}
      text={value === null ? (placeholder ?? t('chooseDate')) : formatCalendarDate(value, hideYear ? 'short' : 'full')}
    />
  );
}

/** `value` is HH:mm. */
export function TimeField({ value, ...fieldProps }: FieldProps & { value: string }): ReactElement {
  const { formatTimeOfDay } = useFormatters();
  return <PickerField {...fieldProps} mode="time" pickerValue={value} text={formatTimeOfDay(value)} />;
}

interface PickerFieldProps extends FieldProps {
  mode: DateTimePickerProps['mode'];
  pickerValue: string;
  text: string;
  isEmpty?: boolean;
}

function PickerField({
  mode,
  label,
  hideLabel = false,
  pickerValue,
  text,
  isEmpty = false,
  onChange,
  error,
  invalid = Boolean(error),
  style,
}: PickerFieldProps): ReactElement {
  const { colors } = useTheme();
  const { DateTimePicker } = useServices();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  return (
    <View style={[styles.field, style]}>
      <Touchable
        aria-label={`${label}, ${text}`}
        onPress={() => setIsPickerVisible(true)}
        style={[
          styles.frame,
          { backgroundColor: colors.surface, borderColor: colors.inputBorder },
          invalid && { borderColor: colors.error, borderWidth: 2 },
        ]}
      >
        <View style={mode === 'date' ? styles.stackedContent : styles.inlineContent}>
          {!hideLabel && (
            <Text variant="caption" color="textSecondary" style={mode === 'time' && styles.inlineLabel}>
              {label}
            </Text>
          )}
          <Text variant="rowTitle" color={isEmpty ? 'textSecondary' : 'textPrimary'}>
            {text}
          </Text>
        </View>
        {mode === 'date' && <Icon name="calendar-outline" size={18} color="textSecondary" />}
      </Touchable>
      <FieldMessage error={error} />
      <DateTimePicker
        visible={isPickerVisible}
        mode={mode}
        title={label}
        value={pickerValue}
        onConfirm={(nextValue) => {
          setIsPickerVisible(false);
          onChange(nextValue);
        }}
        onClose={() => setIsPickerVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  frame: {
    minHeight: layout.minTouchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.medium,
    borderWidth: 1,
  },
  stackedContent: { flex: 1 },
  inlineContent: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center' },
  inlineLabel: { flexGrow: 1 },
});
