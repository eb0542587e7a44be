import type { ReactNode } from 'react';

import type { SearchArea } from '../../hooks/places/useSearchArea';
import { useTranslation } from '../../hooks/useTranslation';
import { CitySearch } from '../places/CitySearch';
import { SearchAreaChoices } from '../places/SearchAreaChoices';
import { FeatureCard } from '../ui/FeatureCard';
import { ScrollBody } from '../ui/ScrollBody';
import { Skeleton } from '../ui/Skeleton';

/** Discover without a position or a city. The field is at the top, so that the keyboard leaves room for suggestions. */
export function SearchAreaPrompt({ area }: { area: SearchArea }): ReactNode {
  const { t } = useTranslation();
  const { positionStatus } = area;
  if (positionStatus === 'pending' || positionStatus === 'found') {
    return <Skeleton cardHeights={[260]} rowCount={4} />;
  }

  return (
    <ScrollBody>
      <CitySearch onSelect={area.chooseCity}>
        <FeatureCard
          icon="compass"
          title={t('searchArea.title')}
          message={t(`discover.prompts.${positionStatus}`)}
        />
        <SearchAreaChoices area={area} />
      </CitySearch>
    </ScrollBody>
  );
}
