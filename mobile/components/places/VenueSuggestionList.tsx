import type { Sport, Venue, VenueSuggestions } from '@cinque/core';
import type { ReactNode } from 'react';

import type { SearchArea } from '../../hooks/places/useSearchArea';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useTranslation } from '../../hooks/useTranslation';
import { describeSearchArea, describeVenueLocation } from '../../utils/places';
import { ListCard } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { SheetBody } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { CourtTile } from './CourtTile';
import { SearchAreaChoices } from './SearchAreaChoices';
import { SearchAreaSheet } from './SearchAreaSheet';

interface VenueSelectionProps {
  area: SearchArea;
  sport?: Sport;
  selectedVenueId?: string;
  onSelect: (venue: Venue) => void;
}

interface VenueSuggestionListProps extends VenueSelectionProps {
  suggestions: VenueSuggestions;
  isSearching: boolean;
  /** `suggestions` answers the previous search, so an empty list says nothing about this one. */
  isStale: boolean;
}

export function VenueSuggestionList({
  suggestions,
  isSearching,
  isStale,
  ...selection
}: VenueSuggestionListProps): ReactNode {
  const { recent, nearby } = suggestions;
  const { area } = selection;
  const { t } = useTranslation();
  const areaSheet = useDisclosure();

  if (isSearching) {
    const venues = [...recent, ...nearby];
    return (
      <SheetBody>
        <VenueRows {...selection} venues={venues} />
        {venues.length === 0 && !isStale && (
          <EmptyState icon="search" title={t('venues.noMatch')} message={t('venues.noMatchHint')} />
        )}
      </SheetBody>
    );
  }

  return (
    <SheetBody>
      {recent.length > 0 && (
        <Section title={t('venues.recent')}>
          <VenueRows {...selection} venues={recent} />
        </Section>
      )}
      {area.center ? (
        <Section
          title={describeSearchArea(area)}
          action={{ label: t('searchArea.change'), onPress: areaSheet.open }}
        >
          <VenueRows {...selection} venues={nearby} />
          {nearby.length === 0 && !isStale && (
            <EmptyState
              icon="map-outline"
              title={t('venues.noneNearby')}
              message={t('venues.noneNearbyHint')}
            />
          )}
          {nearby.length > 0 && (
            <Text variant="caption" className="text-center">
              {t('venues.credit')}
            </Text>
          )}
        </Section>
      ) : (
        <Section title={t('venues.findNearby')}>
          <SearchAreaChoices area={area}>
            <ListRow
              title={t('cities.choose')}
              leading={<IconTile icon="search" tone="neutral" />}
              onPress={areaSheet.open}
            />
          </SearchAreaChoices>
        </Section>
      )}
      <SearchAreaSheet {...areaSheet.props} area={area} />
    </SheetBody>
  );
}

function VenueRows(props: VenueSelectionProps & { venues: Venue[] }): ReactNode {
  const { venues, sport, area, selectedVenueId, onSelect } = props;
  return (
    <ListCard>
      {venues.map((venue) => (
        <ListRow
          key={venue.id}
          title={venue.name}
          subtitle={describeVenueLocation(venue, area)}
          leading={<CourtTile sport={sport} />}
          trailing={
            venue.id === selectedVenueId ? <Icon name="checkmark-circle" size={26} color="success" /> : null
          }
          isSelected={venue.id === selectedVenueId}
          onPress={() => onSelect(venue)}
        />
      ))}
    </ListCard>
  );
}
