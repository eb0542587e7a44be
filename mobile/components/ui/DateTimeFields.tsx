import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';

import type { DateTimePickerProps } from '../../adapters/dateTimePicker';
import { useAdapters } from '../../hooks/useAdapters';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useNow } from '../../hooks/useNow';
import { formatRelativeDate, getPhoneTimeZone } from '../../utils/dates';
import type { ControlProps } from './Field';
import { PickerButton } from './PickerButton';

// Any day without a clock change; only its time is read.
const TIME_PICKER_DATE = '2020-01-15';

const MODES = {
  date: { icon: 'calendar-outline', valuePattern: 'yyyy-MM-dd' },
  time: { icon: 'time-outline', valuePattern: 'HH:mm' },
} as const;

/** Picks a calendar date. `value` and `minimumDate` are yyyy-MM-dd. */
export function DateField({
  minimumDate,
  ...props
}: ControlProps<string> & { minimumDate?: string }): ReactNode {
  const text = formatRelativeDate(props.value, getPhoneTimeZone(), useNow());
  return (
    <SystemPickerField
      {...props}
      mode="date"
      text={text}
      initialValue={parseISO(props.value)}
      minimumDate={minimumDate === undefined ? undefined : parseISO(minimumDate)}
    />
  );
}

/** Picks a wall-clock time. `value` is HH:mm. */
export function TimeField(props: ControlProps<string>): ReactNode {
  return (
    <SystemPickerField
      {...props}
      mode="time"
      text={props.value}
      initialValue={parseISO(`${TIME_PICKER_DATE}T${props.value}`)}
    />
  );
}

type SystemPickerFieldProps = ControlProps<string> &
  Pick<DateTimePickerProps, 'mode' | 'initialValue' | 'minimumDate'> & { text: string };

function SystemPickerField({
  mode,
  text,
  initialValue,
  minimumDate,
  label,
  hasError,
  onChange,
}: SystemPickerFieldProps): ReactNode {
  const { Picker } = useAdapters().dateTimePicker;
  const picker = useDisclosure();

  function confirmValue(value: Date): void {
    picker.close();
    onChange(format(value, MODES[mode].valuePattern));
  }

  return (
    <>
      <PickerButton
        label={label}
        icon={MODES[mode].icon}
        text={text}
        hasError={hasError}
        onPress={picker.open}
      />
      {picker.props.isOpen && (
        <Picker
          mode={mode}
          title={label}
          initialValue={initialValue}
          minimumDate={minimumDate}
          onConfirm={confirmValue}
          onDismiss={picker.close}
        />
      )}
    </>
  );
}
