import type { Venue } from '@cinque/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useAdapters } from '../../hooks/useAdapters';
import { buildDirectionsUrl, formatVenueAddress } from '../../utils/places';
import { joinFacts } from '../../utils/text';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Touchable } from '../ui/Touchable';
import { PlaceMap } from './PlaceMap';

const STREET_VIEW_RADIUS_KM = 0.25;
const CITY_RADIUS_KM = 3;

/** A venue's map, name and address. Pressing it opens directions. */
export function VenueCard({ venue }: { venue: Venue }): ReactNode {
  const { t } = useTranslation();
  const { toast } = useAdapters();
  const { isApproximate } = venue;
  const subtitle = joinFacts(formatVenueAddress(venue), isApproximate && t('venues.approximate'));

  function openDirections(): void {
    Linking.openURL(buildDirectionsUrl(venue)).catch(() => toast.showToast({ text: t('venues.noMapsApp') }));
  }

  return (
    <Touchable
      aria-label={`${t('venues.directionsTo', { name: venue.name })}, ${subtitle}`}
      className="overflow-hidden rounded-card border border-border bg-surface"
      onPress={openDirections}
    >
      <PlaceMap
        isStatic
        className="h-24"
        center={venue}
        visibleRadiusKm={isApproximate ? CITY_RADIUS_KM * 1.2 : STREET_VIEW_RADIUS_KM}
        topInset={isApproximate ? 0 : 28}
        circle={isApproximate ? { center: venue, radiusKm: CITY_RADIUS_KM } : undefined}
        pins={isApproximate ? [] : [{ id: venue.id, coordinates: venue, label: venue.name }]}
      />
      <ListRow
        title={venue.name}
        subtitle={subtitle}
        trailing={<Icon name="navigate-outline" size={22} color="primary-text" />}
      />
    </Touchable>
  );
}
