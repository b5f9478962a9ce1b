import { type ComponentRef, type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Car } from '@/api/cars/api';
import { useSelectedCar } from '@/api/cars/hooks';
import { useInsights, useRecap } from '@/api/insights/hooks';
import { EmptyState, LoadError, Screen, ScreenHeader, Skeleton, SkeletonGroup } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import type { RootScreenProps } from '@/navigation/types';
import { radius } from '@/theme';
import { shiftMonth } from '@/utils/months';

import { MonthStepper } from '../insights/MonthStepper';
import { RecapCard } from './RecapCard';
import { ShareFooter } from './ShareFooter';

const MAX_CARD_WIDTH = 400;

export function RecapScreen(props: RootScreenProps<'Recap'>): ReactElement | null {
  const car = useSelectedCar();
  return car ? <CarRecap car={car} {...props} /> : null;
}

function CarRecap({ car, route, navigation }: RootScreenProps<'Recap'> & { car: Car }): ReactElement {
  const { t } = useTranslation('recap');
  const { formatMonth } = useFormatters();
  const cardRef = useRef<ComponentRef<typeof View>>(null);
  const { month } = route.params;
  const { data: report } = useInsights(car.id);
  const query = useRecap(car.id, month);
  const recap = query.data;
  const isEmpty = recap?.tripCount === 0 && recap.sessionCount === 0;

  const stepper = report?.firstMonth && (
    <MonthStepper
      month={month}
      firstMonth={report.firstMonth}
      lastMonth={shiftMonth(report.currentMonth, -1)}
      onChange={(nextMonth) => navigation.setParams({ month: nextMonth })}
    />
  );
  return (
    <Screen
      header={<ScreenHeader title={t('title')} backIcon="close" onBack={navigation.goBack} actions={stepper} />}
      footer={<ShareFooter key={month} cardRef={cardRef} month={month} disabled={!recap || isEmpty} />}
    >
      <LoadError query={query} title={t('loadError')} />
      {query.isPending && (
        <SkeletonGroup style={styles.frame}>
          <Skeleton height={580} />
        </SkeletonGroup>
      )}
      {isEmpty && (
        <EmptyState
          icon="sparkles-outline"
          title={t('empty.title')}
          message={t('empty.message', { month: formatMonth(month) })}
        />
      )}
      {recap && !isEmpty && (
        // The frame rounds the corners outside the captured view, because messengers paint transparent pixels black.
        <View style={styles.frame}>
          <View ref={cardRef} collapsable={false} testID="recap-card">
            <RecapCard car={car} recap={recap} />
          </View>
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    maxWidth: MAX_CARD_WIDTH,
    alignSelf: 'center',
    borderRadius: radius.extraLarge,
    overflow: 'hidden',
  },
});
