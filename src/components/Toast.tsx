import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { create } from 'zustand';

import { radius } from '@/theme';

import { Text } from './Text';

const TOAST_DURATION_MS = 4000;

const useToastStore = create(() => ({ id: 0, message: '', isVisible: false }));

/** Confirms a finished action. A failure that needs the user's attention belongs in a Banner. */
export function showToast(message: string): void {
  useToastStore.setState(({ id }) => ({ id: id + 1, message, isVisible: true }));
}

function hideToast(): void {
  useToastStore.setState({ isVisible: false });
}

/** Mount once, after the navigator. */
export function ToastHost(): ReactElement {
  const { id, message, isVisible } = useToastStore();
  return (
    <Snackbar
      key={id}
      visible={isVisible}
      duration={TOAST_DURATION_MS}
      elevation={0}
      onDismiss={hideToast}
      wrapperStyle={styles.wrapper}
      style={styles.toast}
    >
      <Text color="onInverseSurface">{message}</Text>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  // The offset clears the tab bar.
  wrapper: { bottom: 64, maxWidth: 480, alignSelf: 'center', pointerEvents: 'none' },
  toast: { borderRadius: radius.medium },
});
