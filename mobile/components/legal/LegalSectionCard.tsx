import type { LegalSection } from '@cinque/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';

const TOPIC_ICONS: Partial<Record<string, IconName>> = {
  storage: 'server',
  visibility: 'eye',
  documents: 'id-card',
  location: 'location',
  processors: 'business',
  retention: 'hourglass',
  rights: 'hand-left',
  account: 'person',
  conduct: 'thumbs-up',
  content: 'images',
  events: 'trophy',
  service: 'construct',
  contact: 'mail',
};

export function LegalSectionCard({ section }: { section: LegalSection }): ReactNode {
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile icon={TOPIC_ICONS[section.topic] ?? 'document-text'} tone="accent" />
        <Text role="heading" variant="section" className="flex-1">
          {section.heading}
        </Text>
      </View>
      {section.paragraphs.map((paragraph) => (
        <Text key={paragraph} selectable color="foreground-secondary">
          {paragraph}
        </Text>
      ))}
    </Card>
  );
}
