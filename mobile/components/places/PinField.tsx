import type { City, Coordinates } from '@cinque/core';
import { type ReactNode, useState } from 'react';

import { useDisclosure } from '../../hooks/useDisclosure';
import { useTranslation } from '../../hooks/useTranslation';
import { Button } from '../ui/Button';
import type { ControlProps } from '../ui/Field';
import { Sheet, SheetFooter } from '../ui/Sheet';
import { TextButton } from '../ui/TextButton';
import { MapCard } from './MapCard';
import { PlaceMap } from './PlaceMap';

const CITY_VIEW_RADIUS_KM = 3;
const PIN_VIEW_RADIUS_KM = 0.5;

interface PinFieldProps extends ControlProps<Coordinates | null> {
  city: City;
  userPosition: Coordinates | null;
}

/** An optional point, picked on a map of `city`. */
export function PinField(props: PinFieldProps): ReactNode {
  const { value, onChange, label, hasError, city } = props;
  const { t } = useTranslation();
  const mapSheet = useDisclosure();
  const title = t(value ? 'venues.pinPlaced' : 'venues.placePin');

  function confirmPin(pin: Coordinates | null): void {
    onChange(pin);
    mapSheet.close();
  }

  return (
    <>
      <MapCard
        center={value ?? city}
        isApproximate={value === null}
        title={title}
        subtitle={t(value ? 'venues.pinPlacedHint' : 'venues.pinHint')}
        icon={value ? 'create-outline' : 'add-circle-outline'}
        accessibilityLabel={`${label}, ${title}`}
        hasError={hasError}
        onPress={mapSheet.open}
      />
      <Sheet
        {...mapSheet.props}
        isFullHeight
        title={t('venues.placePin')}
        subtitle={t('venues.placePinHint')}
      >
        <PinEditor {...props} onChange={confirmPin} />
      </Sheet>
    </>
  );
}

function PinEditor({ value, onChange, label, city, userPosition }: PinFieldProps): ReactNode {
  const { t } = useTranslation();
  const [pin, setPin] = useState(value);

  return (
    <>
      <PlaceMap
        className="mx-4 my-2 flex-1 rounded-card"
        center={value ?? city}
        visibleRadiusKm={value ? PIN_VIEW_RADIUS_KM : CITY_VIEW_RADIUS_KM}
        userPosition={userPosition}
        pins={pin ? [{ id: 'pin', coordinates: pin, label, isSelected: true }] : []}
        onPressMap={setPin}
      />
      <SheetFooter>
        <Button label={t('venues.confirmPin')} isDisabled={pin === null} onPress={() => onChange(pin)} />
        {value && <TextButton label={t('venues.removePin')} onPress={() => onChange(null)} />}
      </SheetFooter>
    </>
  );
}
