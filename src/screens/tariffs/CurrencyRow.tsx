import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Icon, MenuGroup, MenuRow } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { spacing } from '@/theme';

import { getCurrencySymbol, getDeviceCurrency } from './currencies';

interface CurrencyRowProps {
  value: string;
  onChange: (currency: string) => void;
}

export function CurrencyRow({ value, onChange }: CurrencyRowProps): ReactElement {
  const { t } = useTranslation('tariffs');
  const { formatMoney } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  // Hermes has no Intl.DisplayNames.
  const namesByCode: Record<string, string> = t('currencies', { returnObjects: true });
  const codes = [...new Set([value, getDeviceCurrency(), ...Object.keys(namesByCode)])];
  const name = namesByCode[value];

  function selectCurrency(code: string): void {
    setIsOpen(false);
    onChange(code);
  }

  return (
    <>
      <MenuRow
        icon="cash-outline"
        title={t('currency')}
        value={name ? t('currencyValue', { name, symbol: getCurrencySymbol(value, formatMoney) }) : value}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet visible={isOpen} title={t('currency')} onClose={() => setIsOpen(false)}>
        <MenuGroup dividerInset={spacing.lg}>
          {codes.map((code) => (
            <MenuRow
              key={code}
              role="radio"
              aria-checked={code === value}
              title={namesByCode[code] ?? code}
              value={code}
              trailing={code === value && <Icon name="checkmark-circle" size={22} color="accent" />}
              showChevron={false}
              onPress={() => selectCurrency(code)}
            />
          ))}
        </MenuGroup>
      </BottomSheet>
    </>
  );
}
