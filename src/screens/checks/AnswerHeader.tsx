import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CarCheck, CheckTopic } from '@/api/checks/api';
import { CarIllustration, Text } from '@/components';
import { spacing } from '@/theme';

const ILLUSTRATION_WIDTH = 116;

export function AnswerHeader({ car, topic }: { car: CarCheck; topic: CheckTopic }): ReactElement {
  const { t } = useTranslation('checks');
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text variant="titleLarge" numberOfLines={2}>
          {car.name}
        </Text>
        <Text variant="bodySmall" color="textSecondary">
          {t(`topics.${topic}.title`)}
        </Text>
      </View>
      <CarIllustration model={car.model} width={ILLUSTRATION_WIDTH} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flex: 1, gap: spacing.xs / 2 },
});
