import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';

import type { Charge } from '@/api/charges/api';

import { CostSheet } from './CostSheet';

interface CostEditors {
  openCostSheet: (charge: Charge) => void;
  /** Opens the editor that resolves the pending cost: the tariffs, or the cost sheet. */
  openPendingEditor: (charge: Charge) => void;
  /** Render it once. */
  costSheet: ReactElement | null;
}

export function useCostEditors(): CostEditors {
  const navigation = useNavigation();
  const [sheet, setSheet] = useState<{ charge: Charge; isOpen: boolean }>();
  const openCostSheet = useCallback((charge: Charge) => setSheet({ charge, isOpen: true }), []);
  const openPendingEditor = useCallback(
    (charge: Charge) =>
      charge.pendingCostEditor === 'session_cost' ? openCostSheet(charge) : navigation.navigate('Tariffs'),
    [navigation, openCostSheet],
  );
  const costSheet = sheet ? (
    <CostSheet visible={sheet.isOpen} charge={sheet.charge} onClose={() => setSheet({ ...sheet, isOpen: false })} />
  ) : null;
  return { openCostSheet, openPendingEditor, costSheet };
}
