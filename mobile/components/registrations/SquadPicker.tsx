import type { TeamMember } from '@cinque/core';
import type { ReactNode } from 'react';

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
  function togglePlayer(playerId: string): void {
    onChange(value.includes(playerId) ? value.filter((id) => id !== playerId) : [...value, playerId]);
  }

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
          onPress={() => togglePlayer(member.user.id)}
        />
      ))}
    </ListCard>
  );
}
