import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';

/** The line under a field: its error if it has one, else its hint. */
export function FieldMessage({ error, hint }: { error?: string; hint?: string }): ReactElement | null {
  if (error) {
    return (
      <View accessible role="alert" aria-live="polite" style={styles.error}>
        <Icon name="alert-circle" size={18} color="errorText" />
        <Text variant="bodySmall" color="errorText" style={styles.errorText}>
          {error}
        </Text>
      </View>
    );
  }
  return hint ? (
    <Text variant="caption" color="textSecondary">
      {hint}
    </Text>
  ) : null;
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: spacing.xs },
  errorText: { flex: 1 },
});
