import { type City, MAX_PLACE_SEARCH_LENGTH, MIN_CITY_SEARCH_LENGTH } from '@cinque/core';
import { type ReactNode, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { useBestCityMatch, useCitySuggestions } from '../../hooks/places/useCities';
import { useTranslation } from '../../hooks/useTranslation';
import { describeError } from '../../locales/errorTexts';
import { formatCityRegion } from '../../utils/places';
import { ListCard } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { RetryNotice } from '../ui/RetryNotice';
import { SearchField } from '../ui/SearchField';

interface CitySearchProps {
  autoFocus?: boolean;
  onSelect: (city: City) => void;
  /** Shown below the field until there is text to search for. */
  children?: ReactNode;
}

/** A city field with suggestions. Submitting it takes the best match. */
export function CitySearch({ autoFocus, onSelect, children }: CitySearchProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const suggestions = useCitySuggestions(text);
  const bestMatch = useBestCityMatch();
  const isSearching = text.trim().length >= MIN_CITY_SEARCH_LENGTH;

  function selectCity(city: City): void {
    Keyboard.dismiss();
    onSelect(city);
  }

  function submitText(): void {
    if (isSearching) {
      bestMatch.mutate(text, { onSuccess: (city) => city && selectCity(city) });
    }
  }

  function renderSuggestions(): ReactNode {
    if (suggestions.error) {
      return <RetryNotice message={describeError(suggestions.error)} query={suggestions} />;
    }
    if (suggestions.data?.length === 0) {
      return <EmptyState icon="search" title={t('cities.noMatch')} message={t('cities.noMatchHint')} />;
    }
    return (
      <ListCard>
        {suggestions.data?.map((city) => (
          <ListRow
            key={city.id}
            title={city.name}
            subtitle={formatCityRegion(city)}
            leading={<IconTile icon="location" tone="neutral" />}
            trailing={null}
            onPress={() => selectCity(city)}
          />
        ))}
      </ListCard>
    );
  }

  return (
    <View className="gap-3">
      <SearchField
        label={t('cities.city')}
        placeholder={t('cities.searchPlaceholder')}
        value={text}
        maxLength={MAX_PLACE_SEARCH_LENGTH}
        autoFocus={autoFocus}
        autoCapitalize="words"
        textContentType="addressCity"
        isLoading={suggestions.isFetching || bestMatch.isPending}
        onChange={setText}
        onSubmitEditing={submitText}
      />
      {isSearching ? renderSuggestions() : children}
    </View>
  );
}
