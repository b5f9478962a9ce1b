import type { ReactElement } from 'react';

import { layout, radius } from '@/theme';

import { Skeleton, SkeletonGroup } from './Skeleton';

/** A loading column of cards. */
export function SkeletonCards({ heights }: { heights: number[] }): ReactElement {
  return (
    <SkeletonGroup style={{ gap: layout.cardGap }}>
      {heights.map((height, index) => (
        <Skeleton key={index} height={height} borderRadius={radius.large} />
      ))}
    </SkeletonGroup>
  );
}
