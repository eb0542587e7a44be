import type { MatchParticipant } from '@cinque/core';
import type { ComponentProps, ReactNode } from 'react';

import { getParticipantName } from '../../utils/matchTexts';
import { CheckRow } from '../ui/CheckRow';
import { ParticipantAvatar } from './ParticipantAvatar';

type ParticipantCheckRowProps = Omit<ComponentProps<typeof CheckRow>, 'title' | 'leading'> & {
  participant: MatchParticipant;
};

export function ParticipantCheckRow({ participant, ...props }: ParticipantCheckRowProps): ReactNode {
  return (
    <CheckRow
      {...props}
      title={getParticipantName(participant)}
      leading={<ParticipantAvatar participant={participant} size={32} />}
    />
  );
}
