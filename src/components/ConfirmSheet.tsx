import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { triggerHaptic } from '@/utils/haptics';

import { Banner } from './Banner';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Text } from './Text';

interface ConfirmSheetProps {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  loading?: boolean;
  /** Why the confirmed action failed. */
  error?: string;
  /** The sheet stays open until the caller sets `visible` to false. */
  onConfirm: () => void;
  onClose: () => void;
  children?: ReactNode;
}

export function ConfirmSheet({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive = false,
  loading,
  error,
  onConfirm,
  onClose,
  children,
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();

  useEffect(() => {
    if (visible && destructive) triggerHaptic('warning');
  }, [visible, destructive]);

  return (
    <BottomSheet visible={visible} title={title} onClose={onClose}>
      <Text color="textSecondary">{message}</Text>
      {children}
      {error ? <Banner tone="error" message={error} /> : null}
      <Button
        label={confirmLabel}
        variant={destructive ? 'destructive' : 'primary'}
        loading={loading}
        onPress={onConfirm}
      />
      <Button label={cancelLabel ?? t('actions.cancel')} variant="text" onPress={onClose} />
    </BottomSheet>
  );
}
