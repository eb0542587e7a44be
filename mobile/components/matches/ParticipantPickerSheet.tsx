import type { MatchParticipant } from '@cinque/core';
import type { ReactNode } from 'react';

import type { DisclosureProps } from '../../hooks/useDisclosure';
import { useTranslation } from '../../hooks/useTranslation';
import { formatPlayerSkill, getParticipantName } from '../../utils/matchTexts';
import { ListCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Sheet, SheetBody } from '../ui/Sheet';
import { ParticipantAvatar } from './ParticipantAvatar';

interface ParticipantPickerSheetProps extends DisclosureProps {
  title: string;
  participants: MatchParticipant[];
  onSelect: (participant: MatchParticipant) => void;
}

/** Picks one of `participants`. Choosing one closes the sheet. */
export function ParticipantPickerSheet({
  participants,
  onSelect,
  ...sheetProps
}: ParticipantPickerSheetProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Sheet {...sheetProps}>
      <SheetBody>
        <ListCard>
          {participants.map((participant) => (
            <ListRow
              key={participant.id}
              title={getParticipantName(participant)}
              subtitle={participant.user ? formatPlayerSkill(participant.user) : t('matchPlayers.guest')}
              leading={<ParticipantAvatar participant={participant} />}
              onPress={() => {
                sheetProps.onClose();
                onSelect(participant);
              }}
            />
          ))}
        </ListCard>
      </SheetBody>
    </Sheet>
  );
}
