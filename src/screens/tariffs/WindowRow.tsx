import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { WindowDays, WindowLabel } from '@/api/tariffs/api';
import {
  BottomSheet,
  Button,
  FieldMessage,
  Icon,
  IconButton,
  SegmentedControl,
  Text,
  TimeField,
  Touchable,
} from '@/components';
import { layout, radius, spacing, useTheme } from '@/theme';

import { AmountField, useAmountError } from './AmountField';
import type { AmountLimits } from './amountInput';
import type { WindowValues } from './form/formValues';
import { WINDOW_COLORS } from './windowColors';

const LABELS: WindowLabel[] = ['offpeak', 'peak'];
const DAYS: WindowDays[] = ['all', 'weekdays', 'weekends'];

interface WindowRowProps {
  window: WindowValues;
  /** Counts from 1. */
  number: number;
  currency: string;
  priceLimits: AmountLimits;
  overlapMessages: string[];
  onChange: (changes: Partial<WindowValues>) => void;
  /** Undefined for the only window. */
  onRemove: (() => void) | undefined;
}

export function WindowRow(props: WindowRowProps): ReactElement {
  const { window, number, currency, priceLimits, overlapMessages, onChange, onRemove } = props;
  const { t } = useTranslation('tariffs');
  const { error: priceError, onBlur } = useAmountError(window.price, priceLimits, { isRequired: true });

  const renderTimeField = (field: 'start' | 'end'): ReactElement => (
    <TimeField
      hideLabel
      label={t(`windows.${field}`, { number })}
      invalid={overlapMessages.length > 0}
      value={window[field]}
      onChange={(time) => onChange({ [field]: time })}
      style={styles.time}
    />
  );

  return (
    <View style={styles.row}>
      <View style={styles.header}>
        <WindowTypeButton window={window} number={number} onChange={onChange} />
        {onRemove && (
          <IconButton
            variant="plain"
            icon="trash-outline"
            color="textSecondary"
            label={t('windows.remove', { number })}
            onPress={onRemove}
          />
        )}
      </View>
      <View style={styles.fields}>
        <View style={styles.times}>
          {renderTimeField('start')}
          <Text aria-hidden color="textSecondary">
            –
          </Text>
          {renderTimeField('end')}
        </View>
        <AmountField
          compact
          hideLabel
          label={t('windows.price', { number })}
          suffix={t('perKwhShort')}
          currency={currency}
          invalid={priceError !== undefined}
          value={window.price}
          onChangeText={(price) => onChange({ price })}
          onBlur={onBlur}
          style={styles.price}
        />
      </View>
      {overlapMessages.map((message) => (
        <FieldMessage key={message} error={message} />
      ))}
      <FieldMessage error={priceError} />
    </View>
  );
}

function WindowTypeButton(props: Pick<WindowRowProps, 'window' | 'number' | 'onChange'>): ReactElement {
  const { window, number, onChange } = props;
  const { t } = useTranslation(['tariffs', 'common']);
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const labelText = t(`label.${window.label}`);
  const daysText = t(`days.${window.days}`);
  const closeSheet = (): void => setIsOpen(false);

  return (
    <>
      <Touchable
        aria-label={t('windows.type', { number, label: labelText, days: daysText })}
        onPress={() => setIsOpen(true)}
        style={styles.typeButton}
      >
        <View style={[styles.dot, { backgroundColor: colors[WINDOW_COLORS[window.label].graphic] }]} />
        <Text variant="rowTitle" style={styles.typeText}>
          {labelText}
          <Text color="textSecondary">{` · ${daysText}`}</Text>
        </Text>
        <Icon name="chevron-expand" size={14} color="textSecondary" />
      </Touchable>
      <BottomSheet visible={isOpen} title={t('windows.typeTitle')} onClose={closeSheet}>
        <SegmentedControl
          label={t('windows.period')}
          options={LABELS.map((value) => ({ value, label: t(`label.${value}`) }))}
          value={window.label}
          onChange={(label) => onChange({ label })}
        />
        <SegmentedControl
          label={t('windows.appliesOn')}
          options={DAYS.map((value) => ({ value, label: t(`days.${value}`) }))}
          value={window.days}
          onChange={(days) => onChange({ days })}
        />
        <FieldMessage hint={t('windows.daysHint')} />
        <Button label={t('common:actions.done')} onPress={closeSheet} />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginRight: -spacing.md,
    marginBottom: -spacing.sm,
  },
  typeButton: {
    minHeight: layout.minTouchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  typeText: { flexShrink: 1 },
  dot: { width: 8, height: 8, borderRadius: radius.full },
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  times: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  time: { flexGrow: 1 },
  price: { flexGrow: 1, flexBasis: 128 },
});
