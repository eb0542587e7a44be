import type { ComponentProps, ReactNode } from 'react';

import { Spinner } from './Spinner';
import { TextField } from './TextField';

/** A text field that filters or searches a list. Its label is the default placeholder. */
export function SearchField({
  isLoading,
  ...props
}: ComponentProps<typeof TextField> & { isLoading?: boolean }): ReactNode {
  return (
    <TextField
      icon="search"
      placeholder={props.label}
      autoCorrect={false}
      returnKeyType="search"
      trailing={isLoading && <Spinner />}
      {...props}
    />
  );
}
