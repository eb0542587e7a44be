import type { LegalDocumentName } from '@cinque/core';
import type { ReactNode } from 'react';

import { useOpenLink } from '../../hooks/useOpenLink';
import { useLegalDocument, useServiceInfo } from '../../hooks/useServiceInfo';
import { useTranslation } from '../../hooks/useTranslation';
import { Button } from '../ui/Button';
import { FeatureCard } from '../ui/FeatureCard';
import { QueryState } from '../ui/QueryState';
import { Screen } from '../ui/Screen';
import { ScrollBody } from '../ui/ScrollBody';
import { Skeleton } from '../ui/Skeleton';
import { LegalSectionCard } from './LegalSectionCard';

const DOCUMENT_ICONS = { privacy: 'shield-checkmark', terms: 'document-text' } as const;

export function LegalScreen({ name }: { name: LegalDocumentName }): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const documentQuery = useLegalDocument(name);
  const supportEmail = useServiceInfo().data?.supportEmail;

  return (
    <Screen title={t(`legal.${name}`)}>
      <QueryState query={documentQuery} skeleton={<Skeleton cardHeights={[146, 290, 290]} />}>
        {({ summary, sections }) => (
          <ScrollBody>
            <FeatureCard icon={DOCUMENT_ICONS[name]} title={t(`legal.headlines.${name}`)} message={summary} />
            {sections.map((section) => (
              <LegalSectionCard key={section.topic} section={section} />
            ))}
            {supportEmail !== undefined && (
              <Button
                variant="secondary"
                icon="mail-outline"
                label={t('settings.support')}
                onPress={() => openLink(`mailto:${supportEmail}`)}
              />
            )}
          </ScrollBody>
        )}
      </QueryState>
    </Screen>
  );
}
