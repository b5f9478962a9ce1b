import { Picker } from '@react-native-picker/picker';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { BottomSheet, Button, Icon, MenuRow, type MenuRowProps } from '@/components';
import { spacing, useTheme } from '@/theme';

interface PickerRowProps<Option extends string> extends Pick<MenuRowProps, 'title' | 'icon' | 'tone'> {
  /** The row shows `shortLabel` where there is one. */
  options: { value: Option; label: string; shortLabel?: string }[];
  value: Option;
  onChange(value: Option): void;
}

/** A row that opens the platform's picker: a wheel in a sheet on iOS, and a dropdown elsewhere. */
export function PickerRow<Option extends string>({
  options,
  value,
  onChange,
  ...menuRowProps
}: PickerRowProps<Option>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);
  const isWheel = Platform.OS === 'ios';
  const selectedOption = options.find((option) => option.value === value);

  const row = (
    <MenuRow
      {...menuRowProps}
      value={selectedOption?.shortLabel ?? selectedOption?.label}
      trailing={
        <View style={styles.expandIcon}>
          <Icon name="chevron-expand-outline" size={18} color="textSecondary" />
        </View>
      }
      showChevron={false}
      onPress={isWheel ? () => setIsSheetOpen(true) : undefined}
    />
  );
  const picker = (
    <Picker
      accessibilityLabel={menuRowProps.title}
      mode="dropdown"
      selectedValue={value}
      onValueChange={(option) => option !== value && onChange(option)}
      itemStyle={{ color: colors.textPrimary }}
      style={!isWheel && styles.overlay}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} value={option.value} label={option.label} />
      ))}
    </Picker>
  );

  if (!isWheel) {
    return (
      <View>
        <View aria-hidden>{row}</View>
        {picker}
      </View>
    );
  }
  return (
    <>
      {row}
      <BottomSheet
        visible={isSheetOpen}
        title={menuRowProps.title}
        enableContentPanningGesture={false}
        onClose={closeSheet}
      >
        {picker}
        <Button label={t('actions.done')} onPress={closeSheet} />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  expandIcon: { marginLeft: -spacing.sm, marginRight: -spacing.xs },
  // The dropdown covers the row and takes its taps. TalkBack would skip it at an opacity of 0.
  overlay: { position: 'absolute', width: '100%', height: '100%', opacity: 0.004 },
});
