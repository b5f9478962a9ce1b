import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Account } from '@/api/account/api';
import { useUpdateUnits } from '@/api/account/hooks';
import { Banner, MenuGroup } from '@/components';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { spacing } from '@/theme';

import { PickerRow } from './PickerRow';

const QUANTITIES = [
  { quantity: 'distance', icon: 'speedometer-outline', unitNames: ['km', 'mi'] },
  { quantity: 'temp', icon: 'thermometer-outline', unitNames: ['C', 'F'] },
  { quantity: 'pressure', icon: 'disc-outline', unitNames: ['bar', 'psi'] },
] as const;

export function UnitsMenuGroup({ savedUnits }: { savedUnits: Account['units'] }): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <MenuGroup title={t('units.title')}>
      {QUANTITIES.map((row) => (
        <UnitRow key={row.quantity} {...row} savedUnits={savedUnits} />
      ))}
    </MenuGroup>
  );
}

type UnitRowProps = (typeof QUANTITIES)[number] & { savedUnits: Account['units'] };

function UnitRow({ quantity, icon, unitNames, savedUnits }: UnitRowProps): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const getErrorMessage = useErrorMessage();
  const update = useUpdateUnits();
  return (
    <>
      <PickerRow
        icon={icon}
        tone="info"
        title={t(`units.${quantity}`)}
        options={unitNames.map((unit) => ({
          value: unit,
          label: t(`units.names.${unit}`),
          shortLabel: t(`common:units.${unit}`),
        }))}
        value={(update.isPending && update.variables[quantity]) || savedUnits[quantity]}
        onChange={(unit) => update.mutate({ [quantity]: unit })}
      />
      {update.error && (
        <Banner tone="error" title={t('units.error')} message={getErrorMessage(update.error)} style={styles.error} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  error: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
