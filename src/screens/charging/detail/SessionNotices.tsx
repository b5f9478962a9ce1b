import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/api/account/hooks';
import type { Charge } from '@/api/charges/api';
import { Banner, Card, MenuRow } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';

/** Explains a session that did not complete, or was not recorded. */
export function SessionNotice({ charge }: { charge: Charge }): ReactElement | null {
  const { t } = useTranslation('charging');
  const { formatPercent } = useFormatters();
  if (charge.isUnrecorded)
    return <Banner tone="warning" icon="cloud-offline-outline" message={t('detail.unrecorded')} />;
  if (charge.status === 'no_power') return <Banner tone="error" message={t('detail.noPower')} />;
  if (charge.status !== 'interrupted') return null;
  return <Banner tone="error" message={t('detail.interrupted', { level: formatPercent(charge.endSoc).text })} />;
}

export function PendingCostNotice({ charge, onPress }: { charge: Charge; onPress: () => void }): ReactElement | null {
  const { t } = useTranslation('charging');
  const navigation = useNavigation();
  const { data: account } = useAccount();
  const { pendingCostEditor, locationType, isUnrecorded } = charge;
  if (!pendingCostEditor) return null;

  const canSetHome = account?.consent.location === true && account.home === null;
  return (
    <>
      <Banner
        icon="pricetag-outline"
        title={t('detail.pending.title')}
        message={t(`detail.pending.${pendingCostEditor}`)}
        action={{ label: t(`pendingCost.${pendingCostEditor}`), onPress }}
      />
      {canSetHome && locationType === 'other' && !isUnrecorded && (
        <Card padded={false}>
          <MenuRow
            icon="home-outline"
            tone="success"
            title={t('detail.pending.setHome')}
            subtitle={t('detail.pending.setHomeMessage')}
            onPress={() => navigation.navigate('HomePicker')}
          />
        </Card>
      )}
    </>
  );
}
