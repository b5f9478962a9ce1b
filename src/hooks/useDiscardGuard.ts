import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';

/** Spread it on a ConfirmSheet. */
interface DiscardGuard {
  visible: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

/** Holds back any way of leaving the screen while `hasUnsavedChanges`, until the user confirms. */
export function useDiscardGuard(hasUnsavedChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  function confirmDiscard(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }
  return { visible: blockedAction !== null, onConfirm: confirmDiscard, onClose: () => setBlockedAction(null) };
}
