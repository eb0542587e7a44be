import type { DeletionPreview } from '@cinque/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '../../constants/colors';
import { useTranslation } from '../../hooks/useTranslation';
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
        color="danger-text"
        effects={[
          { icon: 'person-outline', text: t('accountDeletion.profile') },
          hasDocuments && { icon: 'id-card-outline', text: t('accountDeletion.documents') },
          fileCount > 0 && { icon: 'images-outline', text: t('accountDeletion.files', { count: fileCount }) },
          upcomingSpotCount > 0 && {
            icon: 'calendar-outline',
            text: t('accountDeletion.spots', { count: upcomingSpotCount }),
          },
        ]}
      />
      <EffectList
        title={t('accountDeletion.keptTitle')}
        color="foreground-muted"
        effects={[
          { icon: 'flag-outline', text: t('accountDeletion.results') },
          messageCount > 0 && {
            icon: 'chatbubbles-outline',
            text: t('accountDeletion.messages', { count: messageCount }),
          },
          givenRatingCount > 0 && {
            icon: 'star-outline',
            text: t('accountDeletion.ratings', { count: givenRatingCount }),
          },
        ]}
      />
    </>
  );
}

interface EffectListProps {
  title: string;
  color: ColorToken;
  /** An effect that does not apply is `false`. */
  effects: ({ icon: IconName; text: string } | false)[];
}

function EffectList({ title, color, effects }: EffectListProps): ReactNode {
  return (
    <Section title={title}>
      <Card className="gap-3">
        {effects
          .filter((effect) => effect !== false)
          .map(({ icon, text }) => (
            <View key={icon} className="flex-row gap-3">
              <Icon name={icon} color={color} />
              <Text color="foreground-secondary" className="flex-1">
                {text}
              </Text>
            </View>
          ))}
      </Card>
    </Section>
  );
}
