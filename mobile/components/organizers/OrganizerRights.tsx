import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslation } from '../../hooks/useTranslation';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

const RIGHTS = [
  { name: 'approveTeams', icon: 'shirt', tone: 'success' },
  { name: 'enterResults', icon: 'football', tone: 'accent' },
  { name: 'editTournament', icon: 'options', tone: 'primary' },
] as const;

export function OrganizerRights({ isOfficial }: { isOfficial: boolean }): ReactNode {
  const { t } = useTranslation();

  return (
    <Section title={t('organizers.rightsTitle')}>
      <Card className="flex-row gap-1">
        {RIGHTS.map(({ name, icon, tone }) => (
          <View key={name} className="flex-1 items-center gap-2">
            <IconTile icon={icon} tone={tone} />
            <Text variant="caption" color="foreground" className="text-center">
              {t(`organizers.rightNames.${name}`)}
            </Text>
          </View>
        ))}
      </Card>
      {isOfficial && (
        <Notice icon="shield-checkmark-outline" message={t('organizers.rightNames.readDocuments')} />
      )}
    </Section>
  );
}
