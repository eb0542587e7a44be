import type { MatchParticipant } from '@cinque/core';
import type { ComponentProps, ReactNode } from 'react';

import { getParticipantName } from '../../utils/matchTexts';
import { Avatar } from '../ui/Avatar';

type ParticipantAvatarProps = Omit<ComponentProps<typeof Avatar>, 'user'> & { participant: MatchParticipant };

/** The avatar of a user, or the initials of a guest. */
export function ParticipantAvatar({ participant, ...props }: ParticipantAvatarProps): ReactNode {
  const user = participant.user ?? {
    id: participant.id,
    displayName: getParticipantName(participant),
    photoKey: null,
  };
  return <Avatar {...props} user={user} />;
}
