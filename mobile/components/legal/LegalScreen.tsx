import type { LegalDocumentName } from '@cinque/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLegalDocument } from '../../hooks/useServiceInfo';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { QueryState } from '../ui/QueryState';
import { Screen } from '../ui/Screen';
import { ScrollBody } from '../ui/ScrollBody';
import { Section } from '../ui/Section';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';

const DOCUMENT_ICONS = { privacy: 'shield-checkmark', terms: 'document-text' } as const;

export function LegalScreen({ name }: { name: LegalDocumentName }): ReactNode {
  const { t } = useTranslation();
  const documentQuery = useLegalDocument(name);

  return (
    <Screen title={t(`legal.${name}`)}>
      <QueryState query={documentQuery} skeleton={<Skeleton cardHeights={[96, 200, 200]} />}>
        {({ summary, sections }) => (
          <ScrollBody>
            <Card className="flex-row items-center gap-3">
              <IconTile icon={DOCUMENT_ICONS[name]} tone="accent" />
              <Text weight="semibold" className="flex-1">
                {summary}
              </Text>
            </Card>
            {sections.map(({ heading, paragraphs }) => (
              <Section key={heading} title={heading}>
                {paragraphs.map((paragraph) => (
                  <Text key={paragraph} selectable color="foreground-secondary">
                    {paragraph}
                  </Text>
                ))}
              </Section>
            ))}
          </ScrollBody>
        )}
      </QueryState>
    </Screen>
  );
}
