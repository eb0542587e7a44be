import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useTranslation } from '../../hooks/useTranslation';
import { DEFAULT_DISCOVER_FILTERS } from '../../store/discoverStore';
import { isAnyLevel } from '../../utils/levelRange';
import { formatDistance } from '../../utils/places';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';
import { type DiscoverFilterProps, RADIUS_OPTIONS_KM } from './DiscoverFilterBar';

/** It has no illustration: the empty circle on the map is one, and the actions must fit below it. */
export function NoEventsState({ filters, onChange }: DiscoverFilterProps): ReactNode {
  const { radiusKm, order } = filters;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const widerRadiusKm = isOnline ? RADIUS_OPTIONS_KM.find((optionKm) => optionKm > radiusKm) : undefined;
  const isFiltered = filters.sport !== null || !isAnyLevel(filters);

  return (
    <View className="gap-3 px-2">
      <View className="gap-2 py-3">
        <Text role="heading" variant="section" className="text-center">
          {t('discover.noEvents', { distance: formatDistance(radiusKm) })}
        </Text>
        <Text color="foreground-secondary" className="text-center">
          {t('discover.noEventsHint')}
        </Text>
      </View>
      {widerRadiusKm !== undefined && (
        <Button
          icon="expand-outline"
          label={t('discover.widen', { distance: formatDistance(widerRadiusKm) })}
          onPress={() => onChange({ radiusKm: widerRadiusKm })}
        />
      )}
      <Button
        variant={widerRadiusKm === undefined ? 'primary' : 'secondary'}
        icon="add"
        label={t('home.createMatch')}
        onPress={() => router.push('/matches/new?visibility=public')}
      />
      {isFiltered && isOnline && (
        <TextButton
          label={t('discover.clearFilters')}
          onPress={() => onChange({ ...DEFAULT_DISCOVER_FILTERS, radiusKm, order })}
        />
      )}
    </View>
  );
}
