import type { DateTimePickerAdapter, DateTimePickerProps } from '@cinque/mobile/adapters/dateTimePicker';
import { Button } from '@cinque/mobile/components/ui/Button';
import { IconButton } from '@cinque/mobile/components/ui/IconButton';
import { Sheet, SheetBody, SheetFooter } from '@cinque/mobile/components/ui/Sheet';
import { Text } from '@cinque/mobile/components/ui/Text';
import { Touchable } from '@cinque/mobile/components/ui/Touchable';
import { useTheme } from '@cinque/mobile/hooks/useTheme';
import { useTranslation } from '@cinque/mobile/hooks/useTranslation';
import { formatDate } from '@cinque/mobile/utils/dates';
import { addMonths } from 'date-fns/addMonths';
import { endOfDay } from 'date-fns/endOfDay';
import { format } from 'date-fns/format';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { getISODay } from 'date-fns/getISODay';
import { set } from 'date-fns/set';
import { setISODay } from 'date-fns/setISODay';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const MINUTE_STEP = 5;

interface GridProps {
  value: Date;
  minimumDate?: Date;
  onChange: (value: Date) => void;
}

function Picker(props: DateTimePickerProps): ReactNode {
  const { t } = useTranslation();
  const [value, setValue] = useState(props.initialValue);
  const Grid = props.mode === 'date' ? CalendarGrid : TimeGrid;

  return (
    <Sheet isOpen title={props.title} onClose={props.onDismiss}>
      <SheetBody>
        <Grid value={value} minimumDate={props.minimumDate} onChange={setValue} />
      </SheetBody>
      <SheetFooter>
        <Button label={t('common.done')} onPress={() => props.onConfirm(value)} />
      </SheetFooter>
    </Sheet>
  );
}

function CalendarGrid({ value, minimumDate, onChange }: GridProps): ReactNode {
  const [month, setMonth] = useState(set(value, { date: 1 }));
  const days = Array.from({ length: getDaysInMonth(month) }, (_, index) => set(month, { date: index + 1 }));

  return (
    <View style={styles.grid}>
      <View style={styles.monthHeader}>
        <IconButton
          icon="chevron-back"
          label="Previous month"
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <Text weight="semibold">{formatDate(month.toISOString(), 'LLLL yyyy')}</Text>
        <IconButton icon="chevron-forward" label="Next month" onPress={() => setMonth(addMonths(month, 1))} />
      </View>
      {[1, 2, 3, 4, 5, 6, 7].map((weekday) => (
        <Text key={weekday} variant="caption" style={styles.weekday}>
          {formatDate(setISODay(month, weekday).toISOString(), 'EEE')}
        </Text>
      ))}
      <View style={{ width: `${((getISODay(month) - 1) * 100) / 7}%` }} />
      {days.map((day) => (
        <Cell
          key={day.getDate()}
          columnCount={7}
          text={format(day, 'd')}
          label={format(day, 'yyyy-MM-dd')}
          isSelected={day.toDateString() === value.toDateString()}
          isDisabled={minimumDate && endOfDay(day) < minimumDate}
          onPress={() => onChange(day)}
        />
      ))}
    </View>
  );
}

function TimeGrid({ value, onChange }: GridProps): ReactNode {
  const hourOptions = Array.from({ length: 24 }, (_, hours) => set(value, { hours }));
  const minuteOptions = Array.from({ length: 60 / MINUTE_STEP }, (_, index) =>
    set(value, { minutes: index * MINUTE_STEP }),
  );

  function renderOptions(options: Date[], pattern: string): ReactNode {
    return (
      <View style={styles.grid}>
        {options.map((option) => (
          <Cell
            key={option.getTime()}
            columnCount={6}
            text={format(option, pattern)}
            isSelected={option.getTime() === value.getTime()}
            onPress={() => onChange(option)}
          />
        ))}
      </View>
    );
  }

  return (
    <>
      <Text variant="headline" isTabular style={{ textAlign: 'center' }}>
        {format(value, 'HH:mm')}
      </Text>
      {renderOptions(hourOptions, 'HH')}
      {renderOptions(minuteOptions, ':mm')}
    </>
  );
}

interface CellProps {
  columnCount: number;
  text: string;
  label?: string;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

function Cell({ columnCount, text, label, isSelected, isDisabled, onPress }: CellProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      style={[
        styles.cell,
        { width: `${100 / columnCount}%` },
        isSelected && { backgroundColor: colors.primary },
        isDisabled && { opacity: 0.3 },
      ]}
      onPress={onPress}
    >
      <Text weight="semibold" isTabular color={isSelected ? 'on-bright' : 'foreground'}>
        {text}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  monthHeader: { width: '100%', flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  weekday: { width: `${100 / 7}%`, paddingVertical: 8, textAlign: 'center' },
  cell: { height: 44, alignItems: 'center', justifyContent: 'center', borderRadius: 12 },
});

export const fakeDateTimePicker: DateTimePickerAdapter = { Picker };
