import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAlertRules } from '@/api/alerts/hooks';
import { MenuRow } from '@/components';
import { ALERT_CATEGORIES } from '@/push/categories';
import { usePushPermission } from '@/push/usePushPermission';

/** Opens the alert settings, and counts the categories that are on. */
export function AlertsMenuRow(): ReactElement {
  const { t } = useTranslation('alerts');
  const navigation = useNavigation();
  const { data: rules } = useAlertRules();
  const { permission } = usePushPermission();
  const total = ALERT_CATEGORIES.length;
  return (
    <MenuRow
      icon="notifications-outline"
      title={t('title')}
      subtitle={permission === 'denied' ? t('permission.denied.title') : undefined}
      value={rules && t('summary', { count: total - rules.disabledCategories.length, total })}
      onPress={() => navigation.navigate('Alerts')}
    />
  );
}
