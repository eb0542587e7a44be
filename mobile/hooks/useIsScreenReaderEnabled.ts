import { useEffect, useState } from 'react';

import { useAdapters } from './useAdapters';

export function useIsScreenReaderEnabled(): boolean {
  const { screenReader } = useAdapters();
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => screenReader.watchStatus(setIsEnabled), [screenReader]);
  return isEnabled;
}
