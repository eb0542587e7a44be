import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  /** The picker reads and returns dates in the phone's time zone. */
  initialValue: Date;
  minimumDate?: Date;
  onConfirm: (value: Date) => void;
  onDismiss: () => void;
}

export interface DateTimePickerAdapter {
  /** Shows the system picker while it is mounted. */
  Picker: ComponentType<DateTimePickerProps>;
}
