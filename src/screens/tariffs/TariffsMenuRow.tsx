import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findTariff, getFlatPrice, type Tariff } from '@/api/tariffs/api';
import { useTariffs } from '@/api/tariffs/hooks';
import { MenuRow } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';

/** Opens the tariff editor, and sums up the home tariff. */
export function TariffsMenuRow(): ReactElement {
  const { t } = useTranslation('tariffs');
  const navigation = useNavigation();
  const { formatPrice } = useFormatters();
  const { data } = useTariffs();

  function getSummary(tariffs: Tariff[]): string {
    const homeTariff = findTariff(tariffs, 'home');
    if (!homeTariff) return t(tariffs.length > 0 ? 'summary.fastOnly' : 'summary.unset');
    const flatPrice = getFlatPrice(homeTariff);
    if (flatPrice !== null) return t('summary.flat', { price: formatPrice(flatPrice, homeTariff.currency).text });
    const seasonCount = homeTariff.seasons.length;
    return seasonCount > 1 ? t('summary.seasons', { count: seasonCount }) : t('mode.timeOfUse');
  }

  return (
    <MenuRow
      icon="pricetags-outline"
      tone="success"
      title={t('title')}
      value={data && getSummary(data.tariffs)}
      onPress={() => navigation.navigate('Tariffs')}
    />
  );
}
