import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  useBottomSheetTimingConfigs,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import {
  createContext,
  useCallback,
  useEffect,
  useLayoutEffect,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAndroidBack } from '@/hooks/useAndroidBack';
import { durations, layout, radius, spacing, useTheme } from '@/theme';

import type { Action } from './Banner';
import { Button } from './Button';
import { Text } from './Text';

const MAX_SHEET_WIDTH = 560;
/** Clears the tallest status bar, and leaves some backdrop to tap. */
const SHEET_TOP_INSET = 72;
const TIMING = { duration: durations.medium, easing: Easing.out(Easing.cubic) };

export const IsInSheetContext = createContext(false);

export interface BottomSheetProps {
  visible: boolean;
  /** Called when the user dismisses the sheet; it must set `visible` to false. */
  onClose: () => void;
  title: string;
  action?: Action;
  /** False for content with vertical gestures of its own, such as a picker wheel. */
  enableContentPanningGesture?: boolean;
  children: ReactNode;
}

/** A modal sheet as tall as its content. The content renders in a portal, outside the calling screen's contexts. */
export function BottomSheet({
  visible,
  onClose,
  enableContentPanningGesture,
  ...contentProps
}: BottomSheetProps): ReactElement {
  const { t } = useTranslation();
  const sheetRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);
  const { width } = useWindowDimensions();
  const animationConfigs = useBottomSheetTimingConfigs(TIMING);

  useEffect(() => {
    // Dismissing a modal that is not presented would block its next presentation.
    if (visible === isPresentedRef.current) return;
    isPresentedRef.current = visible;
    Keyboard.dismiss();
    if (visible) sheetRef.current?.present();
    else sheetRef.current?.dismiss();
  }, [visible]);

  // The portal would otherwise keep an open sheet on screen after its owner unmounts.
  useLayoutEffect(
    () => () => {
      if (!isPresentedRef.current) return;
      isPresentedRef.current = false;
      sheetRef.current?.dismiss();
    },
    [],
  );

  // The modal ignores a dismissal that comes before its first layout, and opens anyway.
  function handleIndexChange(index: number): void {
    if (index >= 0 && !isPresentedRef.current) sheetRef.current?.dismiss();
  }

  function handleDismiss(): void {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  }

  const closeLabel = t('actions.close');
  const renderBackdrop = useCallback(
    (backdropProps: BottomSheetBackdropProps) => <Backdrop {...backdropProps} label={closeLabel} />,
    [closeLabel],
  );

  return (
    <BottomSheetModal
      ref={sheetRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      animationConfigs={animationConfigs}
      backdropComponent={renderBackdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      enableBlurKeyboardOnGesture
      enableContentPanningGesture={enableContentPanningGesture}
      keyboardBlurBehavior="restore"
      stackBehavior="push"
      topInset={SHEET_TOP_INSET}
      onChange={handleIndexChange}
      onDismiss={handleDismiss}
      style={{ marginHorizontal: Math.max(0, (width - MAX_SHEET_WIDTH) / 2) }}
    >
      <SheetContent onClose={onClose} {...contentProps} />
    </BottomSheetModal>
  );
}

function SheetContent({ title, action, onClose, children }: Omit<BottomSheetProps, 'visible'>): ReactElement {
  const { bottom } = useSafeAreaInsets();
  useAndroidBack(onClose);
  return (
    <BottomSheetScrollView keyboardShouldPersistTaps="handled">
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[styles.content, { paddingBottom: spacing.xl + bottom }]}
      >
        <View style={styles.header}>
          <Text role="heading" variant="titleLarge" style={styles.title}>
            {title}
          </Text>
          {action && <Button variant="text" {...action} style={styles.action} />}
        </View>
        <IsInSheetContext value>{children}</IsInSheetContext>
      </View>
    </BottomSheetScrollView>
  );
}

function Backdrop({ label, style, ...backdropProps }: BottomSheetBackdropProps & { label: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      accessibilityLabel={label}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[style, { backgroundColor: colors.backdrop }]}
    />
  );
}

function Background(): ReactElement {
  const { colors } = useTheme();
  return <View style={[StyleSheet.absoluteFill, styles.background, { backgroundColor: colors.surface }]} />;
}

function Handle(): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.handle, { backgroundColor: colors.chartPrevious }]} />;
}

const styles = StyleSheet.create({
  background: { borderTopLeftRadius: radius.extraLarge, borderTopRightRadius: radius.extraLarge },
  handle: { width: 36, height: 4, marginVertical: spacing.sm, alignSelf: 'center', borderRadius: radius.full },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl },
  header: { minHeight: layout.minTouchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  action: { marginRight: -spacing.sm },
});
