import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CapacityEstimate, CapacityReport } from '@/api/battery/api';
import { MenuRow, Value } from '@/components';
import { MISSING_QUANTITY } from '@/utils/formatters';

import { ChargeRow } from './ChargeRow';
import { ExpandableGroup } from './ExpandableGroup';
import { useCapacityQuantity } from './useCapacityQuantity';
import { useIsExpired } from './useIsExpired';

/** Before the latest 30, the report may hold only a sample of the estimates. */
const MAX_ESTIMATE_COUNT = 30;

export function EstimateList({ report }: { report: CapacityReport }): ReactElement {
  const { t } = useTranslation('battery');
  const formatCapacity = useCapacityQuantity();
  const isExpired = useIsExpired(report.method);
  const isCollecting = report.health === null;
  const newestFirst = report.estimates.slice(-MAX_ESTIMATE_COUNT).reverse();

  function getReason({ isReliable, at }: CapacityEstimate): string | undefined {
    if (!isReliable) return t('estimates.unreliable');
    return isCollecting && isExpired(at) ? t('estimates.expired') : undefined;
  }

  return (
    <ExpandableGroup
      title={t(isCollecting ? 'estimates.soFar' : 'estimates.latest')}
      footer={
        isCollecting && <MenuRow title={t('estimates.next')} titleColor="textSecondary" value={MISSING_QUANTITY.text} />
      }
    >
      {newestFirst.map((estimate) => (
        <ChargeRow
          key={estimate.sessionId}
          charge={estimate}
          at={estimate.at}
          reason={getReason(estimate)}
          trailing={<Value variant="titleMedium" quantity={formatCapacity(estimate)} />}
        />
      ))}
    </ExpandableGroup>
  );
}
