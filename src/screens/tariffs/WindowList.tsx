import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TariffLimits } from '@/api/tariffs/api';
import { Button, FieldMessage, MenuGroup } from '@/components';
import { spacing } from '@/theme';

import { getPriceLimits } from './amountInput';
import { findWindowConflicts } from './form/coverage';
import { addWindow } from './form/edits';
import type { WindowValues } from './form/formValues';
import { useTariffText } from './useTariffText';
import { WindowRow } from './WindowRow';

interface WindowListProps {
  windows: WindowValues[];
  currency: string;
  limits: TariffLimits;
  onChange: (windows: WindowValues[]) => void;
}

export function WindowList({ windows, currency, limits, onChange }: WindowListProps): ReactElement {
  const { t } = useTranslation('tariffs');
  const { describeTimeRange } = useTariffText();
  const conflicts = findWindowConflicts(windows);
  const gapMessages = conflicts
    .filter(({ indexes }) => indexes.length === 0)
    .map((gap) => t('windows.uncovered', { time: describeTimeRange(gap) }));

  /** An overlap is reported on the last of its windows, and names the first. */
  function getOverlapMessages(windowIndex: number): string[] {
    return conflicts
      .filter(({ indexes }) => indexes.at(-1) === windowIndex)
      .map((overlap) => {
        const otherLabel = windows.find((_, index) => index === overlap.indexes[0])?.label;
        return t('windows.overlap', {
          label: otherLabel && t(`label.${otherLabel}`),
          time: describeTimeRange(overlap),
        });
      });
  }

  return (
    <MenuGroup title={t('windows.title')} dividerInset={0}>
      {windows.map((window, index) => (
        <WindowRow
          key={index}
          window={window}
          number={index + 1}
          currency={currency}
          priceLimits={getPriceLimits(limits)}
          overlapMessages={getOverlapMessages(index)}
          onChange={(changes) =>
            onChange(windows.map((entry) => (entry === window ? { ...entry, ...changes } : entry)))
          }
          onRemove={windows.length > 1 ? () => onChange(windows.filter((entry) => entry !== window)) : undefined}
        />
      ))}
      {gapMessages.length > 0 && (
        <View style={styles.gaps}>
          {gapMessages.map((message) => (
            <FieldMessage key={message} error={message} />
          ))}
        </View>
      )}
      {windows.length < limits.maxWindowCount && (
        <Button
          compact
          variant="text"
          icon="add"
          label={t('windows.add')}
          onPress={() => onChange(addWindow(windows))}
        />
      )}
    </MenuGroup>
  );
}

const styles = StyleSheet.create({
  gaps: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
