import type { City } from '@cinque/core';
import type { ReactNode } from 'react';

import type { DisclosureProps } from '../../hooks/useDisclosure';
import { Sheet, SheetBody } from '../ui/Sheet';
import { CitySearch } from './CitySearch';

interface CityPickerSheetProps extends DisclosureProps {
  title: string;
  onSelect: (city: City) => void;
  /** Choices other than a typed city, shown while the field is empty. */
  children?: ReactNode;
}

export function CityPickerSheet({
  title,
  onSelect,
  children,
  ...disclosure
}: CityPickerSheetProps): ReactNode {
  function selectCity(city: City): void {
    onSelect(city);
    disclosure.onClose();
  }

  return (
    <Sheet {...disclosure} isFullHeight title={title}>
      <SheetBody>
        <CitySearch autoFocus onSelect={selectCity}>
          {children}
        </CitySearch>
      </SheetBody>
    </Sheet>
  );
}
