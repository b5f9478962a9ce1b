import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Charge, ChargeDetail } from '@/api/charges/api';
import { layout } from '@/theme';

import { LevelChartCard, PowerChartCard } from '../ChargeCharts';
import { CurvesPlaceholder } from '../ChargePlaceholder';
import { CostRow } from '../CostRow';
import { useCostEditors } from '../useCostEditors';
import { BatteryRow } from './BatteryRow';
import { CostBreakdownCard } from './CostBreakdownCard';
import { EnergyCard } from './EnergyCard';
import { PendingCostNotice, SessionNotice } from './SessionNotices';
import { SessionSummary } from './SessionSummary';

interface SessionDetailProps {
  charge: Charge;
  query: UseQueryResult<ChargeDetail>;
}

/** A finished session. Its cards form two columns where the width allows. */
export function SessionDetail({ charge, query }: SessionDetailProps): ReactElement {
  const { openCostSheet, openPendingEditor, costSheet } = useCostEditors();
  const detail = query.data;
  return (
    <>
      <SessionSummary charge={charge} />
      <SessionNotice charge={charge} />
      <PendingCostNotice charge={charge} onPress={() => openPendingEditor(charge)} />
      <CurvesPlaceholder query={query} />
      {detail && detail.status !== 'no_power' && (
        <View style={styles.grid}>
          <PowerChartCard charge={detail} style={styles.cell} />
          <LevelChartCard charge={detail} style={styles.cell} />
          {detail.pendingCostEditor !== 'session_cost' && (
            <View style={[styles.cell, styles.column]}>
              <CostBreakdownCard charge={detail} />
              <CostRow charge={detail} onPress={() => openCostSheet(detail)} />
            </View>
          )}
          <View style={[styles.cell, styles.column]}>
            <EnergyCard charge={detail} />
            <BatteryRow charge={detail} />
          </View>
        </View>
      )}
      {costSheet}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: layout.cardGap },
  cell: { flexGrow: 1, flexShrink: 1, flexBasis: 340 },
  column: { gap: layout.cardGap },
});
