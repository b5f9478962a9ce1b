import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components';
import { spacing } from '@/theme';

export function StepHeading({ title, message }: { title: string; message?: string }): ReactElement {
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="headline">
        {title}
      </Text>
      {message !== undefined && <Text color="textSecondary">{message}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs, padding: spacing.xs },
});
