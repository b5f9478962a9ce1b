import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/api/account/hooks';
import type { Trip } from '@/api/trips/api';
import { Banner, Card, ConsentOffNotice, EmptyState, LoadError, MenuRow, SkeletonCards } from '@/components';
import { useOpenConsentSettings } from '@/hooks/useOpenConsentSettings';

import type { TripDetailState } from './useTripDetail';

const SKELETON_HEIGHTS = [240, 140, 220];

/** Stands in for the whole trip while there is none to show. */
export function TripPlaceholder({ state: { query, isDeleted } }: { state: TripDetailState }): ReactElement {
  const { t } = useTranslation('trips');
  if (isDeleted)
    return <EmptyState icon="trash-outline" title={t('detail.goneTitle')} message={t('detail.goneMessage')} />;
  if (query.isError) return <LoadError title={t('detail.loadError')} query={query} />;
  return <SkeletonCards heights={SKELETON_HEIGHTS} />;
}

/** Says why the route is missing or incomplete, where the map and chart cannot. */
export function RouteNotice({
  trip,
  state: { query, replay },
}: {
  trip: Trip;
  state: TripDetailState;
}): ReactElement | null {
  const { t } = useTranslation('trips');
  const { data: account } = useAccount();
  const openConsentSettings = useOpenConsentSettings();

  if (replay) {
    const isGapUndrawn = trip.hasGaps && replay.timeline.gaps.length === 0;
    return isGapUndrawn ? <Banner tone="warning" message={t('detail.incomplete')} /> : null;
  }
  if (trip.isUnrecorded) {
    return (
      <Banner
        tone="warning"
        icon="cloud-offline-outline"
        title={t('detail.unrecordedTitle')}
        message={t('detail.unrecordedMessage')}
      />
    );
  }
  if (account?.consent.location === false)
    return <ConsentOffNotice category="location" onPress={openConsentSettings} />;
  if (!query.data) return query.isError ? <LoadError title={t('detail.routeError')} query={query} /> : null;
  return (
    <Card padded={false}>
      <MenuRow
        icon="map-outline"
        tone="neutral"
        title={t('detail.noRouteTitle')}
        subtitle={t('detail.noRouteMessage')}
      />
    </Card>
  );
}
