import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Account } from '@/api/account/api';
import { useUpdateAccount } from '@/api/account/hooks';
import { Banner, MenuGroup } from '@/components';
import { useErrorMessage } from '@/hooks/useErrorMessage';

import { PickerRow } from './PickerRow';

const QUANTITIES = [
  { quantity: 'distance', icon: 'speedometer-outline', unitNames: ['km', 'mi'] },
  { quantity: 'temp', icon: 'thermometer-outline', unitNames: ['C', 'F'] },
  { quantity: 'pressure', icon: 'disc-outline', unitNames: ['bar', 'psi'] },
] as const;

export function UnitsMenuGroup({ savedUnits }: { savedUnits: Account['units'] }): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const getErrorMessage = useErrorMessage();
  const update = useUpdateAccount();
  // A second change builds on the one that is still being saved.
  const units = (update.isPending && update.variables.units) || savedUnits;
  return (
    <>
      <MenuGroup title={t('units.title')}>
        {QUANTITIES.map(({ quantity, icon, unitNames }) => (
          <PickerRow
            key={quantity}
            icon={icon}
            tone="info"
            title={t(`units.${quantity}`)}
            options={unitNames.map((unit) => ({
              value: unit,
              label: t(`units.names.${unit}`),
              shortLabel: t(`common:units.${unit}`),
            }))}
            value={units[quantity]}
            onChange={(unit) => update.mutate({ units: { ...units, [quantity]: unit } })}
          />
        ))}
      </MenuGroup>
      {update.error && <Banner tone="error" title={t('units.error')} message={getErrorMessage(update.error)} />}
    </>
  );
}
