import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_TOTAL_AMOUNT, type Charge, type ChargeCostUpdate } from '@/api/charges/api';
import { useUpdateChargeCost } from '@/api/charges/hooks';
import type { TariffList } from '@/api/tariffs/api';
import { useTariffs } from '@/api/tariffs/hooks';
import { Banner, BottomSheet, Button, Card, LoadError, SegmentedControl, showToast, SkeletonCards } from '@/components';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useFormatters } from '@/hooks/useFormatters';
import { triggerHaptic } from '@/utils/haptics';
import { parseDecimal } from '@/utils/parseDecimal';

import { AmountField, useAmountError } from '../tariffs/AmountField';
import { formatAmountInput, getPriceLimits } from '../tariffs/amountInput';
import { getDeviceCurrency } from '../tariffs/currencies';
import { CurrencyRow } from '../tariffs/CurrencyRow';

type EntryType = 'rate' | 'total';

const ENTRY_TYPES: EntryType[] = ['rate', 'total'];
const TOTAL_LIMITS = { max: MAX_TOTAL_AMOUNT, maxDecimalPlaces: 3 };
const SKELETON_HEIGHTS = [44, 96, 56, 52];

interface CostSheetProps {
  visible: boolean;
  charge: Charge;
  onClose: () => void;
}

/** Enters or resets one session's rate or receipt total. */
export function CostSheet({ visible, charge, onClose }: CostSheetProps): ReactElement {
  const { t } = useTranslation('charging');
  const query = useTariffs();
  return (
    <BottomSheet visible={visible} title={t('cost.title')} onClose={onClose}>
      {query.isPending && <SkeletonCards heights={SKELETON_HEIGHTS} />}
      {query.data ? (
        <CostForm key={charge.id} charge={charge} tariffList={query.data} onSaved={onClose} />
      ) : (
        <LoadError query={query} title={t('cost.loadError')} />
      )}
    </BottomSheet>
  );
}

interface CostFormProps {
  charge: Charge;
  tariffList: TariffList;
  onSaved: () => void;
}

function CostForm({ charge, tariffList: { tariffs, limits }, onSaved }: CostFormProps): ReactElement {
  const { t } = useTranslation(['charging', 'tariffs']);
  const { formatEnergy, formatMoney, formatPrice } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const { id, costSource, energyAddedKwh } = charge;
  const { mutate: updateCost, isPending, variables, error: saveError } = useUpdateChargeCost(id);
  const [entryType, setEntryType] = useState<EntryType>(costSource === 'total' ? 'total' : 'rate');
  const [currency, setCurrency] = useState(charge.currency ?? tariffs[0]?.currency ?? getDeviceCurrency());
  const [texts, setTexts] = useState({
    rate: formatAmountInput(charge.ratePerKwh),
    total: formatAmountInput(charge.costAmount),
  });
  const text = texts[entryType];
  const amountLimits = entryType === 'rate' ? getPriceLimits(limits) : TOTAL_LIMITS;
  const { error } = useAmountError(text, amountLimits, { isRequired: false });
  const amount = error ? null : parseDecimal(text);
  const isResetting = isPending && variables === null;

  function saveCost(update: ChargeCostUpdate | null): void {
    if (isPending) return;
    const onSuccess = (): void => {
      triggerHaptic('success');
      showToast(t(update ? 'cost.saved' : 'cost.wasReset'));
      onSaved();
    };
    updateCost(update, { onSuccess });
  }

  function submitAmount(): void {
    if (amount === null) return;
    saveCost(entryType === 'rate' ? { currency, ratePerKwh: amount } : { currency, totalAmount: amount });
  }

  function getHint(): string {
    if (amount === null || !energyAddedKwh) return t('cost.hint');
    if (entryType === 'total')
      return t('cost.totalPreview', { price: formatPrice(amount / energyAddedKwh, currency).text });
    const cost = formatMoney(amount * energyAddedKwh, currency).text;
    return t('cost.ratePreview', { energy: formatEnergy(energyAddedKwh).text, cost });
  }

  return (
    <>
      <SegmentedControl
        label={t('cost.entryType')}
        options={ENTRY_TYPES.map((value) => ({ value, label: t(`cost.${value}`) }))}
        value={entryType}
        onChange={setEntryType}
      />
      <AmountField
        hideLabel
        selectTextOnFocus
        label={t(`cost.${entryType}`)}
        currency={currency}
        suffix={entryType === 'rate' ? t('tariffs:perKwh') : undefined}
        hint={getHint()}
        error={error}
        value={text}
        onChangeText={(nextText) => setTexts({ ...texts, [entryType]: nextText })}
        onSubmitEditing={submitAmount}
      />
      <Card padded={false}>
        <CurrencyRow value={currency} onChange={setCurrency} />
      </Card>
      {saveError && <Banner tone="error" title={t('cost.saveError')} message={getErrorMessage(saveError)} />}
      <Button
        label={t('cost.save')}
        disabled={amount === null}
        loading={isPending && !isResetting}
        onPress={submitAmount}
      />
      {costSource && costSource !== 'tariff' && (
        <Button
          variant="text"
          label={t(costSource === 'kept_tariff' ? 'cost.useCurrentTariff' : 'cost.reset')}
          loading={isResetting}
          onPress={() => saveCost(null)}
        />
      )}
    </>
  );
}
