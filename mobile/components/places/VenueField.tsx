import type { Sport, Venue } from '@cinque/core';
import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAccount } from '../../hooks/account/useAccount';
import { type SearchArea, useSearchArea } from '../../hooks/places/useSearchArea';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useTranslation } from '../../hooks/useTranslation';
import { describeVenueLocation } from '../../utils/places';
import { type ControlProps, getControlClassName } from '../ui/Field';
import { Icon } from '../ui/Icon';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { VenuePicker } from './VenuePicker';

interface VenueFieldProps extends ControlProps<Venue | null> {
  /** Limits the nearby pitches to those for this sport. */
  sport?: Sport;
}

export function VenueField({ value, onChange, label, hasError, sport }: VenueFieldProps): ReactNode {
  const { t } = useTranslation();
  const picker = useDisclosure();
  const area = useVenueSearchArea();

  function selectVenue(venue: Venue): void {
    onChange(venue);
    picker.close();
  }

  return (
    <>
      <Touchable
        aria-label={`${label}, ${value?.name ?? t('venues.choose')}`}
        className={clsx(getControlClassName({ hasError }), 'gap-3 px-3.5 py-2.5')}
        onPress={picker.open}
      >
        <Icon
          name={value ? 'location' : 'location-outline'}
          size={22}
          color={value ? 'primary-text' : 'foreground-muted'}
        />
        {value ? (
          <View className="flex-1 gap-0.5">
            <Text weight="semibold">{value.name}</Text>
            <Text variant="meta">{describeVenueLocation(value, area)}</Text>
          </View>
        ) : (
          <Text variant="input" color="foreground-muted" className="flex-1">
            {t('venues.choose')}
          </Text>
        )}
        <Icon name="chevron-forward" size={18} color="foreground-muted" />
      </Touchable>
      <Sheet {...picker.props} isFullHeight title={t('venues.choose')}>
        <VenuePicker area={area} sport={sport} selectedVenueId={value?.id} onSelect={selectVenue} />
      </Sheet>
    </>
  );
}

/** The shared search area, or else the home city of the profile. */
function useVenueSearchArea(): SearchArea {
  const area = useSearchArea();
  const city = useAccount().data?.homeCity;
  if (area.center !== null || !city) {
    return area;
  }
  return {
    ...area,
    city,
    center: { latitude: city.latitude, longitude: city.longitude },
    isCityChosen: true,
  };
}
