import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CapacityReport } from '@/api/battery/api';
import { HeroSurface, ScreenHeader, Skeleton, SkeletonGroup, Text } from '@/components';
import { layout, radius, spacing } from '@/theme';

import { CollectingProgress } from './CollectingProgress';
import { HealthSummary } from './HealthSummary';

const GLOW = { x: 0.85, y: 0.55, radiusX: 0.6, radiusY: 0.5 };

interface BatteryHeroProps {
  carName: string;
  report: CapacityReport | undefined;
  isLoading: boolean;
}

export function BatteryHero({ carName, report, isLoading }: BatteryHeroProps): ReactElement {
  const { t } = useTranslation('battery');
  const navigation = useNavigation();
  return (
    <HeroSurface shape="header" glow={GLOW} style={styles.hero}>
      <ScreenHeader title={t('title', { name: carName })} onBack={navigation.goBack} />
      <View style={styles.content}>
        {report?.health ? (
          <HealthSummary report={report} health={report.health} />
        ) : (
          <Text variant="overline" color="textSecondary">
            {t('health.title')}
          </Text>
        )}
        {report?.health === null && <CollectingProgress report={report} />}
        {isLoading && (
          <SkeletonGroup style={styles.skeletons}>
            <Skeleton width={170} height={60} />
            <Skeleton height={40} borderRadius={radius.medium} />
            <Skeleton height={44} />
          </SkeletonGroup>
        )}
        {!report && !isLoading && <Text variant="headline">{t('health.unavailable')}</Text>}
      </View>
    </HeroSurface>
  );
}

const styles = StyleSheet.create({
  hero: { paddingTop: 0, paddingHorizontal: layout.screenPadding },
  content: {
    width: '100%',
    maxWidth: layout.maxContentWidth - 2 * layout.screenPadding,
    alignSelf: 'center',
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  skeletons: { gap: spacing.md },
});
