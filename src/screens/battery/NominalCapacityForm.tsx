import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_NOMINAL_CAPACITY_KWH, MIN_NOMINAL_CAPACITY_KWH } from '@/api/battery/api';
import { useSetNominalCapacity } from '@/api/battery/hooks';
import type { Car } from '@/api/cars/api';
import { Banner, Button, TextField } from '@/components';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useFormatters } from '@/hooks/useFormatters';
import { triggerHaptic } from '@/utils/haptics';
import { parseDecimal } from '@/utils/parseDecimal';

const LIMITS = { min: MIN_NOMINAL_CAPACITY_KWH, max: MAX_NOMINAL_CAPACITY_KWH };

function isValidCapacity(text: string): boolean {
  const capacityKwh = parseDecimal(text);
  return capacityKwh !== null && capacityKwh >= LIMITS.min && capacityKwh <= LIMITS.max;
}

export function NominalCapacityForm({ car, onSaved }: { car: Car; onSaved: () => void }): ReactElement {
  const { t } = useTranslation(['battery', 'common']);
  const { formatEnergy, unitLabels } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const { mutate, error, isPending, variables } = useSetNominalCapacity(car.id);
  const { control, handleSubmit } = useForm({ defaultValues: { capacity: String(car.nominalCapacityKwh) } });
  const { field, fieldState } = useController({ control, name: 'capacity', rules: { validate: isValidCapacity } });
  const defaultCapacity = formatEnergy(car.defaultCapacityKwh).text;

  function saveCapacity(capacityKwh: number | null): void {
    mutate(capacityKwh, {
      onSuccess: () => {
        triggerHaptic('success');
        onSaved();
      },
    });
  }

  const submitForm = (): void => void handleSubmit(({ capacity }) => saveCapacity(parseDecimal(capacity)))();

  return (
    <>
      <TextField
        label={t('nominal.label')}
        hint={t('nominal.hint', { capacity: defaultCapacity })}
        error={fieldState.invalid ? t('nominal.invalid', LIMITS) : undefined}
        suffix={unitLabels.energy}
        inputMode="decimal"
        selectTextOnFocus
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={submitForm}
      />
      {error && <Banner tone="error" title={t('nominal.saveError')} message={getErrorMessage(error)} />}
      <Button
        label={t('common:actions.save')}
        disabled={fieldState.invalid}
        loading={isPending && variables !== null}
        onPress={submitForm}
      />
      {car.capacityOverrideKwh !== null && (
        <Button
          variant="text"
          label={t('nominal.reset', { capacity: defaultCapacity })}
          loading={isPending && variables === null}
          onPress={() => saveCapacity(null)}
        />
      )}
    </>
  );
}
