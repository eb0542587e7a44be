import type { ReactNode } from 'react';

import type { SearchArea } from '../../hooks/places/useSearchArea';
import type { DisclosureProps } from '../../hooks/useDisclosure';
import { useTranslation } from '../../hooks/useTranslation';
import { CityPickerSheet } from './CityPickerSheet';
import { SearchAreaChoices } from './SearchAreaChoices';

export function SearchAreaSheet({ area, ...disclosure }: DisclosureProps & { area: SearchArea }): ReactNode {
  const { t } = useTranslation();
  return (
    <CityPickerSheet {...disclosure} title={t('searchArea.title')} onSelect={area.chooseCity}>
      <SearchAreaChoices area={area} onChosen={disclosure.onClose} />
    </CityPickerSheet>
  );
}
