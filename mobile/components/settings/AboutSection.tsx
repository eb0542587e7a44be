import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useOpenLink } from '../../hooks/useOpenLink';
import { useServiceInfo } from '../../hooks/useServiceInfo';
import { useTranslation } from '../../hooks/useTranslation';
import { ListCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

export function AboutSection(): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const supportEmail = useServiceInfo().data?.supportEmail;

  return (
    <Section title={t('settings.about')}>
      <ListCard>
        {supportEmail !== undefined && (
          <ListRow
            icon="help-buoy-outline"
            title={t('settings.support')}
            subtitle={supportEmail}
            onPress={() => openLink(`mailto:${supportEmail}`)}
          />
        )}
        <ListRow
          icon="shield-checkmark-outline"
          title={t('legal.privacy')}
          onPress={() => router.push('/privacy')}
        />
        <ListRow
          icon="document-text-outline"
          title={t('legal.terms')}
          onPress={() => router.push('/terms')}
        />
        <ListRow
          icon="map-outline"
          title={t('credits.title')}
          onPress={() => router.push('/settings/credits')}
        />
      </ListCard>
    </Section>
  );
}
