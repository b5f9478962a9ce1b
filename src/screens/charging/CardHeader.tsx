import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components';
import { spacing } from '@/theme';

export function CardHeader({ title, caption }: { title: string; caption?: string }): ReactElement {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="titleMedium">
        {title}
      </Text>
      {caption !== undefined && (
        <Text variant="bodySmall" color="textSecondary">
          {caption}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
