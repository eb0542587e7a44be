import type { OwnTeam } from '@cinque/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useTranslation } from '../../hooks/useTranslation';
import { PromptCard } from '../home/PromptCard';
import { Badge } from '../ui/Badge';
import { ListCard } from '../ui/Card';
import { Crest } from '../ui/Crest';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { describeTeam } from './teamTexts';

export function MyTeamsSection({ teams }: { teams: OwnTeam[] }): ReactNode {
  const { t } = useTranslation();

  return (
    <Section
      title={t('teams.myTeams')}
      detail={teams.length || undefined}
      action={{ label: t('teams.find'), onPress: () => router.push('/teams/search') }}
    >
      <ListCard>
        {teams.map((team) => (
          <ListRow
            key={team.id}
            title={team.name}
            subtitle={describeTeam(team)}
            leading={<Crest team={team} />}
            trailing={
              team.status === 'requested' ? <Badge tone="warning" label={t('teams.requested')} /> : undefined
            }
            onPress={() => router.push(`/teams/${team.id}`)}
          />
        ))}
        {teams.length === 0 && (
          <ListRow
            title={t('teams.start')}
            subtitle={t('teams.startHint')}
            leading={<IconTile icon="shirt-outline" />}
            onPress={() => router.push('/teams/new')}
          />
        )}
      </ListCard>
    </Section>
  );
}

export function JoinRequestPrompts({ teams }: { teams: OwnTeam[] }): ReactNode {
  const { t } = useTranslation();

  return teams
    .filter((team) => team.joinRequestCount > 0)
    .map((team) => (
      <PromptCard
        key={team.id}
        title={t('teams.requestPrompt', { count: team.joinRequestCount })}
        subtitle={t('teams.requestPromptHint', { name: team.name })}
        leading={<IconTile icon="person-add-outline" tone="accent" />}
        onPress={() => router.push(`/teams/${team.id}`)}
      />
    ));
}
