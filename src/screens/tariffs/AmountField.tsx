import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { TextField, type TextFieldProps } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';

import { formatAmountInput, validateAmount, type AmountLimits } from './amountInput';
import { getCurrencySymbol } from './currencies';

const EXAMPLE_PRICE = 0.2;
const MAX_TEXT_LENGTH = 16;
/** The decimal pad has no minus key, and prices can be negative. */
const KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export function AmountField({ currency, ...fieldProps }: TextFieldProps & { currency: string }): ReactElement {
  const { formatMoney } = useFormatters();
  return (
    <TextField
      autoCorrect={false}
      keyboardType={KEYBOARD_TYPE}
      maxLength={MAX_TEXT_LENGTH}
      prefix={getCurrencySymbol(currency, formatMoney)}
      returnKeyType="done"
      {...fieldProps}
    />
  );
}

/** The message for invalid `text`. An empty required field has none until `onBlur` has been called. */
export function useAmountError(
  text: string,
  limits: AmountLimits,
  { isRequired }: { isRequired: boolean },
): { error: string | undefined; onBlur: () => void } {
  const { t } = useTranslation('tariffs');
  const { formatNumber } = useFormatters();
  const [isTouched, setIsTouched] = useState(false);
  const errorCode = validateAmount(text, limits);
  const isShown = errorCode !== null && (errorCode !== 'required' || (isRequired && isTouched));
  const parameters = {
    example: formatAmountInput(EXAMPLE_PRICE),
    max: formatNumber(limits.max),
    count: limits.maxDecimalPlaces,
  };
  return {
    error: isShown ? t(`amountErrors.${errorCode}`, parameters) : undefined,
    onBlur: () => setIsTouched(true),
  };
}
