import { isMatch } from 'date-fns';
import { useState, type ReactElement } from 'react';

import { BottomSheet, Button, TextField } from '@/components';
import type { DateTimePickerProps } from '@/platform/dateTimePicker';

const MODES = {
  date: { label: 'Date', pattern: 'yyyy-MM-dd' },
  time: { label: 'Time', pattern: 'HH:mm' },
};

/** Stands in for the system picker in a browser and in tests: type into "Date" or "Time", then press "Done". */
export function TypedDateTimePicker({ visible, title, onClose, ...formProps }: DateTimePickerProps): ReactElement {
  return (
    <BottomSheet visible={visible} title={title} onClose={onClose}>
      <PickerForm {...formProps} />
    </BottomSheet>
  );
}

function PickerForm({
  mode,
  value,
  onConfirm,
}: Pick<DateTimePickerProps, 'mode' | 'value' | 'onConfirm'>): ReactElement {
  const { label, pattern } = MODES[mode];
  const [text, setText] = useState(value);
  const isValid = text.length === pattern.length && isMatch(text, pattern);
  return (
    <>
      <TextField label={label} hint={pattern.toUpperCase()} value={text} onChangeText={setText} />
      <Button label="Done" disabled={!isValid} onPress={() => onConfirm(text)} />
    </>
  );
}
