import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Skeleton, SkeletonGroup } from '@/components';
import { layout, radius } from '@/theme';

import { Columns } from './Columns';

export function InsightsSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.group}>
      <Skeleton height={36} borderRadius={radius.full} style={styles.chips} />
      <Columns
        main={<Skeleton height={400} borderRadius={radius.large} />}
        side={<Skeleton height={320} borderRadius={radius.large} />}
      />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { gap: layout.cardGap },
  chips: { maxWidth: 400 },
});
