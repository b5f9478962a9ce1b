import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CapacityReport } from '@/api/battery/api';
import { Icon, Text } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { radius, spacing, useTheme } from '@/theme';

export function CollectingProgress({ report }: { report: CapacityReport }): ReactElement {
  const { t } = useTranslation('battery');
  const { colors } = useTheme();
  const { estimateCount, requiredCount } = report.progress;
  return (
    <>
      <Text role="heading" variant="headline">
        {t('collecting.title')}
        {'\n'}
        <Text variant="headline" color="accentText">
          {t('collecting.progress', { count: estimateCount, requiredCount })}
        </Text>
      </Text>
      <View aria-hidden style={styles.steps}>
        {Array.from({ length: requiredCount }, (_, index) =>
          index < estimateCount ? (
            <View key={index} style={[styles.step, { backgroundColor: colors.primary }]}>
              <Icon name="checkmark" color="onPrimary" />
            </View>
          ) : (
            <View key={index} style={[styles.step, styles.pendingStep, { borderColor: colors.accent }]}>
              <Icon name="flash-outline" color="accentText" />
            </View>
          ),
        )}
      </View>
      <NextStep report={report} />
    </>
  );
}

/** What the user must do to complete the current window of estimates. */
export function NextStep({ report: { progress, method } }: { report: CapacityReport }): ReactElement {
  const { t } = useTranslation('battery');
  const { formatDate } = useFormatters();
  const count = progress.requiredCount - progress.estimateCount;
  return (
    <Text color="textSecondary">
      {progress.dueAt
        ? t('collecting.next', { count, date: formatDate(progress.dueAt, 'short') })
        : t('collecting.first', { count, windowDays: method.windowDays })}
    </Text>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', gap: spacing.sm, marginVertical: spacing.sm },
  step: { flex: 1, height: 44, alignItems: 'center', justifyContent: 'center', borderRadius: radius.medium },
  pendingStep: { borderWidth: 1.5, borderStyle: 'dashed' },
});
