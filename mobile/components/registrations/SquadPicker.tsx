import type { TeamMember } from '@cinque/core';
import type { ReactNode } from 'react';

import { toggleItem } from '../../utils/selection';
import { getDisplayName } from '../../utils/text';
import { describePlayerRole } from '../../utils/tournamentTexts';
import { Avatar } from '../ui/Avatar';
import { ListCard } from '../ui/Card';
import { CheckRow } from '../ui/CheckRow';

interface SquadPickerProps {
  members: TeamMember[];
  value: string[];
  /** The players who cannot be left out. */
  lockedIds: string[];
  onChange: (playerIds: string[]) => void;
}

export function SquadPicker({ members, value, lockedIds, onChange }: SquadPickerProps): ReactNode {
  return (
    <ListCard>
      {members.map((member) => (
        <CheckRow
          key={member.user.id}
          title={getDisplayName(member.user)}
          subtitle={describePlayerRole(member)}
          leading={<Avatar user={member.user} />}
          isChecked={value.includes(member.user.id)}
          isDisabled={lockedIds.includes(member.user.id)}
          onPress={() => onChange(toggleItem(value, member.user.id))}
        />
      ))}
    </ListCard>
  );
}
