import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Screen, ScreenHeader } from '@/components';

export function ChargeDetailScreen(): ReactElement {
  const navigation = useNavigation();
  return <Screen header={<ScreenHeader title="" onBack={() => navigation.goBack()} />} />;
}
