import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { toneColorNames, useTheme, type Tone } from '@/theme';

import { Icon, type IconName } from './Icon';

const SIZES = {
  32: { borderRadius: 10, iconSize: 18 },
  40: { borderRadius: 12, iconSize: 20 },
  56: { borderRadius: 16, iconSize: 28 },
};

interface IconContainerProps {
  icon: IconName;
  tone?: Tone;
  size?: keyof typeof SIZES;
}

export function IconContainer({ icon, tone = 'accent', size = 32 }: IconContainerProps): ReactElement {
  const { colors } = useTheme();
  const { container, text } = toneColorNames[tone];
  const { borderRadius, iconSize } = SIZES[size];
  return (
    <View style={[styles.container, { width: size, height: size, borderRadius, backgroundColor: colors[container] }]}>
      <Icon name={icon} size={iconSize} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
});
