import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useTariffs } from '@/api/tariffs/hooks';
import { LoadError, Screen, ScreenHeader, SkeletonCards } from '@/components';

import { TariffEditor } from './TariffEditor';

const SKELETON_HEIGHTS = [44, 132, 132, 56];

export function TariffsScreen(): ReactElement {
  const { t } = useTranslation('tariffs');
  const navigation = useNavigation();
  const query = useTariffs();
  const header = <ScreenHeader title={t('title')} onBack={() => navigation.goBack()} />;

  if (query.data) return <TariffEditor header={header} tariffList={query.data} />;
  return (
    <Screen header={header}>
      <LoadError query={query} title={t('loadError')} />
      {query.isPending && <SkeletonCards heights={SKELETON_HEIGHTS} />}
    </Screen>
  );
}
