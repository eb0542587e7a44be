import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DiscoverContent } from '../../../components/discover/DiscoverContent';
import { SearchAreaPrompt } from '../../../components/discover/SearchAreaPrompt';
import { SearchAreaSheet } from '../../../components/places/SearchAreaSheet';
import { Screen } from '../../../components/ui/Screen';
import { TextButton } from '../../../components/ui/TextButton';
import { useDiscover } from '../../../hooks/places/useDiscover';
import { useSearchArea } from '../../../hooks/places/useSearchArea';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useNow } from '../../../hooks/useNow';
import { useTranslation } from '../../../hooks/useTranslation';
import { formatRelativeTime } from '../../../utils/dates';

export default function DiscoverScreen(): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const area = useSearchArea();
  const areaSheet = useDisclosure();
  const discover = useDiscover(area.center);
  const { center, results } = discover;
  const areaName = area.city?.name ?? (area.center ? t('searchArea.nearYou') : t('cities.choose'));
  const age = results && formatRelativeTime(new Date(results.fetchedAtMs), now);

  return (
    <Screen
      isRoot
      title={t('tabs.discover')}
      offlineDetail={age ? t('discover.updated', { age }) : undefined}
      action={
        <View className="max-w-[50%]">
          <TextButton
            icon="location"
            label={areaName}
            accessibilityLabel={`${t('discover.searchArea')}, ${areaName}`}
            onPress={areaSheet.open}
          />
        </View>
      }
    >
      {center ? (
        <DiscoverContent center={center} area={area} discover={discover} />
      ) : (
        <SearchAreaPrompt area={area} />
      )}
      <SearchAreaSheet {...areaSheet.props} area={area} />
    </Screen>
  );
}
