import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '@/api/errors';
import { EmptyState, LoadError, SkeletonCards } from '@/components';

const SESSION_SKELETON_HEIGHTS = [116, 76, 232, 190];
const CURVES_SKELETON_HEIGHTS = [232];

/** Stands in for the whole session while there is none to show. */
export function ChargePlaceholder({ query }: { query: UseQueryResult }): ReactElement {
  const { t } = useTranslation('charging');
  if (query.error instanceof ApiError && query.error.status === 404) {
    return <EmptyState icon="flash-off-outline" title={t('detail.goneTitle')} message={t('detail.goneMessage')} />;
  }
  if (query.isError) return <LoadError query={query} title={t('detail.loadError')} />;
  return <SkeletonCards heights={SESSION_SKELETON_HEIGHTS} />;
}

/** Stands in for the parts that the list's figures lack, and reports a failed refresh. */
export function CurvesPlaceholder({ query }: { query: UseQueryResult }): ReactElement {
  const { t } = useTranslation('charging');
  if (query.isPending) return <SkeletonCards heights={CURVES_SKELETON_HEIGHTS} />;
  return <LoadError query={query} title={t(query.data ? 'detail.refreshError' : 'detail.curvesError')} />;
}
