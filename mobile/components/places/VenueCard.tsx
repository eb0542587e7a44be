import type { Venue } from '@cinque/core';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import { useAdapters } from '../../hooks/useAdapters';
import { useTranslation } from '../../hooks/useTranslation';
import { buildDirectionsUrl, formatVenueAddress } from '../../utils/places';
import { joinFacts } from '../../utils/text';
import { MapCard } from './MapCard';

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
    <MapCard
      center={venue}
      isApproximate={isApproximate}
      title={venue.name}
      subtitle={subtitle}
      icon="navigate-outline"
      accessibilityLabel={`${t('venues.directionsTo', { name: venue.name })}, ${subtitle}`}
      onPress={openDirections}
    />
  );
}
