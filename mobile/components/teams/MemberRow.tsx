import type { TeamDetail, TeamMember } from '@cinque/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsNarrow } from '../../hooks/useIsNarrow';
import { getDisplayName, joinFacts } from '../../utils/text';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';
import { MemberEditor } from './MemberEditor';
import { Shirt } from './Shirt';

interface MemberRowProps {
  team: TeamDetail;
  member: TeamMember;
  isEditable: boolean;
}

export function MemberRow({ team, member, isEditable }: MemberRowProps): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const isCaptain = member.user.id === team.captainId;
  const hasBadge = isCaptain && !isNarrow;

  return (
    <ListRow
      title={getDisplayName(member.user)}
      subtitle={joinFacts(isCaptain && !hasBadge && t('teams.captain'), t(`teamRoles.${member.role}`))}
      leading={<Avatar user={member.user} />}
      trailing={
        <>
          {hasBadge && <Badge tone="accent" label={t('teams.captain')} />}
          {!isEditable && <Shirt kit={team} shirtNumber={member.shirtNumber} />}
        </>
      }
      action={isEditable && <MemberEditor team={team} member={member} />}
      onPress={() => router.push(`/players/${member.user.id}`)}
    />
  );
}
