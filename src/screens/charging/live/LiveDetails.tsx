import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Charge, ChargeDetail } from '@/api/charges/api';
import { Banner } from '@/components';
import { layout } from '@/theme';

import { LevelChartCard, PowerChartCard } from '../ChargeCharts';
import { CurvesPlaceholder } from '../ChargePlaceholder';
import { CostRow } from '../CostRow';
import { useCostEditors } from '../useCostEditors';
import { LiveTiles } from './LiveTiles';
import { LockScreenRow } from './LockScreenRow';
import { useLiveStatus } from './useLiveStatus';

interface LiveDetailsProps {
  charge: Charge;
  query: UseQueryResult<ChargeDetail>;
  /** Given in the tablet's pane, which has room for it beside the tiles, and for the level curve. */
  hero?: ReactElement;
}

export function LiveDetails({ charge, query, hero }: LiveDetailsProps): ReactElement {
  const { t } = useTranslation('charging');
  const { openCostSheet, openPendingEditor, costSheet } = useCostEditors();
  const { isStale } = useLiveStatus(charge);
  return (
    <>
      {isStale && <Banner tone="warning" icon="time-outline" message={t('live.staleMessage')} />}
      <View style={styles.columns}>
        {hero && <View style={styles.heroColumn}>{hero}</View>}
        <View style={styles.tileColumn}>
          <LiveTiles charge={charge} onPendingPress={() => openPendingEditor(charge)} />
        </View>
      </View>
      <CurvesPlaceholder query={query} />
      {query.data && <PowerChartCard charge={query.data} />}
      {query.data && hero && <LevelChartCard charge={query.data} />}
      {query.data && charge.locationType !== 'home' && (
        <CostRow charge={query.data} onPress={() => openCostSheet(charge)} />
      )}
      <LockScreenRow chargeId={charge.id} />
      {costSheet}
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: layout.cardGap },
  heroColumn: { flexGrow: 1, flexBasis: 350 },
  tileColumn: { flexGrow: 1, flexShrink: 1, flexBasis: 350 },
});
