import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, type ReactElement } from 'react';
import { Controller, useController, useForm, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { TariffLimits, TariffList } from '@/api/tariffs/api';
import { useReplaceTariffs } from '@/api/tariffs/hooks';
import {
  Banner,
  Button,
  Card,
  ConfirmSheet,
  MenuGroup,
  MenuRow,
  Screen,
  SegmentedControl,
  showToast,
  Switch,
  Text,
} from '@/components';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { triggerHaptic } from '@/utils/haptics';

import { AmountField, useAmountError } from './AmountField';
import { getPriceLimits } from './amountInput';
import { getDeviceCurrency } from './currencies';
import { CurrencyRow } from './CurrencyRow';
import { buildFormValues, buildTariffsUpdate, type TariffFormValues, type TariffMode } from './form/formValues';
import { validateTariff } from './form/validation';
import { MissingHomeNotice } from './MissingHomeNotice';
import { SeasonsEditor } from './SeasonsEditor';
import { useTariffText } from './useTariffText';

const MODES: TariffMode[] = ['flat', 'timeOfUse'];

interface TariffEditorProps {
  header: ReactElement;
  tariffList: TariffList;
}

export function TariffEditor({ header, tariffList: { tariffs, limits } }: TariffEditorProps): ReactElement {
  const { t } = useTranslation('tariffs');
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const { describeProblem } = useTariffText();
  const savedValues = useMemo(() => buildFormValues(tariffs, getDeviceCurrency()), [tariffs]);
  const { control, formState, handleSubmit, reset } = useForm<TariffFormValues>({ defaultValues: savedValues });
  const { isDirty } = formState;
  // An overlap involves several fields, some of them in a hidden season, so the whole form is validated on each change.
  const values = useWatch({ control }) as TariffFormValues;
  const problem = validateTariff(values, limits);
  const { mutate: replaceTariffs, isPending, isSuccess, error } = useReplaceTariffs();
  const discardGuard = useDiscardGuard(isDirty && !isSuccess);
  const hasOverlap = problem?.reason === 'overlap';

  // The form can open with the offline copy, which a refetch then replaces.
  useEffect(() => {
    if (!isDirty) reset(savedValues);
  }, [isDirty, reset, savedValues]);

  useEffect(() => {
    if (hasOverlap) triggerHaptic('error');
  }, [hasOverlap]);

  // Leaves in an effect, because the discard guard is released by a render.
  useEffect(() => {
    if (!isSuccess) return;
    triggerHaptic('success');
    showToast(t('saved'));
    navigation.goBack();
  }, [isSuccess, navigation, t]);

  const footer = (
    <>
      {error && <Banner tone="error" title={t('saveError')} message={getErrorMessage(error)} />}
      <Button
        label={t('save')}
        disabled={!isDirty || problem !== null}
        loading={isPending}
        onPress={handleSubmit((validValues) => replaceTariffs(buildTariffsUpdate(validValues)))}
      />
      {problem && (
        <Text aria-live="polite" variant="caption" color="textSecondary" align="center">
          {describeProblem(problem, values.seasons)}
        </Text>
      )}
    </>
  );
  const priceCardProps = { control, limits, currency: values.currency };

  return (
    <Screen header={header} footer={footer}>
      <MissingHomeNotice />
      <Controller
        control={control}
        name="mode"
        render={({ field: { value, onChange } }) => (
          <SegmentedControl
            label={t('homeTariff')}
            options={MODES.map((mode) => ({ value: mode, label: t(`mode.${mode}`) }))}
            value={value}
            onChange={onChange}
          />
        )}
      />
      {values.mode === 'flat' ? (
        <PriceCard name="flatPrice" {...priceCardProps} />
      ) : (
        <SeasonsEditor control={control} currency={values.currency} limits={limits} />
      )}
      <PriceCard name="fastPrice" {...priceCardProps} />
      <MenuGroup>
        <Controller
          control={control}
          name="currency"
          render={({ field: { value, onChange } }) => <CurrencyRow value={value} onChange={onChange} />}
        />
        {tariffs.length > 0 && <KeepPastCostsRow control={control} />}
      </MenuGroup>
      <ConfirmSheet
        {...discardGuard}
        destructive
        title={t('discard.title')}
        message={t('discard.message')}
        confirmLabel={t('discard.confirm')}
        cancelLabel={t('discard.cancel')}
      />
    </Screen>
  );
}

interface PriceCardProps {
  control: Control<TariffFormValues>;
  name: 'flatPrice' | 'fastPrice';
  currency: string;
  limits: TariffLimits;
}

function PriceCard({ control, name, currency, limits }: PriceCardProps): ReactElement {
  const { t } = useTranslation('tariffs');
  const { field } = useController({ control, name });
  const { error } = useAmountError(field.value, getPriceLimits(limits), { isRequired: false });
  return (
    <Card>
      <AmountField
        label={t(name)}
        hint={t(`${name}Hint`)}
        suffix={t('perKwh')}
        currency={currency}
        error={error}
        value={field.value}
        onChangeText={field.onChange}
      />
    </Card>
  );
}

function KeepPastCostsRow({ control }: { control: Control<TariffFormValues> }): ReactElement {
  const { t } = useTranslation('tariffs');
  const { field } = useController({ control, name: 'keepPastCosts' });
  const title = t('keepPastCosts.title');
  return (
    <MenuRow
      icon="lock-closed-outline"
      title={title}
      subtitle={t(field.value ? 'keepPastCosts.on' : 'keepPastCosts.off')}
      trailing={<Switch label={title} value={field.value} onValueChange={field.onChange} />}
    />
  );
}
