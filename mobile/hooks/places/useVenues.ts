import type { Coordinates, CreateVenueRequest, Sport, Venue, VenueSuggestions } from '@cinque/core';
import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from '../useApi';
import { type ApiMutation, useApiMutation } from '../useApiMutation';
import { useApiQuery } from '../useApiQuery';
import { useDebouncedValue } from '../useDebouncedValue';

interface VenueSearch {
  text: string;
  center: Coordinates | null;
  sport?: Sport;
}

export function useVenueSuggestions({ text, center, sport }: VenueSearch): UseQueryResult<VenueSuggestions> {
  const api = useApi();
  const params = { ...center, sport, text: useDebouncedValue(text.trim()) };
  return useApiQuery({
    queryKey: ['venues', params],
    queryFn: () => api.get<VenueSuggestions>('/venues', { params }),
    placeholderData: keepPreviousData,
    meta: { isPersisted: params.text === '' },
  });
}

export function useCreateVenue(): ApiMutation<Venue, CreateVenueRequest> {
  return useApiMutation({ sendRequest: (api, request) => api.post<Venue>('/venues', request) });
}
