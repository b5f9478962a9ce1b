import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Car } from '@/api/cars/api';
import { useTariffs } from '@/api/tariffs/hooks';
import { CarIllustration, EmptyState, MenuGroup, Skeleton, SkeletonGroup } from '@/components';
import { radius, spacing } from '@/theme';

import { ROW_DIVIDER_INSET } from './SessionRow';

const SKELETON_ROW_COUNT = 7;

export function ChargeListSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton width={120} height={14} />
      <Skeleton width={96} height={24} />
      <MenuGroup dividerInset={ROW_DIVIDER_INSET}>
        {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
          <View key={index} style={styles.row}>
            <Skeleton width={40} height={40} borderRadius={radius.medium} />
            <View style={styles.lines}>
              <Skeleton width="45%" height={14} />
              <Skeleton width="75%" height={12} />
            </View>
            <Skeleton width={52} height={18} />
          </View>
        ))}
      </MenuGroup>
    </SkeletonGroup>
  );
}

export function EmptyCharges({ car }: { car: Car }): ReactElement {
  const { t } = useTranslation('charging');
  const navigation = useNavigation();
  const needsTariff = useTariffs().data?.tariffs.length === 0;
  return (
    <EmptyState
      illustration={<CarIllustration model={car.model} width={280} />}
      title={t('list.emptyTitle')}
      message={t('list.emptyMessage')}
      action={needsTariff ? { label: t('list.emptyAction'), onPress: () => navigation.navigate('Tariffs') } : undefined}
    />
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.sm, paddingTop: spacing.xl },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
