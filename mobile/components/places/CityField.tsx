import type { City } from '@cinque/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useDisclosure } from '../../hooks/useDisclosure';
import { useTranslation } from '../../hooks/useTranslation';
import type { ControlProps } from '../ui/Field';
import { IconButton } from '../ui/IconButton';
import { PickerButton } from '../ui/PickerButton';
import { CityPickerSheet } from './CityPickerSheet';

interface CityFieldProps extends ControlProps<City | null> {
  isClearable?: boolean;
}

export function CityField({ value, onChange, label, hasError, isClearable }: CityFieldProps): ReactNode {
  const { t } = useTranslation();
  const picker = useDisclosure();

  return (
    <View className="flex-row gap-2">
      <View className="flex-1">
        <PickerButton
          label={label}
          icon="location-outline"
          text={value?.name ?? t('cities.choose')}
          isEmpty={value === null}
          hasError={hasError}
          onPress={picker.open}
        />
      </View>
      {isClearable && value && (
        <IconButton isOutlined icon="close" label={t('cities.remove')} onPress={() => onChange(null)} />
      )}
      <CityPickerSheet {...picker.props} title={label} onSelect={onChange} />
    </View>
  );
}
