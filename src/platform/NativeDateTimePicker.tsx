import { DateTimePicker } from '@expo/ui/community/datetime-picker';
import { format, parseISO } from 'date-fns';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { BottomSheet, Button } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { useTheme } from '@/theme';
import { parseTimeOfDay } from '@/utils/dateFormatters';

import type { DateTimePickerProps } from './dateTimePicker';

const MODES = {
  date: { parse: parseISO, pattern: 'yyyy-MM-dd', iosDisplay: 'inline' },
  time: { parse: parseTimeOfDay, pattern: 'HH:mm', iosDisplay: 'spinner' },
} as const;

/** Android's picker is a dialog; the iOS picker is inline, so it gets a sheet. */
export function NativeDateTimePicker(props: DateTimePickerProps): ReactElement | null {
  if (Platform.OS === 'android') {
    return props.visible ? <AndroidDialog {...props} /> : null;
  }
  return (
    <BottomSheet
      visible={props.visible}
      title={props.title}
      onClose={props.onClose}
      enableContentPanningGesture={false}
    >
      <IosPicker {...props} />
    </BottomSheet>
  );
}

function AndroidDialog({ mode, value, onConfirm, onClose }: DateTimePickerProps): ReactElement {
  const { colors, isDark } = useTheme();
  const { uses24HourClock } = useFormatters();
  const { parse, pattern } = MODES[mode];
  return (
    <DateTimePicker
      mode={mode}
      value={parse(value)}
      is24Hour={uses24HourClock}
      accentColor={colors.accent}
      themeVariant={isDark ? 'dark' : 'light'}
      onValueChange={(_, date) => onConfirm(format(date, pattern))}
      onDismiss={onClose}
    />
  );
}

function IosPicker({ mode, value, onConfirm }: DateTimePickerProps): ReactElement {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const { parse, pattern, iosDisplay } = MODES[mode];
  const [draft, setDraft] = useState(() => parse(value));
  return (
    <>
      <DateTimePicker
        mode={mode}
        value={draft}
        display={iosDisplay}
        accentColor={colors.accent}
        themeVariant={isDark ? 'dark' : 'light'}
        onValueChange={(_, date) => setDraft(date)}
      />
      <Button label={t('actions.done')} onPress={() => onConfirm(format(draft, pattern))} />
    </>
  );
}
