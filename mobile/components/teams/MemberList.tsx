import type { TeamDetail, TeamMember } from '@cinque/core';
import { router } from 'expo-router';
import { memo, type ReactNode, useState } from 'react';

import { useSession } from '../../hooks/session/useSession';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useTranslation } from '../../hooks/useTranslation';
import { getDisplayName, joinFacts } from '../../utils/text';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { ListCard } from '../ui/Card';
import { useIsFirstFrame } from '../ui/Deferred';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Touchable } from '../ui/Touchable';
import { MemberSheet } from './MemberSheet';
import { Shirt } from './Shirt';

const FIRST_FRAME_ROW_COUNT = 8;

/** The roster. For the captain, each shirt opens the member's sheet. */
export function MemberList({ team }: { team: TeamDetail }): ReactNode {
  const isCaptain = useSession().userId === team.captainId;
  const members = useIsFirstFrame() ? team.members.slice(0, FIRST_FRAME_ROW_COUNT) : team.members;
  const [editedId, setEditedId] = useState<string | null>(null);
  const editedMember = isCaptain ? team.members.find(({ user }) => user.id === editedId) : undefined;
  // Without the reset, the sheet would reopen when a removed member rejoins or the captaincy returns.
  if (editedId !== null && editedMember === undefined) {
    setEditedId(null);
  }

  return (
    <>
      <ListCard>
        {members.map((member) => (
          <MemberRow
            key={member.user.id}
            team={team}
            member={member}
            onEdit={isCaptain ? setEditedId : undefined}
          />
        ))}
      </ListCard>
      {editedMember && <MemberSheet team={team} member={editedMember} onClose={() => setEditedId(null)} />}
    </>
  );
}

interface MemberRowProps {
  team: TeamDetail;
  member: TeamMember;
  onEdit?: (userId: string) => void;
}

const MemberRow = memo(function MemberRow({ team, member, onEdit }: MemberRowProps): ReactNode {
  const { user, role, shirtNumber } = member;
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const name = getDisplayName(user);
  const isCaptain = user.id === team.captainId;
  const badge = isCaptain && !isNarrow && <Badge tone="accent" label={t('teams.captain')} />;
  const shirt = <Shirt kit={team} shirtNumber={shirtNumber} />;

  return (
    <ListRow
      title={name}
      subtitle={joinFacts(isCaptain && isNarrow && t('teams.captain'), t(`teamRoles.${role}`))}
      leading={<Avatar user={user} />}
      trailing={
        onEdit ? (
          badge
        ) : (
          <>
            {badge}
            {shirt}
          </>
        )
      }
      action={
        onEdit && (
          <Touchable
            aria-label={t('teams.editMember', { name })}
            aria-valuetext={shirtNumber === null ? undefined : t('teams.spokenShirtNumber', { shirtNumber })}
            className="-mr-1 min-h-12 flex-row items-center gap-0.5"
            onPress={() => onEdit(user.id)}
          >
            {shirt}
            <Icon name="ellipsis-vertical" size={16} color="foreground-muted" />
          </Touchable>
        )
      }
      onPress={() => router.push(`/players/${user.id}`)}
    />
  );
});
