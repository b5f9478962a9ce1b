import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useAccount } from '@/api/account/hooks';
import type { Car } from '@/api/cars/api';
import { CarIllustration, EmptyState } from '@/components';
import { useOpenConsentSettings } from '@/hooks/useOpenConsentSettings';
import { useTheme } from '@/theme';

const ROUTE_PATH = 'M22 40C50 44 62 50 66 72S92 96 112 92S128 64 156 62S196 70 198 88S214 104 228 112';
const PIN_PATH = 'M18 38C10 26 6 21 6 14a12 12 0 0 1 24 0c0 7-4 12-12 24Z';

interface EmptyTripsProps {
  car: Car;
  isFiltered: boolean;
  onClearFilter: () => void;
}

export function EmptyTrips({ car, isFiltered, onClearFilter }: EmptyTripsProps): ReactElement {
  const { t } = useTranslation('trips');
  const { t: tCommon } = useTranslation();
  const { data: account } = useAccount();
  const openConsentSettings = useOpenConsentSettings();

  if (account?.consent.trips === false) {
    return (
      <EmptyState
        icon="map-outline"
        title={tCommon('consentOff.trips.title')}
        message={tCommon('consentOff.trips.message')}
        action={{ label: tCommon('actions.turnOn'), onPress: openConsentSettings }}
      />
    );
  }
  if (isFiltered) {
    return (
      <EmptyState
        icon="funnel-outline"
        title={t('list.noMatchTitle')}
        message={t('list.noMatchMessage')}
        action={{ label: t('list.clearFilters'), onPress: onClearFilter }}
      />
    );
  }
  return (
    <EmptyState
      illustration={<RoadIllustration car={car} />}
      title={t('list.emptyTitle')}
      message={t('list.emptyMessage')}
    />
  );
}

function RoadIllustration({ car }: { car: Car }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.illustration}>
      <Svg width={250} height={122}>
        <Path
          d={ROUTE_PATH}
          fill="none"
          stroke={colors.chartUnselected}
          strokeWidth={3}
          strokeDasharray="0.5 8"
          strokeLinecap="round"
        />
        <Path d={PIN_PATH} fill={colors.accent} />
        <Circle cx={18} cy={14} r={4.5} fill={colors.background} />
        <Circle cx={230} cy={113} r={6} fill={colors.background} stroke={colors.accent} strokeWidth={3} />
      </Svg>
      <CarIllustration model={car.model} width={290} style={styles.car} />
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { alignItems: 'center' },
  car: { marginTop: -8 },
});
