import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/api/account/hooks';
import type { InsightsReport } from '@/api/insights/api';
import { MenuRow } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';

export function BatteryLink({ healthPct }: { healthPct: number | null }): ReactElement {
  const { t } = useTranslation(['insights', 'common']);
  const navigation = useNavigation();
  const { formatPercent } = useFormatters();
  const { data: account } = useAccount();

  function getSubtitle(): string {
    if (account?.consent.diagnostics === false) return t('common:consentOff.diagnostics.title');
    if (healthPct === null) return t('links.collecting');
    return t('links.health', { percent: formatPercent(healthPct, 1).text });
  }

  return (
    <MenuRow
      icon="battery-half-outline"
      tone={healthPct === null ? 'neutral' : 'success'}
      title={t('links.battery')}
      subtitle={getSubtitle()}
      onPress={() => navigation.navigate('Battery')}
    />
  );
}

/** Opens the selected month's recap, or the latest one while the selected month is in progress. */
export function RecapLink({ report, selectedMonth }: { report: InsightsReport; selectedMonth: string }): ReactElement {
  const { t } = useTranslation('insights');
  const navigation = useNavigation();
  const { formatMonth } = useFormatters();
  const month = selectedMonth < report.currentMonth ? selectedMonth : report.latestRecapMonth;
  return (
    <MenuRow
      icon="sparkles-outline"
      tone={month ? 'accent' : 'neutral'}
      title={t('links.recap', { month: formatMonth(month ?? report.currentMonth, 'long') })}
      subtitle={t(month ? 'links.recapReady' : 'links.recapPending')}
      onPress={month ? () => navigation.navigate('Recap', { month }) : undefined}
    />
  );
}
