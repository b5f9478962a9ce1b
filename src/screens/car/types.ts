import type { Snapshot } from '@/api/cars/api';
import type { DataSource } from '@/utils/freshness';

export interface TileProps {
  snapshot: Snapshot;
  source: DataSource;
}
