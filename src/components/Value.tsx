import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TextVariant } from '@/theme';
import type { Quantity } from '@/utils/formatters';

import { Text, type TextProps } from './Text';

const UNIT_FONT_SIZES: Partial<Record<TextVariant, number>> = { displayLarge: 28, displaySmall: 20, headline: 16 };
const DEFAULT_UNIT_FONT_SIZE = 13;

export interface ValueProps extends Omit<TextProps, 'children'> {
  /** A string is shown without a unit. */
  quantity: Quantity | string;
}

/** A figure followed by its unit in smaller, secondary text. */
export function Value({ quantity, variant = 'titleLarge', ...textProps }: ValueProps): ReactElement {
  const { t } = useTranslation();
  if (typeof quantity === 'string') {
    return (
      <Text tabular variant={variant} {...textProps}>
        {quantity}
      </Text>
    );
  }
  if (quantity.isMissing) {
    return (
      <Text variant={variant} {...textProps} color="textSecondary" aria-label={t('noData')}>
        {quantity.value}
      </Text>
    );
  }

  const unitStyle = { fontSize: UNIT_FONT_SIZES[variant] ?? DEFAULT_UNIT_FONT_SIZE, letterSpacing: 0 };
  const renderUnit = (unit: string): ReactElement => (
    <Text variant={variant} color="textSecondary" weight="semibold" style={unitStyle}>
      {` ${unit}`}
    </Text>
  );
  return (
    <Text tabular variant={variant} {...textProps}>
      {quantity.value}
      {quantity.unit !== '' && renderUnit(quantity.unit)}
      {quantity.remainder && ` ${quantity.remainder.value}`}
      {quantity.remainder && renderUnit(quantity.remainder.unit)}
    </Text>
  );
}
