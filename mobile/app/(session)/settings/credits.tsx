import type { ReactNode } from 'react';

import { DataSourceCard } from '../../../components/legal/DataSourceCard';
import { DATA_SOURCES } from '../../../components/legal/dataSources';
import { FeatureCard } from '../../../components/ui/FeatureCard';
import { Screen } from '../../../components/ui/Screen';
import { ScrollBody } from '../../../components/ui/ScrollBody';
import { useTranslation } from '../../../hooks/useTranslation';

export default function CreditsScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen title={t('credits.title')}>
      <ScrollBody>
        <FeatureCard icon="earth" title={t('credits.headline')} message={t('credits.introduction')} />
        {DATA_SOURCES.map((source) => (
          <DataSourceCard key={source.key} source={source} />
        ))}
      </ScrollBody>
    </Screen>
  );
}
