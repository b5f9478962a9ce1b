import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useActiveCharge } from '@/api/charges/hooks';
import { Stat, StatusTile } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { spacing } from '@/theme';
import { MISSING_QUANTITY } from '@/utils/formatters';
import type { DataSource } from '@/utils/freshness';

export function LiveChargeTile({ carId, source }: { carId: string; source: DataSource }): ReactElement | null {
  const { t } = useTranslation('car');
  const navigation = useNavigation();
  const { formatEnergy, formatPower, formatTime } = useFormatters();
  const charge = useActiveCharge(carId);
  if (!charge) return null;

  return (
    <StatusTile
      icon="flash-outline"
      tone="success"
      title={t('liveCharge.title')}
      freshness={{ updatedAt: charge.lastSampleAt, source }}
      onPress={() => navigation.navigate('ChargeDetail', { chargeId: charge.id })}
    >
      <View style={styles.stats}>
        <Stat label={t('liveCharge.power')} quantity={formatPower(charge.powerKw)} style={styles.stat} />
        <Stat label={t('liveCharge.added')} quantity={formatEnergy(charge.energyAddedKwh)} style={styles.stat} />
        <Stat
          label={t('liveCharge.finish')}
          quantity={charge.etaAt ? formatTime(charge.etaAt) : MISSING_QUANTITY}
          style={styles.stat}
        />
      </View>
    </StatusTile>
  );
}

const styles = StyleSheet.create({
  stats: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.md },
  stat: { flexGrow: 1 },
});
