import type { ReactNode } from 'react';

import { useAccount } from '../../hooks/account/useAccount';
import { type SearchArea, useIsLocating } from '../../hooks/places/useSearchArea';
import { useAdapters } from '../../hooks/useAdapters';
import { useTranslation } from '../../hooks/useTranslation';
import { ListCard } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Spinner } from '../ui/Spinner';

interface SearchAreaChoicesProps {
  area: SearchArea;
  onChosen?: () => void;
  /** Further rows. */
  children?: ReactNode;
}

/** The ways to set the search area without typing: the phone's position and the home city. */
export function SearchAreaChoices({ area, onChosen, children }: SearchAreaChoicesProps): ReactNode {
  const { t } = useTranslation();
  const { systemSettings } = useAdapters();
  const homeCity = useAccount().data?.homeCity;
  const isLocating = useIsLocating();
  const isDenied = area.positionStatus === 'denied';

  async function choosePosition(): Promise<void> {
    if (isDenied) {
      await systemSettings.openSettings();
    } else if (await area.followPosition()) {
      onChosen?.();
    }
  }

  return (
    <ListCard>
      <ListRow
        title={isDenied ? t('common.openSettings') : t('searchArea.usePosition')}
        subtitle={t(`searchArea.positionStatus.${area.positionStatus}`)}
        leading={<IconTile icon={isDenied ? 'settings-outline' : 'navigate'} tone="accent" />}
        trailing={isLocating ? <Spinner /> : undefined}
        onPress={() => void choosePosition()}
      />
      {homeCity && (
        <ListRow
          title={homeCity.name}
          subtitle={t('cities.homeCity')}
          leading={<IconTile icon="home" tone="neutral" />}
          onPress={() => {
            area.chooseCity(homeCity);
            onChosen?.();
          }}
        />
      )}
      {children}
    </ListCard>
  );
}
