import { MAX_PLACE_SEARCH_LENGTH } from '@cinque/core';
import type { ComponentProps, ReactNode } from 'react';

import { Spinner } from '../ui/Spinner';
import { TextField } from '../ui/TextField';

export function PlaceSearchField({
  isLoading,
  ...props
}: ComponentProps<typeof TextField> & { isLoading: boolean }): ReactNode {
  return (
    <TextField
      icon="search"
      maxLength={MAX_PLACE_SEARCH_LENGTH}
      autoCorrect={false}
      returnKeyType="search"
      trailing={isLoading && <Spinner />}
      {...props}
    />
  );
}
