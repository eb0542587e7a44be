import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { IconTile } from '../../../components/ui/IconTile';
import { ListRow } from '../../../components/ui/ListRow';
import { Screen } from '../../../components/ui/Screen';
import { ScrollBody } from '../../../components/ui/ScrollBody';
import { Section } from '../../../components/ui/Section';
import { Text } from '../../../components/ui/Text';
import { useOpenLink } from '../../../hooks/useOpenLink';

const LICENSES = [
  {
    name: 'CC BY 4.0',
    url: 'https://creativecommons.org/licenses/by/4.0/',
    sources: [
      { key: 'cities', name: 'GeoNames', icon: 'business', url: 'https://www.geonames.org' },
      {
        key: 'bolognaPitches',
        name: 'Comune di Bologna',
        icon: 'football',
        url: 'https://opendata.comune.bologna.it',
      },
    ],
  },
  {
    name: 'ODbL 1.0',
    url: 'https://opendatacommons.org/licenses/odbl/1-0/',
    sources: [
      {
        key: 'pitches',
        name: '© OpenStreetMap contributors',
        icon: 'map',
        url: 'https://www.openstreetmap.org/copyright',
      },
      {
        key: 'timeZones',
        name: 'Timezone Boundary Builder',
        icon: 'time',
        url: 'https://github.com/evansiroky/timezone-boundary-builder',
      },
    ],
  },
] as const;

export default function CreditsScreen(): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();

  return (
    <Screen title={t('credits.title')}>
      <ScrollBody>
        <Text color="foreground-secondary">{t('credits.introduction')}</Text>
        {LICENSES.map((license) => (
          <Section
            key={license.name}
            title={license.name}
            action={{ label: t('credits.readLicense'), onPress: () => openLink(license.url) }}
          >
            <ListCard>
              {license.sources.map(({ key, name, icon, url }) => (
                <ListRow
                  key={key}
                  title={name}
                  subtitle={t(`credits.${key}`)}
                  leading={<IconTile icon={icon} tone="accent" />}
                  trailing={<Icon name="open-outline" size={18} color="foreground-muted" />}
                  onPress={() => openLink(url)}
                />
              ))}
            </ListCard>
          </Section>
        ))}
      </ScrollBody>
    </Screen>
  );
}
