import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Skeleton, SkeletonGroup } from '@/components';
import { layout, radius, spacing } from '@/theme';

import { THUMBNAIL_SIZE } from './RouteThumbnail';

const HERO_HEIGHT = 100;
const ROW_COUNT = 5;

export function TripListSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.group}>
      <Skeleton height={HERO_HEIGHT} borderRadius={radius.large} />
      <Card padded={false}>
        {Array.from({ length: ROW_COUNT }, (_, index) => (
          <View key={index} style={styles.row}>
            <Skeleton width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} borderRadius={radius.medium} />
            <View style={styles.lines}>
              <Skeleton width="75%" height={14} />
              <Skeleton width="50%" height={12} />
            </View>
            <Skeleton width={48} height={16} />
          </View>
        ))}
      </Card>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { gap: layout.cardGap },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
