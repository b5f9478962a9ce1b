import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components';
import { triggerHaptic } from '@/utils/haptics';
import { shiftMonth } from '@/utils/months';

interface MonthStepperProps {
  month: string;
  firstMonth: string;
  lastMonth: string;
  onChange: (month: string) => void;
}

export function MonthStepper({ month, firstMonth, lastMonth, onChange }: MonthStepperProps): ReactElement {
  const { t } = useTranslation('insights');

  function stepMonth(monthCount: number): void {
    triggerHaptic('selection');
    onChange(shiftMonth(month, monthCount));
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        variant="plain"
        icon="chevron-back"
        label={t('month.previous')}
        disabled={month <= firstMonth}
        onPress={() => stepMonth(-1)}
      />
      <IconButton
        variant="plain"
        icon="chevron-forward"
        label={t('month.next')}
        disabled={month >= lastMonth}
        onPress={() => stepMonth(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row' },
});
