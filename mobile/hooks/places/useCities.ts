import {
  type City,
  type CityList,
  type CitySuggestion,
  type Coordinates,
  type EnclosingCity,
  MIN_CITY_SEARCH_LENGTH,
} from '@cinque/core';
import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { getLocales } from 'expo-localization';

import type { ApiClient } from '../../services/apiClient';
import { useApi } from '../useApi';
import { type ApiMutation, useApiMutation } from '../useApiMutation';
import { useApiQuery } from '../useApiQuery';
import { useDebouncedValue } from '../useDebouncedValue';

export function useCitySuggestions(text: string): UseQueryResult<CitySuggestion[]> {
  const api = useApi();
  const debouncedText = useDebouncedValue(text.trim());
  return useApiQuery({
    queryKey: ['cities', 'search', debouncedText],
    queryFn: () => searchCities(api, debouncedText),
    enabled: debouncedText.length >= MIN_CITY_SEARCH_LENGTH,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
}

/** Resolves submitted text, for which the suggestions may not have arrived yet. */
export function useBestCityMatch(): ApiMutation<City | undefined, string> {
  return useApiMutation({ sendRequest: async (api, text) => (await searchCities(api, text))[0] });
}

/** Returns the city that `position` lies in, or null while it is unknown. */
export function useEnclosingCity(position: Coordinates | null): City | null {
  const api = useApi();
  const query = useApiQuery({
    queryKey: ['cities', 'enclosing', position],
    queryFn: () => api.get<EnclosingCity>('/cities/enclosing', { params: position }),
    enabled: position !== null,
    staleTime: Infinity,
  });
  return query.data?.city ?? null;
}

async function searchCities(api: ApiClient, text: string): Promise<CitySuggestion[]> {
  const params = { text, countryCode: getLocales()[0].regionCode };
  return (await api.get<CityList>('/cities', { params })).cities;
}
