import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ExcludedCharge } from '@/api/battery/api';
import { Text, Touchable } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import { spacing } from '@/theme';
import { getMonthYear } from '@/utils/months';

interface ChargeRowProps {
  charge: Pick<ExcludedCharge, 'sessionId' | 'startSoc' | 'endSoc' | 'energyAddedKwh'>;
  at: string;
  /** Why the charge does not count. */
  reason?: string;
  trailing?: ReactNode;
}

/** A charge's date, levels and energy. It opens the session. */
export function ChargeRow({ charge, at, reason, trailing }: ChargeRowProps): ReactElement {
  const { t } = useTranslation('battery');
  const navigation = useNavigation();
  const { formatDate, formatEnergy, formatPercent, getLocalMonth } = useFormatters();
  const isCurrentYear = getMonthYear(getLocalMonth(useNow())) === getMonthYear(getLocalMonth(at));
  const details = [
    t('estimates.levels', { start: formatPercent(charge.startSoc).value, end: formatPercent(charge.endSoc).text }),
    charge.energyAddedKwh !== null && t('estimates.added', { energy: formatEnergy(charge.energyAddedKwh).text }),
  ];
  return (
    <Touchable onPress={() => navigation.navigate('ChargeDetail', { chargeId: charge.sessionId })} style={styles.row}>
      <View style={styles.titleRow}>
        <Text variant="rowTitle">{formatDate(at, isCurrentYear ? 'weekday' : 'full')}</Text>
        {trailing}
      </View>
      <Text variant="bodySmall" color="textSecondary">
        {details.filter(Boolean).join(' · ')}
      </Text>
      {reason && (
        <Text variant="bodySmall" color="warningText">
          {reason}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.sm },
});
