import { MAX_PLACE_SEARCH_LENGTH, type Sport, type Venue } from '@cinque/core';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { SearchArea } from '../../hooks/places/useSearchArea';
import { useVenueSuggestions } from '../../hooks/places/useVenues';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useTranslation } from '../../hooks/useTranslation';
import { Button } from '../ui/Button';
import { QueryState } from '../ui/QueryState';
import { SearchField } from '../ui/SearchField';
import { Sheet, SheetFooter } from '../ui/Sheet';
import { Skeleton } from '../ui/Skeleton';
import { TypedVenueForm } from './TypedVenueForm';
import { VenueSuggestionList } from './VenueSuggestionList';

interface VenuePickerProps {
  area: SearchArea;
  sport?: Sport;
  selectedVenueId?: string;
  onSelect: (venue: Venue) => void;
}

/** The content of the venue sheet: a search, the suggestions, and the way to a typed venue. */
export function VenuePicker(props: VenuePickerProps): ReactNode {
  const { area, sport, onSelect } = props;
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const query = useVenueSuggestions({ text, center: area.center, sport });
  const typedVenueSheet = useDisclosure();

  return (
    <>
      <View className="px-4 pb-1 pt-2">
        <SearchField
          label={t('venues.search')}
          value={text}
          maxLength={MAX_PLACE_SEARCH_LENGTH}
          isLoading={query.isPlaceholderData}
          onChange={setText}
        />
      </View>
      <View className="flex-1 overflow-hidden">
        <QueryState query={query} skeleton={<Skeleton rowCount={6} />}>
          {(suggestions) => (
            <VenueSuggestionList
              {...props}
              suggestions={suggestions}
              isSearching={text.trim() !== ''}
              isStale={query.isPlaceholderData}
            />
          )}
        </QueryState>
      </View>
      <SheetFooter>
        <Button variant="secondary" icon="add" label={t('venues.add')} onPress={typedVenueSheet.open} />
      </SheetFooter>
      <Sheet {...typedVenueSheet.props} title={t('venues.add')} subtitle={t('venues.addHint')}>
        <TypedVenueForm initialName={text} area={area} onCreated={onSelect} />
      </Sheet>
    </>
  );
}
