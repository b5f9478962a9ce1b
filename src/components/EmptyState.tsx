import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, useTheme } from '@/theme';

import type { Action } from './Banner';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  message: string;
  /** Drawn over an accent circle. */
  illustration?: ReactNode;
  /** Used when there is no `illustration`. */
  icon?: IconName;
  action?: Action;
}

export function EmptyState({ title, message, illustration, icon, action }: EmptyStateProps): ReactElement {
  const { colors } = useTheme();
  const diameter = illustration ? 200 : 112;
  return (
    <View style={styles.container}>
      <View style={[styles.artwork, { minHeight: diameter }]}>
        <View style={[styles.circle, { width: diameter, height: diameter, backgroundColor: colors.accentContainer }]} />
        <View>{illustration ?? (icon && <Icon name={icon} size={48} color="accent" />)}</View>
      </View>
      <Text role="heading" variant="headline" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center" style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm, padding: spacing.xxl },
  artwork: { alignItems: 'center', justifyContent: 'center', marginBottom: spacing.md },
  circle: { position: 'absolute', borderRadius: radius.full },
  message: { maxWidth: 340 },
  action: { minWidth: 200, marginTop: spacing.lg },
});
