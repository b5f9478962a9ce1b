import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, useTheme } from '@/theme';

import { Text } from '../Text';

const HALO_WIDTH = 9;
const MAX_LABEL_WIDTH = 128;
const VERTICAL_LABEL_DISTANCE = 14;
const HORIZONTAL_LABEL_DISTANCE = 24;
const LABEL_HEIGHT = 24;

export type LabelPlacement = 'above' | 'below' | 'left' | 'right';

/** A filled disc with a halo, around an icon. */
export function DiscMarker({ size, children }: PropsWithChildren<{ size: number }>): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.halo}>
      <View style={[styles.haloFill, { backgroundColor: colors.primary }]} />
      <View
        style={[
          styles.disc,
          { width: size, height: size, backgroundColor: colors.primary, borderColor: colors.onPrimary },
        ]}
      >
        {children}
      </View>
    </View>
  );
}

export function EndpointMarker({ kind }: { kind: 'start' | 'end' }): ReactElement {
  const { colors } = useTheme();
  const colorStyle =
    kind === 'start'
      ? { backgroundColor: colors.surface, borderColor: colors.accent, borderWidth: 4 }
      : { backgroundColor: colors.textPrimary, borderColor: colors.surface, borderWidth: 3 };
  return <View style={[styles.endpoint, colorStyle]} />;
}

interface LabelMarkerProps {
  text: string;
  placement: LabelPlacement;
  isWarning?: boolean;
}

/** The label sits at one edge of a box centered on the position, because the two map SDKs offset markers differently. */
export function LabelMarker({ text, placement, isWarning = false }: LabelMarkerProps): ReactElement {
  const { colors } = useTheme();
  const colorStyle = isWarning
    ? { backgroundColor: colors.warningContainer, borderColor: colors.warningContainer }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <View style={placementStyles[placement]}>
      <View style={[styles.label, colorStyle]}>
        <Text
          variant="caption"
          weight="bold"
          color={isWarning ? 'warningText' : 'textPrimary'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
        >
          {text}
        </Text>
      </View>
    </View>
  );
}

const verticalBox = { height: 2 * (VERTICAL_LABEL_DISTANCE + LABEL_HEIGHT) };
const horizontalBox = { width: 2 * (HORIZONTAL_LABEL_DISTANCE + MAX_LABEL_WIDTH) };
const horizontalInset = MAX_LABEL_WIDTH + 2 * HORIZONTAL_LABEL_DISTANCE;

const placementStyles = StyleSheet.create({
  above: { ...verticalBox, justifyContent: 'flex-start' },
  below: { ...verticalBox, justifyContent: 'flex-end' },
  left: { ...horizontalBox, paddingRight: horizontalInset, alignItems: 'flex-end' },
  right: { ...horizontalBox, paddingLeft: horizontalInset, alignItems: 'flex-start' },
});

const styles = StyleSheet.create({
  halo: { padding: HALO_WIDTH },
  haloFill: { position: 'absolute', inset: 0, borderRadius: radius.full, opacity: 0.2 },
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full, borderWidth: 2.5 },
  endpoint: { width: 18, height: 18, borderRadius: radius.full },
  label: {
    justifyContent: 'center',
    minHeight: LABEL_HEIGHT,
    maxWidth: MAX_LABEL_WIDTH,
    paddingHorizontal: spacing.sm + 2,
    borderRadius: radius.full,
    borderWidth: 1,
  },
});
