import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';

import { radius, useTheme } from '@/theme';

import { Pulse } from './Pulse';

interface SkeletonProps {
  width?: DimensionValue;
  height: number;
  borderRadius?: number;
  style?: StyleProp<ViewStyle>;
}

export function Skeleton({ width = '100%', height, borderRadius = radius.small, style }: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Pulse
      minOpacity={0.5}
      periodMs={1200}
      style={[{ width, height, borderRadius, backgroundColor: colors.skeleton }, style]}
    />
  );
}

/** Announces the skeletons inside it as one "Loading" element. */
export function SkeletonGroup(viewProps: ViewProps): ReactElement {
  const { t } = useTranslation();
  return <View accessible role="progressbar" aria-label={t('loading')} {...viewProps} />;
}
