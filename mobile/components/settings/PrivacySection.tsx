import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useTranslation } from '../../hooks/useTranslation';
import { ListCard } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { ExportRow } from './ExportRow';

export function PrivacySection(): ReactNode {
  const { t } = useTranslation();

  return (
    <Section title={t('settings.privacy')}>
      <ListCard>
        <ListRow
          leading={<IconTile icon="id-card" tone="success" />}
          title={t('documents.title')}
          subtitle={t('documents.settingsHint')}
          onPress={() => router.push('/settings/documents')}
        />
        <ListRow
          leading={<IconTile icon="ban" tone="neutral" />}
          title={t('safety.blockedUsers')}
          onPress={() => router.push('/settings/blocked-users')}
        />
        <ExportRow />
      </ListCard>
    </Section>
  );
}
