import { isTeamMember } from '@cinque/core';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TeamMenu } from '../../../../components/teams/TeamMenu';
import { TeamHeader, TeamPage } from '../../../../components/teams/TeamPages';
import { QueryState } from '../../../../components/ui/QueryState';
import { Screen } from '../../../../components/ui/Screen';
import { Skeleton } from '../../../../components/ui/Skeleton';
import { useSession } from '../../../../hooks/session/useSession';
import { useTeam } from '../../../../hooks/teams/useTeams';
import { getAccessibleData } from '../../../../services/requestError';

export default function TeamScreen(): ReactNode {
  const { t } = useTranslation();
  const { id, tab } = useLocalSearchParams<{ id: string; tab?: string }>();
  const { userId } = useSession();
  const teamQuery = useTeam(id);
  const team = getAccessibleData(teamQuery);

  return (
    <Screen
      title={t('teams.title')}
      action={team && isTeamMember(team, userId) && <TeamMenu team={team} />}
      subheader={team && <TeamHeader team={team} tab={tab} />}
    >
      <QueryState query={teamQuery} skeleton={<Skeleton cardHeights={[104, 40]} rowCount={6} />}>
        {(loadedTeam) => <TeamPage team={loadedTeam} tab={tab} />}
      </QueryState>
    </Screen>
  );
}
