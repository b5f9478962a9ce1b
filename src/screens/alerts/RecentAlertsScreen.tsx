import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Alert } from '@/api/alerts/api';
import { useAlerts } from '@/api/alerts/hooks';
import { Button, EmptyState, LoadError, MenuGroup, Screen, ScreenHeader, SkeletonCards } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import { useOpenAlert } from '@/push/useOpenAlert';

import { AlertRow } from './AlertRow';
import { PermissionBanner } from './banners';

const SKELETON_CARD_HEIGHTS = [220, 220];

export function RecentAlertsScreen(): ReactElement {
  const { t } = useTranslation('alerts');
  const navigation = useNavigation();
  const query = useAlerts();
  const alerts = query.data?.pages.flatMap((page) => page.items);
  const loadError = <LoadError query={query} title={t('recent.loadError')} />;
  return (
    <Screen header={<ScreenHeader title={t('recent.title')} onBack={navigation.goBack} />} onRefresh={query.refetch}>
      <PermissionBanner />
      {!query.isFetchNextPageError && loadError}
      {query.isPending && <SkeletonCards heights={SKELETON_CARD_HEIGHTS} />}
      {alerts?.length === 0 && (
        <EmptyState icon="notifications-outline" title={t('recent.emptyTitle')} message={t('recent.emptyMessage')} />
      )}
      {alerts && <AlertsByDay alerts={alerts} />}
      {query.isFetchNextPageError && loadError}
      {query.hasNextPage && (
        <Button
          variant="tonal"
          label={t('recent.loadMore')}
          loading={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </Screen>
  );
}

function AlertsByDay({ alerts }: { alerts: Alert[] }): ReactElement[] {
  const { t } = useTranslation('alerts');
  const { getLocalDate, formatCalendarDate } = useFormatters();
  const today = getLocalDate(useNow());
  const openAlert = useOpenAlert();

  const alertsByDate = new Map<string, Alert[]>();
  for (const alert of alerts) {
    const date = getLocalDate(alert.at);
    alertsByDate.set(date, [...(alertsByDate.get(date) ?? []), alert]);
  }
  return [...alertsByDate].map(([date, dayAlerts]) => (
    <MenuGroup key={date} title={date === today ? t('recent.today') : formatCalendarDate(date, 'weekday')}>
      {dayAlerts.map((alert) => (
        <AlertRow key={alert.id} alert={alert} onPress={() => openAlert(alert)} />
      ))}
    </MenuGroup>
  ));
}
