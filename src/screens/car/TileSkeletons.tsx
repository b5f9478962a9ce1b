import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Skeleton, SkeletonGroup } from '@/components';
import { layout, spacing } from '@/theme';

import { CORNER_TILE_WIDTH, TileRow, VALUE_TILE_WIDTH } from './TileRow';

export function TileSkeletons(): ReactElement {
  return (
    <SkeletonGroup style={styles.group}>
      <TileRow minTileWidth={VALUE_TILE_WIDTH}>
        <TileSkeleton bodyHeight={44} />
        <TileSkeleton bodyHeight={44} />
      </TileRow>
      <TileRow minTileWidth={CORNER_TILE_WIDTH}>
        <TileSkeleton bodyHeight={132} />
        <TileSkeleton bodyHeight={132} />
      </TileRow>
    </SkeletonGroup>
  );
}

function TileSkeleton({ bodyHeight }: { bodyHeight: number }): ReactElement {
  return (
    <Card style={styles.group}>
      <View style={styles.header}>
        <Skeleton width={32} height={32} />
        <Skeleton width={64} height={12} />
      </View>
      <Skeleton height={bodyHeight} />
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { gap: layout.cardGap },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
