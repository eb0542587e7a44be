import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useOpenLink } from '../../hooks/useOpenLink';
import { useTranslation } from '../../hooks/useTranslation';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';
import type { DataSource } from './dataSources';

export function DataSourceCard({ source }: { source: DataSource }): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const { name, license } = source;

  return (
    <Card className="gap-3 pb-1">
      <View accessible className="flex-row items-center gap-3">
        <IconTile icon={source.icon} tone={source.tone} />
        <View className="flex-1 gap-0.5">
          <Text weight="semibold">{name}</Text>
          <Text variant="meta">{t(`credits.uses.${source.key}`)}</Text>
        </View>
      </View>
      <View className="flex-row justify-between border-t border-border pt-1">
        <TextButton
          icon="ribbon-outline"
          color="foreground-secondary"
          label={license.name}
          accessibilityLabel={t('credits.readLicense', { name: license.name })}
          onPress={() => openLink(license.url)}
        />
        <TextButton
          icon="open-outline"
          label={t('credits.website')}
          accessibilityLabel={t('credits.openWebsite', { name })}
          onPress={() => openLink(source.url)}
        />
      </View>
    </Card>
  );
}
