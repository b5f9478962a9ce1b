import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  visible: boolean;
  mode: 'date' | 'time';
  title: string;
  /** YYYY-MM-DD or HH:mm, by `mode`. */
  value: string;
  onConfirm: (value: string) => void;
  onClose: () => void;
}

/** A modal picker for a calendar date or a time of day. */
export type DateTimePicker = ComponentType<DateTimePickerProps>;
