import type { DeletionPreview } from '@cinque/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ColorToken } from '../../constants/colors';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

export function DeletionEffects({ preview }: { preview: DeletionPreview }): ReactNode {
  const { t } = useTranslation();
  const { hasDocuments, fileCount, upcomingSpotCount, messageCount, givenRatingCount } = preview;

  return (
    <>
      <EffectList
        title={t('accountDeletion.erasedTitle')}
        icon="close-circle"
        color="danger-text"
        effects={[
          t('accountDeletion.profile'),
          hasDocuments && t('accountDeletion.documents'),
          fileCount > 0 && t('accountDeletion.files', { count: fileCount }),
          upcomingSpotCount > 0 && t('accountDeletion.spots', { count: upcomingSpotCount }),
        ]}
      />
      <EffectList
        title={t('accountDeletion.keptTitle')}
        icon="eye-off"
        color="foreground-muted"
        effects={[
          t('accountDeletion.results'),
          messageCount > 0 && t('accountDeletion.messages', { count: messageCount }),
          givenRatingCount > 0 && t('accountDeletion.ratings', { count: givenRatingCount }),
        ]}
      />
    </>
  );
}

interface EffectListProps {
  title: string;
  icon: IconName;
  color: ColorToken;
  /** An effect that does not apply is `false`. */
  effects: (string | false)[];
}

function EffectList({ title, icon, color, effects }: EffectListProps): ReactNode {
  return (
    <Section title={title}>
      <Card className="gap-3">
        {effects
          .filter((effect) => effect !== false)
          .map((effect) => (
            <View key={effect} className="flex-row gap-3">
              <Icon name={icon} color={color} />
              <Text color="foreground-secondary" className="flex-1">
                {effect}
              </Text>
            </View>
          ))}
      </Card>
    </Section>
  );
}
