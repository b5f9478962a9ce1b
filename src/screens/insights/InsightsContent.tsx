import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { useAccount } from '@/api/account/hooks';
import type { InsightsReport, Metric } from '@/api/insights/api';
import { Chip, ConsentOffNotice, MenuGroup, useScreenPadding } from '@/components';
import { useOpenConsentSettings } from '@/hooks/useOpenConsentSettings';
import { spacing, useIsTablet } from '@/theme';

import { Columns } from './Columns';
import { EnergyCard } from './energy/EnergyCard';
import { BatteryLink, RecapLink } from './InsightsLinks';
import { CONSENT_BY_METRIC, METRICS } from './metrics';
import { TrendCard } from './TrendCard';

interface InsightsContentProps {
  carId: string;
  report: InsightsReport;
  firstMonth: string;
}

export function InsightsContent({ carId, report, firstMonth }: InsightsContentProps): ReactElement {
  const isTablet = useIsTablet();
  const [metric, setMetric] = useState<Metric>('distance');
  const [selectedMonth, setSelectedMonth] = useState<string>();
  const month = selectedMonth ?? report.currentMonth;

  const links = (
    <MenuGroup>
      <BatteryLink healthPct={report.healthPct} />
      <RecapLink report={report} selectedMonth={month} />
    </MenuGroup>
  );
  return (
    <>
      <MetricChips metric={metric} onChange={setMetric} />
      <Columns
        main={
          <>
            <MetricConsentNotice metric={metric} />
            <TrendCard
              carId={carId}
              metric={metric}
              month={month}
              firstMonth={firstMonth}
              currentMonth={report.currentMonth}
              onMonthChange={setSelectedMonth}
            />
            {isTablet && links}
          </>
        }
        side={
          <>
            <EnergyCard carId={carId} month={month} />
            {!isTablet && links}
          </>
        }
      />
    </>
  );
}

function MetricChips({ metric, onChange }: { metric: Metric; onChange: (metric: Metric) => void }): ReactElement {
  const { t } = useTranslation('insights');
  const isTablet = useIsTablet();
  const padding = useScreenPadding();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={[styles.chipScroller, { marginHorizontal: -padding }]}
      contentContainerStyle={[styles.chips, { paddingHorizontal: padding }]}
    >
      {METRICS.map((option) => (
        <Chip
          key={option}
          label={t(`metrics.${option}`)}
          selected={option === metric}
          onPress={() => onChange(option)}
          style={!isTablet && styles.phoneChip}
        />
      ))}
    </ScrollView>
  );
}

function MetricConsentNotice({ metric }: { metric: Metric }): ReactElement | null {
  const { data: account } = useAccount();
  const openConsentSettings = useOpenConsentSettings();
  const category = CONSENT_BY_METRIC[metric];
  if (!category || account?.consent[category] !== false) return null;
  return <ConsentOffNotice category={category} onPress={openConsentSettings} />;
}

const styles = StyleSheet.create({
  chipScroller: { flexGrow: 0, marginVertical: -spacing.xs },
  // The vertical padding keeps the chips' hit slop inside the scroll view.
  chips: { flexGrow: 1, gap: spacing.xs, paddingVertical: spacing.xs },
  // Narrower than the default, so that all five fit a 390-point screen.
  phoneChip: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.sm },
});
