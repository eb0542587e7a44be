import type { MatchParticipant } from '@cinque/core';
import type { ReactNode } from 'react';

import { getParticipantName } from '../../utils/matchTexts';
import { CheckRow } from '../ui/CheckRow';
import { ParticipantAvatar } from './ParticipantAvatar';

interface ParticipantCheckRowProps {
  participant: MatchParticipant;
  detail: string;
  isChecked: boolean;
  isLoading?: boolean;
  onPress: () => void;
}

export function ParticipantCheckRow({ participant, ...rowProps }: ParticipantCheckRowProps): ReactNode {
  return (
    <CheckRow
      {...rowProps}
      title={getParticipantName(participant)}
      leading={<ParticipantAvatar participant={participant} size={36} />}
    />
  );
}
