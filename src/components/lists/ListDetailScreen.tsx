import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsTablet, useTheme } from '@/theme';

import { Screen } from '../Screen';

const TABLET_LIST_WIDTH = 392;

/** The id for a tablet's detail pane: the selected one while `listedIds` has it, else the first. Undefined on a phone. */
export function usePaneSelection(listedIds: string[]): [paneId: string | undefined, selectId: (id: string) => void] {
  const isTablet = useIsTablet();
  const [selectedId, setSelectedId] = useState<string>();
  const paneId = listedIds.find((id) => id === selectedId) ?? listedIds[0];
  // Pinning the default keeps a new item from replacing the one being read.
  if (isTablet && paneId && paneId !== selectedId) setSelectedId(paneId);
  return [isTablet ? paneId : undefined, setSelectedId];
}

interface ListDetailScreenProps {
  list: ReactNode;
  /** Undefined on a phone, and when the list is empty. */
  detail: ReactNode;
  /** Reserves the detail pane's width on a tablet. */
  isLoading: boolean;
}

export function ListDetailScreen({ list, detail, isLoading }: ListDetailScreenProps): ReactElement {
  const { colors } = useTheme();
  const isTablet = useIsTablet();
  const hasDetailPane = isTablet && (detail !== undefined || isLoading);
  return (
    <Screen scrollable={false} fullWidth={isTablet} contentStyle={styles.panes}>
      <View style={hasDetailPane ? [styles.tabletList, { borderColor: colors.border }] : styles.fill}>{list}</View>
      {detail}
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flexDirection: 'row' },
  fill: { flex: 1 },
  tabletList: { width: TABLET_LIST_WIDTH, borderRightWidth: 1 },
});
