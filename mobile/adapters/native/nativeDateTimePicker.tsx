import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';

import { Button } from '../../components/ui/Button';
import { Sheet, SheetFooter } from '../../components/ui/Sheet';
import { useTheme } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import type { DateTimePickerAdapter, DateTimePickerProps } from '../dateTimePicker';

function AndroidPicker({ mode, initialValue, minimumDate, onConfirm, onDismiss }: DateTimePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: initialValue,
      minimumDate,
      is24Hour: true,
      onValueChange: (_event, value) => onConfirm(value),
      onDismiss,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

function IosPicker(props: DateTimePickerProps): ReactNode {
  return (
    <Sheet isOpen title={props.title} onClose={props.onDismiss}>
      <IosPickerContent {...props} />
    </Sheet>
  );
}

function IosPickerContent({ mode, initialValue, minimumDate, onConfirm }: DateTimePickerProps): ReactNode {
  const { t } = useTranslation();
  const { colorScheme, colors } = useTheme();
  const [value, setValue] = useState(initialValue);

  return (
    <>
      <DateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={value}
        minimumDate={minimumDate}
        locale={t('dates.localeTag')}
        themeVariant={colorScheme}
        accentColor={colors['primary-text']}
        style={{ alignSelf: 'center' }}
        onValueChange={(_event, nextValue) => setValue(nextValue)}
      />
      <SheetFooter>
        <Button label={t('common.done')} onPress={() => onConfirm(value)} />
      </SheetFooter>
    </>
  );
}

export const nativeDateTimePicker: DateTimePickerAdapter = {
  Picker: Platform.OS === 'android' ? AndroidPicker : IosPicker,
};
