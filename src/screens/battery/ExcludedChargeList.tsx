import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ExcludedCharge } from '@/api/battery/api';

import { ChargeRow } from './ChargeRow';
import { ExpandableGroup } from './ExpandableGroup';

export function ExcludedChargeList({ charges }: { charges: ExcludedCharge[] }): ReactElement | null {
  const { t } = useTranslation(['battery', 'charging']);
  if (charges.length === 0) return null;
  return (
    <ExpandableGroup title={t('estimates.excluded')}>
      {charges.map((charge) => (
        <ChargeRow
          key={charge.sessionId}
          charge={charge}
          at={charge.startAt}
          reason={t(`charging:battery.reasons.${charge.reason}`)}
        />
      ))}
    </ExpandableGroup>
  );
}
