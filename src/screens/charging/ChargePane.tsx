import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { Car } from '@/api/cars/api';
import { useCharge } from '@/api/charges/hooks';
import { layout, spacing } from '@/theme';

import { ChargePlaceholder } from './ChargePlaceholder';
import { SessionDetail } from './detail/SessionDetail';
import { LiveDetails } from './live/LiveDetails';
import { LiveHero } from './live/LiveHero';

/** The tablet's detail, beside the list. */
export function ChargePane({ car, chargeId }: { car: Car; chargeId: string }): ReactElement {
  const { charge, query } = useCharge(car.id, chargeId);

  function renderContent(): ReactElement {
    if (!charge) return <ChargePlaceholder query={query} />;
    if (charge.status !== 'active') return <SessionDetail charge={charge} query={query} />;
    return <LiveDetails charge={charge} query={query} hero={<LiveHero charge={charge} carName={car.name} />} />;
  }

  return (
    <ScrollView testID="charge-detail" style={styles.pane} contentContainerStyle={styles.content}>
      {renderContent()}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
  content: { gap: layout.cardGap, paddingVertical: spacing.lg, paddingHorizontal: layout.tabletPadding },
});
